import { randomBytes, randomUUID } from 'node:crypto';
import type { MediaStore } from '../src/media/media-store';

const newName = () => `${randomUUID()}.jpg`;

/** What every MediaStore must do, wherever it keeps the bytes. */
export function behavesAsMediaStore(getStore: () => MediaStore) {
  it('reads back the bytes that were written', async () => {
    const name = newName();
    const bytes = randomBytes(2_000_000);
    await getStore().write(name, bytes);

    expect((await getStore().read(name))?.equals(bytes)).toBe(true);
  });

  it('answers null for a file that it lacks', async () => {
    expect(await getStore().read(newName())).toBeNull();
  });

  it('removes the named files among a thousand that are already gone', async () => {
    const store = getStore();
    const [first, last, kept] = [newName(), newName(), newName()];
    for (const name of [first, last, kept]) {
      await store.write(name, Buffer.from(name));
    }

    await store.remove([first, ...Array.from({ length: 1000 }, newName), last]);

    expect(await store.read(first)).toBeNull();
    expect(await store.read(last)).toBeNull();
    expect(String(await store.read(kept))).toBe(kept);
  });

  it('takes an empty list of files to remove', async () => {
    await expect(getStore().remove([])).resolves.toBeUndefined();
  });
}
