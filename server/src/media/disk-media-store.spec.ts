import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { behavesAsMediaStore } from '../../test/media-store-contract';
import { DiskMediaStore } from './disk-media-store';

const parent = mkdtempSync(join(tmpdir(), 'ladlebook-media-'));
afterAll(() => rmSync(parent, { recursive: true }));

describe('photos on disk', () => {
  behavesAsMediaStore(() => new DiskMediaStore(join(parent, 'not-made-yet')));
});
