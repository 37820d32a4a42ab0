import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from './preview';

/** One production build serves all workers. */
export default async function setUp() {
  const folder = await mkdtemp(join(tmpdir(), 'ladlebook-preview-'));
  await buildPreview(folder);
  process.env.PREVIEW_DIR = folder;
  return () => rm(folder, { recursive: true });
}
