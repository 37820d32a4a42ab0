import BlobUtil from 'react-native-blob-util';
import { storageFullError } from '../services/AppError';
import type { PostDocument } from '../services/device/Device';
import { newId } from '../services/newId';
import { fetchToFile } from './fetchToFile';
import { removeIfPresent, scratchPath } from './fileSystem';

const { fs } = BlobUtil;

/**
 * Wraps a file in a multipart form on disk, and resolves to the way to post it.
 * On iOS, both React Native and the library build their forms in memory.
 */
export async function uploadForm(
  file: string,
  name: string,
): Promise<PostDocument> {
  const boundary = newId();
  const opening =
    `--${boundary}\r\n` +
    `Content-Disposition: form-data; name="file"; filename="${encodeURIComponent(name)}"\r\n` +
    'Content-Type: application/octet-stream\r\n\r\n';
  const closing = `\r\n--${boundary}--\r\n`;
  const size = opening.length + (await fs.stat(file)).size + closing.length;

  const path = await scratchPath('upload');
  await fs.writeFile(path, opening, 'utf8');
  await fs.appendFile(path, file, 'uri');
  await fs.appendFile(path, closing, 'utf8');
  // iOS reports success on a full disk too.
  if ((await fs.stat(path)).size !== size) throw storageFullError();

  return async (url, { headers, signal, onSent, onReply }) => {
    const reply = await scratchPath(newId());
    const read = () => fs.readFile(reply, 'utf8') as Promise<string>;
    try {
      const status = await fetchToFile(reply, {
        url,
        signal,
        headers: {
          ...headers,
          'Content-Type': `multipart/form-data; boundary=${boundary}`,
        },
        body: { path, onSent: bytes => onSent(Math.min(bytes / size, 1)) },
        onGrowth: () => read().then(onReply),
      });
      return { status, text: await read() };
    } finally {
      await removeIfPresent(reply);
    }
  };
}
