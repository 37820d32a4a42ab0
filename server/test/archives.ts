import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { fromBufferPromise } from 'yauzl';
import { type EndOptions, ZipFile } from 'yazl';
import type { Cook } from './cooks';

type Content = Buffer | string | object;

const bytesOf = (content: Content) =>
  Buffer.isBuffer(content)
    ? content
    : Buffer.from(
        typeof content === 'string' ? content : JSON.stringify(content),
      );

/** Objects are written as JSON. */
export function zipOf(files: Record<string, Content>, ending?: EndOptions) {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(files))
    zip.addBuffer(bytesOf(content), path, {
      compress: !Buffer.isBuffer(content),
    });
  zip.end(ending);
  return buffer(zip.outputStream);
}

export async function unzip(archive: Buffer) {
  const zip = await fromBufferPromise(archive);
  const files: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    files[entry.fileName] = await buffer(
      await zip.openReadStreamPromise(entry),
    );
  }
  return files;
}

/** One file of a Paprika export. */
export const paprikaRecipe = (name: string, more = {}) =>
  gzipSync(
    bytesOf({
      uid: name,
      name,
      ingredients: '2 leeks\n1 l stock',
      directions: 'Simmer until soft.',
      ...more,
    }),
  );

/** The name says nothing, since formats are told by content. */
export const importFile = (cook: Cook, content: Content) =>
  cook.post('/imports').attach('file', bytesOf(content), 'upload');

/** The cook's recipes by title, each with the sorted names of its categories. */
export async function collectionOf(cook: Cook) {
  const { body } = await cook.get('/sync').expect(200);
  const nameOf = id =>
    body.categories.find(category => category.id === id).name;
  return body.recipes
    .map(recipe => ({
      ...recipe,
      categories: recipe.categoryIds.map(nameOf).sort(),
    }))
    .sort((a, b) => a.title.localeCompare(b.title));
}
