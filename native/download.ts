import BlobUtil from 'react-native-blob-util';
import type { Files } from '../services/device/Device';
import { newId } from '../services/newId';
import { inDocuments, move, removeIfPresent, scratchPath } from './fileSystem';

const LOOK_EVERY_MS = 2000;

/** The library reports no progress for a reply of unknown length, such as an export. */
function watchGrowth(path: string, onGrowth: () => void) {
  let lastSize = 0;
  async function look() {
    const { size } = await BlobUtil.fs.stat(path).catch(() => ({ size: 0 }));
    if (size > lastSize) onGrowth();
    lastSize = size;
  }
  const interval = setInterval(() => void look(), LOOK_EVERY_MS);
  return () => clearInterval(interval);
}

export const download: Files['download'] = async (
  url,
  path,
  { headers, signal, onProgress },
) => {
  // The library also writes error replies and half files, so it writes elsewhere first.
  const partial = await scratchPath(newId());
  const request = BlobUtil.config({ path: partial }).fetch('GET', url, headers);
  const cancel = () => void request.cancel();
  const stopWatching = watchGrowth(partial, onProgress);
  signal.addEventListener('abort', cancel);
  if (signal.aborted) cancel();

  try {
    const { status } = (await request).info();
    if (status === 200) await move(partial, inDocuments(path));
    return status;
  } finally {
    stopWatching();
    signal.removeEventListener('abort', cancel);
    await removeIfPresent(partial);
  }
};
