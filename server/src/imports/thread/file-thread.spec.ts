import '../../../test/typescript-threads';
import { readFile } from '../read-file';
import { FileThread } from './file-thread';

const thread = new FileThread();
afterAll(() => thread.onModuleDestroy());

/** Long enough to take several turns, with one record that can't be read. */
const fileOf = dish =>
  Buffer.from(
    JSON.stringify([
      ...Array.from({ length: 5000 }, (_, at) => ({
        '@type': 'Recipe',
        name: `${dish} ${at}`,
        recipeIngredient: ['2 leeks, sliced', '1 l stock'],
      })),
      'Not a recipe',
    ]),
  );
const onThread = bytes => thread.readFile(bytes, new AbortController().signal);

async function allOf(readings) {
  const all = [];
  for await (const reading of readings) all.push(JSON.stringify(reading));
  return all;
}

test('files read together each give what the main thread would', async () => {
  const dishes = ['Soup', 'Pie'];
  const readWith = read =>
    Promise.all(dishes.map(dish => allOf(read(fileOf(dish)))));
  const readings = await readWith(onThread);
  expect(readings.flat()).toHaveLength(2 * 5001);
  expect(readings).toEqual(await readWith(readFile));
});

test('a file that is given up costs the next one nothing', async () => {
  const givenUp = onThread(fileOf('Soup'));
  await givenUp.next();
  await givenUp.return();
  expect(await allOf(onThread(fileOf('Pie')))).toHaveLength(5001);
});

test('a file whose thread ends midway is not taken for a whole one', async () => {
  const readings = onThread(fileOf('Soup'));
  await readings.next();
  await thread.onModuleDestroy();
  await expect(allOf(readings)).rejects.toThrow('Import it again');
});
