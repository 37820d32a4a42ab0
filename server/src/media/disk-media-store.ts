import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MediaStore } from './media-store';

export class DiskMediaStore extends MediaStore {
  constructor(private readonly directory: string) {
    super();
  }

  async write(name: string, bytes: Buffer) {
    const path = this.pathOf(name);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, bytes, { mode: 0o600, flush: true });
  }

  async read(name: string) {
    try {
      return await readFile(this.pathOf(name));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async remove(names: string[]) {
    await Promise.all(
      names.map(name => rm(this.pathOf(name), { force: true })),
    );
  }

  // Names start with a random id, so this spreads them over 256 folders.
  private pathOf(name: string) {
    return join(this.directory, name.slice(0, 2), name);
  }
}
