import BlobUtil from 'react-native-blob-util';
import type { Files } from '../services/device/Device';
import { newId } from '../services/newId';
import { inCache, inDocuments, move, removeIfPresent } from './fileSystem';

const STALL_MS = 20_000;

/** On Android the library waits forever for the rest of a file. */
function watchForStall(path: string, onStall: () => void) {
  let lastSize = 0;
  async function check() {
    const { size } = await BlobUtil.fs.stat(path).catch(() => ({ size: 0 }));
    if (size === lastSize) onStall();
    lastSize = size;
  }
  const interval = setInterval(() => void check(), STALL_MS);
  return () => clearInterval(interval);
}

export const download: Files['download'] = async (
  url,
  path,
  { headers, signal },
) => {
  // The library also writes error replies and half files, so it writes elsewhere first.
  const partial = inCache(`${newId()}.download`);
  const request = BlobUtil.config({ path: partial }).fetch('GET', url, headers);
  const cancel = () => void request.cancel();
  const stopWatching = watchForStall(partial, cancel);
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) cancel();

  try {
    const { status } = (await request).info();
    if (status === 200) await move(partial, inDocuments(path));
    return status;
  } finally {
    stopWatching();
    signal?.removeEventListener('abort', cancel);
    await removeIfPresent(partial);
  }
};
