import { gzipSync } from 'node:zlib';
import {
  collectionOf,
  importFile,
  paprikaRecipe,
  zipOf,
} from '../../test/archives';
import { startSite } from '../../test/loopback-site';
import { picture } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';
import { IMPORT_LIMITS } from './import-limits';

let server, cook;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (cook = await server.signUp()));
afterAll(() => server.close());

const soups = (count, more = _number => ({})) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, at) => [
      `Soup ${at + 1}.paprikarecipe`,
      paprikaRecipe(`Soup ${at + 1}`, more(at + 1)),
    ]),
  );

describe('a bad recipe is named and the rest go in', () => {
  test.each([
    ['broken JSON', gzipSync('{"name": "Soup 3", "ingr'), /damaged/],
    ['cut short', paprikaRecipe('Soup 3').subarray(0, 40), /damaged/],
    ['something else', Buffer.from([0, 1, 2, 3]), /isn't a recipe/],
    [
      'empty',
      paprikaRecipe('', { ingredients: '', directions: '' }),
      /no title/,
    ],
  ])('an archive of 6 whose third is %s', async (_kind, third, reason) => {
    const archive = await zipOf({ ...soups(6), 'Soup 3.paprikarecipe': third });
    const { body } = await importFile(cook, archive).expect(200);

    expect(body).toMatchObject({
      imported: 5,
      skipped: [
        { name: 'Soup 3.paprikarecipe', reason: expect.stringMatching(reason) },
      ],
    });
    expect(await collectionOf(cook)).toHaveLength(5);
  });
});

test('a book in one field is named, and the rest go in', async () => {
  const notes = 'Stir. '.repeat(IMPORT_LIMITS.recipeCharacters / 5);
  const archive = await zipOf(
    soups(2, number => (number === 1 ? { notes } : {})),
  );
  expect((await importFile(cook, archive)).body).toMatchObject({
    imported: 1,
    skipped: [{ name: 'Soup 1', reason: expect.stringMatching(/more text/) }],
  });
});

test('half a recipe at the end of an HTML export is not taken for a whole one', async () => {
  const start =
    '<div class="recipe"><div id="name">Soup</div><li class="recipeIngredient">2 le';
  expect(
    (await importFile(cook, `${start}eks</li></div>${start}`)).body,
  ).toMatchObject({
    imported: 1,
    skipped: [{ name: 'Recipe 2', reason: expect.stringMatching(/cut short/) }],
  });
});

describe('archives as people hand them over', () => {
  /** For names that a careful zip writer refuses. */
  const renamed = (archive, from, to) =>
    Buffer.from(archive.toString('latin1').replaceAll(from, to), 'latin1');

  test.each([
    [
      'an export too large to hold, zipped once more',
      async () =>
        zipOf({
          'Export/My.paprikarecipes': await zipOf({
            ...soups(2),
            'film.mov': Buffer.alloc(IMPORT_LIMITS.fileBytes),
          }),
        }),
    ],
    [
      'paths that start with a slash',
      async () => renamed(await zipOf(soups(2)), 'Soup 1.pap', '/Soup1.pap'),
    ],
    [
      'two files of one name',
      async () => renamed(await zipOf(soups(2)), 'Soup 1.pap', 'Soup 2.pap'),
    ],
  ])('%s', async (_kind, archive) => {
    await importFile(cook, await archive()).expect(200);
    expect(await collectionOf(cook)).toMatchObject([
      { title: 'Soup 1' },
      { title: 'Soup 2' },
    ]);
  });
});

describe('a large file', () => {
  afterEach(() => jest.restoreAllMocks());

  test('is not parsed on the thread that answers requests', async () => {
    const keys = Array.from({ length: 100_000 }, (_, at) => `"key ${at}":1`);
    const json = `{${keys}}`;
    const parse = jest.spyOn(JSON, 'parse');
    const wasParsedHere = async file => {
      await importFile(cook, file).expect(422);
      return parse.mock.calls.some(([text]) => text === file);
    };
    expect(await wasParsedHere('{"key":1}')).toBe(true);
    expect(await wasParsedHere(json)).toBe(false);
  });

  test('brings the photos in it and beside it, and names its bad recipe', async () => {
    const photo = await picture().jpeg().toBuffer();
    const recipe = (name, image) => ({ '@type': 'Recipe', name, image });
    const archive = await zipOf({
      'all.json': JSON.stringify([
        recipe('Pie', `data:image/jpeg;base64,${photo.toString('base64')}`),
        recipe('Soup', 'soup.jpg'),
        { name: 'May' },
      ]).padEnd(1_000_000),
      'soup.jpg': photo,
    });
    const { body } = await importFile(cook, archive).expect(200);

    expect(body.skipped).toEqual([
      { name: 'May', reason: "It isn't a recipe" },
    ]);
    const photoUrl = expect.stringContaining('/media/');
    expect(await collectionOf(cook)).toMatchObject([
      { title: 'Pie', photoUrl },
      { title: 'Soup', photoUrl },
    ]);
  });
});

test('text past a limit moves, and blocks nothing', async () => {
  const [title, food, category] = [150, 130, 60].map(
    length => `${'very '.repeat(length / 5 - 1)}end${length}`,
  );
  const file = paprikaRecipe(title, {
    ingredients: `2 ${food}`,
    categories: [category],
    notes: 'A\0B',
    rating: 9,
  });
  await importFile(cook, file).expect(200);

  const [recipe] = await collectionOf(cook);
  expect(recipe.tips).toBe(
    `${title}\n\nAB\n\nCategories: ${category}\n\nRating: 9`,
  );
  expect(recipe.ingredients[0].note).toContain('end130');
  expect(recipe.categories).toHaveLength(1);
  expect(recipe.rating.mine).toBeNull();
});

describe('duplicates', () => {
  test('only what was in the collection before is left out', async () => {
    await cook.saveRecipe({
      title: 'soup 1',
      ingredients: [
        { quantity: 2, name: 'leeks' },
        { quantity: 1, unit: 'l', name: 'stock' },
      ],
      steps: [{ text: 'Simmer until soft.' }],
    });
    const archive = await zipOf({
      ...soups(2),
      'twin.paprikarecipe': paprikaRecipe('Soup 2'),
      'namesake.paprikarecipe': paprikaRecipe('Soup 1', {
        ingredients: '3 leeks\n1 l stock',
      }),
    });

    expect((await importFile(cook, archive)).body).toMatchObject({
      imported: 3,
      duplicates: 1,
    });
    expect((await importFile(cook, archive)).body).toMatchObject({
      imported: 0,
      duplicates: 4,
    });
    expect(
      (await importFile(await server.signUp(), archive)).body,
    ).toMatchObject({ imported: 4 });
  });

  test('a second import is refused while the first runs', async () => {
    let second;
    const site = await startSite(async (_request, response) => {
      second = await importFile(cook, paprikaRecipe('Soup'));
      response.end();
    });
    await importFile(
      cook,
      paprikaRecipe('Soup', { image_url: site.url }),
    ).expect(200);
    await site.close();

    expect(second.body.code).toBe('import_running');
    expect(await collectionOf(cook)).toHaveLength(1);
  });
});

describe('photos given as links', () => {
  test('are fetched, and a failure leaves only the photo out', async () => {
    const photo = await picture().png().toBuffer();
    const site = await startSite(({ url }, response) =>
      url === '/1'
        ? response.end(photo)
        : response.writeHead(url === '/2' ? 404 : 200).end('text'),
    );
    const { body } = await importFile(
      cook,
      await zipOf(soups(3, number => ({ image_url: `${site.url}/${number}` }))),
    );
    await site.close();

    expect(body.withoutPhoto.map(({ name }) => name).sort()).toEqual([
      'Soup 2',
      'Soup 3',
    ]);
    expect(
      (await collectionOf(cook)).map(({ photoUrl }) => photoUrl !== null),
    ).toEqual([true, false, false]);
  });

  test('are given up on a site that keeps failing', async () => {
    const dead = await startSite((_request, response) => response.destroy());
    const { body } = await importFile(
      cook,
      await zipOf(soups(20, () => ({ image_url: dead.url }))),
    );
    await dead.close();

    expect(body.imported).toBe(20);
    expect(body.withoutPhoto).toHaveLength(20);
    expect(dead.visits.length).toBeLessThan(10);
  });
});

test('a stream reports rising progress, then the result', async () => {
  const { text } = await importFile(cook, await zipOf(soups(130))).accept(
    'text/event-stream',
  );
  const eventsNamed = name =>
    [...text.matchAll(`event: ${name}\ndata: (.*)`)].map(([, data]) =>
      JSON.parse(data),
    );

  const fractions = eventsNamed('progress').map(({ fraction }) => fraction);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(eventsNamed('progress').at(-1)).toEqual({
    read: 130,
    fraction: expect.closeTo(1),
  });
  expect(eventsNamed('result')).toMatchObject([{ imported: 130 }]);
  expect(
    await server.sql('SELECT FROM recipes WHERE owner_id = $1', [cook.id]),
  ).toHaveLength(130);
});

describe('refusals', () => {
  async function expectRefusal(file, status, message) {
    const { body } = await importFile(cook, await file).expect(status);
    expect(body.message).toMatch(message);
    expect(await collectionOf(cook)).toEqual([]);
  }

  test.each([
    ['a zip without recipe files', () => zipOf({ 'notes.txt': 'Buy milk' })],
    ['a zip of other JSON', () => zipOf({ 'package.json': { name: 'tool' } })],
    ['an empty zip', () => zipOf({})],
    ['an empty list', () => []],
    ['an empty file', () => ''],
    [
      "an unknown app's JSON",
      () => [{ title: 'Soup', ingredients: [{ name: 'leeks', kg: 2 }] }],
    ],
    ['a web page', () => '<html><p>Hello</p></html>'],
    ['a letter', () => 'Dear May,\nthank you, "as ever", for the pie.'],
    ['a photo', () => picture().jpeg().toBuffer()],
  ])(
    '%s is not recognised, and the message says which export to make',
    (_kind, file) => expectRefusal(file(), 422, /isn't recognised.*Paprika/),
  );

  test("Mealie's backup is told from its export", () =>
    expectRefusal(
      zipOf({ 'database.json': { users: [] } }),
      422,
      /recipe export/,
    ));

  test('an Excel workbook is told from a CSV', () =>
    expectRefusal(
      zipOf({ 'xl/workbook.xml': '<workbook/>' }),
      422,
      /Save it as "CSV/,
    ));

  test('half an archive', async () =>
    expectRefusal((await zipOf(soups(3))).subarray(0, 200), 422, /incomplete/));

  test('too many recipes', () =>
    expectRefusal(
      Array(IMPORT_LIMITS.recipes + 1).fill({
        '@type': 'Recipe',
        name: 'Toast',
      }),
      413,
      /100,000 recipes/,
    ));

  test('too many files', async () => {
    const archive = await zipOf(soups(1), { forceZip64Format: true });
    archive.writeUInt32LE(
      IMPORT_LIMITS.filesInArchive + 1,
      archive.lastIndexOf('PK\x06\x06') + 32,
    );
    await expectRefusal(archive, 413, /150,000 files/);
  });

  test('a path that is too long, with that of its archive', async () =>
    expectRefusal(
      zipOf({ [`${'a/'.repeat(495)}b.zip`]: await zipOf(soups(1)) }),
      413,
      /1,000 characters/,
    ));

  test('an archive that unpacks to too much', async () => {
    const archive = await zipOf({ 'all.json': [] });
    archive.writeUInt32LE(2 ** 31, archive.lastIndexOf('PK\x01\x02') + 24);
    await expectRefusal(archive, 413, /unpacks to more/);
  });

  test('a file too large to hold', () =>
    expectRefusal(
      zipOf({ 'all.json': ' '.repeat(IMPORT_LIMITS.fileBytes + 1) }),
      413,
      /32 MB/,
    ));

  test('archives nested too deep', async () => {
    let archive = await zipOf(soups(1));
    for (let depth = 0; depth < IMPORT_LIMITS.archiveDepth; depth++)
      archive = await zipOf({ 'inner.zip': archive });
    await expectRefusal(archive, 413, /nested/);
  });

  test('no file', async () => {
    const { body } = await cook.post('/imports').expect(400);
    expect(body.field).toBe('file');
  });
});
