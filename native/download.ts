import type { Files } from '../services/device/Device';
import { newId } from '../services/newId';
import { fetchToFile } from './fetchToFile';
import { inDocuments, move, removeIfPresent, scratchPath } from './fileSystem';

export const download: Files['download'] = async (
  url,
  path,
  { onProgress: onGrowth, ...options },
) => {
  const reply = await scratchPath(newId());
  try {
    const status = await fetchToFile(reply, { ...options, url, onGrowth });
    if (status === 200) await move(reply, inDocuments(path));
    return status;
  } finally {
    await removeIfPresent(reply);
  }
};
