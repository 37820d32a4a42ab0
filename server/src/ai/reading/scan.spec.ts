import sharp from 'sharp';
import { isUpright, picture, uploadPhoto } from '../../../test/pictures';
import { startTestServer } from '../../../test/test-server';
import { estimateTokens } from '../model/tokens';

const NOTE = {
  title: 'Bolo de fubá',
  cookTime: '40 minutos',
  ingredients: ['3 ovos', 'Cobertura:', '2 colheres de sopa de açúcar [?]'],
  steps: ['1. Misturar tudo.', '2. Levar ao forno.'],
};

let server, model, cook;
beforeAll(async () => {
  server = await startTestServer();
  model = server.model;
  cook = await server.signUp();
});
beforeEach(() => model.reset());
afterAll(() => server.close());

async function scan(bytes?) {
  const { id, url } = await uploadPhoto(cook, bytes);
  const { body } = await cook
    .post('/ai/scan')
    .set('Accept-Language', 'en-GB')
    .send({ mediaId: id });
  return { body, url };
}

test('a note becomes a draft in its own language, with the photo as its source only', async () => {
  model.script({ answer: NOTE });
  const { body, url } = await scan();

  expect(body).toMatchObject({
    title: 'Bolo de fubá',
    servingsAssumed: true,
    cookMin: 40,
    ingredients: [
      { quantity: 3, name: 'ovos', section: null },
      { quantity: 2, unit: 'colheres de sopa', section: 'Cobertura' },
    ],
    steps: [{ text: 'Misturar tudo.' }, { text: 'Levar ao forno.' }],
    sourceType: 'scan',
    sourceImageUrl: url,
    photoUrl: null,
  });
  expect(JSON.stringify(body.ingredients[1])).toContain('?');
  expect(model.requests[0].instructions).toContain('Never translate');
});

test('the model gets upright pixels of a photo stored sideways', async () => {
  const upright = await picture().png().toBuffer();
  const sideways = sharp(upright).rotate(270).withMetadata({ orientation: 6 });
  model.script({ answer: NOTE });
  await scan(await sideways.jpeg().toBuffer());

  const [{ image }] = model.requests;
  const { format, orientation } = await sharp(image).metadata();
  expect([format, orientation]).toEqual(['jpeg', undefined]);
  expect(await isUpright(image)).toBe(true);
});

test('a large photo shrinks to leave the answer room in the context', async () => {
  model.script({ answer: NOTE });
  await scan(await picture(2000, 1500).jpeg().toBuffer());

  const { width, height } = await sharp(model.requests[0].image).metadata();
  expect((width * height) / 28 ** 2).toBeLessThan(2600);
  expect(width).toBeGreaterThan(1500);
});

test.each([800, 1400, 2000])(
  'the prompt, a photo %d px wide and the longest answer fit the context together',
  async size => {
    model.script({ answer: NOTE });
    await scan(
      await picture(size, size * 0.75)
        .jpeg()
        .toBuffer(),
    );

    const [{ image, instructions, maxTokens }] = model.requests;
    const { width, height } = await sharp(image).metadata();
    const prompt = estimateTokens(instructions) + (width * height) / 28 ** 2;
    expect(prompt + maxTokens).toBeLessThan(model.contextTokens);
    expect(maxTokens).toBeGreaterThanOrEqual(1000);
  },
);

test('what could not be read stays marked in its place, and makes up no amount', async () => {
  const unsure = ['1[?]0 g flour', '[?] eggs', '2 [?] sugar', '1 l[?] beef'];
  const ingredients = [
    'Pie:',
    ...unsure,
    '200 g [?] sugar',
    '3 eggs, [?]',
    '1 leek',
  ];
  model.script({ answer: { ...NOTE, ingredients } });

  expect((await scan()).body.ingredients).toMatchObject(
    [
      ...unsure.map(name => ({ quantity: null, unit: null, name })),
      { quantity: 200, unit: 'g', name: '[?] sugar' },
      { quantity: 3, unit: null, name: 'eggs, [?]' },
      { quantity: 1, name: 'leek' },
    ].map(row => ({ ...row, note: null, section: 'Pie' })),
  );
});

test.each([{ none: true }, { title: 'Cake', ingredients: [], steps: [' '] }])(
  'an unreadable note gives no recipe (%#)',
  async answer => {
    model.script({ answer });
    expect((await scan()).body).toEqual({
      statusCode: 422,
      code: 'note_unreadable',
      message: "Couldn't read this note, please type it in",
    });
  },
);

test('a malformed reading is retried with the field named', async () => {
  model.script({ answer: { ...NOTE, steps: 'Misturar.' } }, { answer: NOTE });
  expect((await scan()).body.steps).toHaveLength(2);
  expect(model.requests[1].data.refusedBecause).toContain('at steps');
});

test('another cook’s photo never reaches the model', async () => {
  const { id } = await uploadPhoto(await server.signUp());
  await cook.post('/ai/scan').send({ mediaId: id }).expect(404);
  expect(model.requests).toEqual([]);
});
