import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import type { apiClient } from '../cooks';
import { picture } from '../pictures';
import type { Details } from './routes';
import { withIds } from './scene';

/** What the routes upload, or fetch from the site on loopback. */
export const FILES = {
  'photo.jpg': () => picture().jpeg().toBuffer(),
  'recipes.csv': () =>
    Buffer.from('title,ingredients,steps\nToast,bread,Toast it'),
  'page.html': () => Buffer.from('<p>No recipe today</p>'),
};

/** Resolves to the status, and all the text of the reply. */
export async function tryRoute(
  client: ReturnType<typeof apiClient>,
  call: string,
  { body, file }: Details,
  ids: Record<string, string>,
) {
  const [method, path] = withIds(call, ids).split(' ');
  const request = client[method.toLowerCase()](path).responseType('blob');
  if (body) request.type('json').send(withIds(JSON.stringify(body), ids));
  if (file) request.attach('file', await FILES[file](), file);

  const { status, type, body: bytes } = await request;
  return {
    status,
    text: type === 'application/zip' ? await unzip(bytes) : String(bytes),
  };
}

async function unzip(bytes: Buffer) {
  const zip = await fromBufferPromise(bytes);
  let text = '';
  for await (const entry of zip.eachEntry()) {
    text +=
      entry.fileName + (await buffer(await zip.openReadStreamPromise(entry)));
  }
  return text;
}
