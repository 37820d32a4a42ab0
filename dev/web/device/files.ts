import type { Files } from '../../../services/device/Device';
import { keysStartingWith, openDatabase, RECORDS } from './database';

const database = openDatabase<Blob>('files');
const urisByPath = new Map<string, string>();

function forgetUris(path: string) {
  for (const [known, uri] of urisByPath) {
    if (known === path || known.startsWith(`${path}/`)) {
      URL.revokeObjectURL(uri);
      urisByPath.delete(known);
    }
  }
}

async function writeFile(path: string, response: Response) {
  const content = await response.blob();
  await (await database).put(RECORDS, content, path);
  urisByPath.delete(path);
}

function reportingProgress(response: Response, onProgress: () => void) {
  const reporter = new TransformStream({
    transform(chunk, controller) {
      onProgress();
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body!.pipeThrough(reporter), response);
}

export const files: Files = {
  async keep(uri, path) {
    await writeFile(path, await fetch(uri));
    // A phone moves the file, so its old address stops working.
    URL.revokeObjectURL(uri);
  },

  async uri(path) {
    if (!urisByPath.has(path)) {
      const content = await (await database).get(RECORDS, path);
      if (content) urisByPath.set(path, URL.createObjectURL(content));
    }
    return urisByPath.get(path) ?? null;
  },

  async uploadPart(path) {
    const content = await (await database).get(RECORDS, path);
    if (!content) throw new Error(`No such file: ${path}`);
    return new File([content], 'photo.jpg', { type: 'image/jpeg' });
  },

  async download(url, path, { onProgress, ...options }) {
    const response = await fetch(url, options);
    if (response.status === 200) {
      await writeFile(path, reportingProgress(response, onProgress));
    }
    return response.status;
  },

  async list(folder) {
    const prefix = `${folder}/`;
    const paths = await (
      await database
    ).getAllKeys(RECORDS, keysStartingWith(prefix));
    return [
      ...new Set(paths.map(path => path.slice(prefix.length).split('/')[0]!)),
    ];
  },

  async remove(path) {
    const { store, done } = (await database).transaction(RECORDS, 'readwrite');
    await Promise.all([
      store.delete(path),
      store.delete(keysStartingWith(`${path}/`)),
      done,
    ]);
    forgetUris(path);
  },
};
