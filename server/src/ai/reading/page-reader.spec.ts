import { CopyingModel, readPageWith } from '../../../test/page-reading';
import { ScriptedModel } from '../../../test/scripted-model';
import { estimateDataTokens, estimateTokens } from '../model/tokens';

const SOUP = {
  title: 'Lauchsuppe',
  servings: '6 Portionen',
  ingredients: ['3 Stangen Lauch', '0,75 l Brühe', '2 EL Butter'],
  steps: ['Den Lauch in der Butter dünsten.', 'Brühe zugießen und pürieren.'],
};
const RECIPE = ['Zutaten', SOUP.servings, ...SOUP.ingredients, ...SOUP.steps];
const PAGE = [SOUP.title, ...RECIPE];

let model;
beforeEach(() => (model = new ScriptedModel()));

const read = lines => readPageWith(model, lines.join('\n'));

test('parses the lines that the model copied', async () => {
  model.script({ answer: SOUP });
  const draft = await read(PAGE);

  expect(draft).toMatchObject({
    title: 'Lauchsuppe',
    servings: 6,
    sourceType: 'link',
  });
  expect(draft.ingredients[1]).toMatchObject({
    quantity: 0.75,
    unit: 'l',
    name: 'Brühe',
  });
});

test.each([
  ['says none', { none: true }],
  ['finds a list but no steps', { ...SOUP, steps: [] }],
])('finds no recipe when the model %s', async (_, answer) => {
  model.script({ answer });
  expect(await read(PAGE)).toBeNull();
});

test.each([
  ['translated', { ...SOUP, ingredients: ['3 leeks', '0.75 l stock'] }],
  ['invented', { ...SOUP, steps: ['Kartoffeln schälen, Sahne unterheben.'] }],
])('refuses a recipe that the model %s', async (_, answer) => {
  model.script({ answer }, { answer });
  await expect(read(PAGE)).rejects.toHaveProperty('status', 502);
  expect(model.requests[1].data.refusedBecause).toMatch(/not on the page/);
});

test.each([
  [
    'a story',
    Array(5000).fill(
      'Meine Oma hatte einen Garten, in dem es immer nach Regen roch.',
    ),
  ],
  ['one endless line', ['Garten '.repeat(70_000)]],
  ['long numbers', Array(100).fill('1'.repeat(100))],
  ['text without spaces', ['庭'.repeat(400_000)]],
])('fits the context around the recipe, amid %s', async (_, filler) => {
  model.script({ answer: SOUP });
  await read([SOUP.title, ...filler, ...RECIPE, ...filler]);

  const [{ instructions, data, maxTokens }] = model.requests;
  expect(data.page).toEqual(expect.arrayContaining(PAGE));
  expect(maxTokens).toBeGreaterThan(1000);
  expect(
    estimateTokens(instructions) + estimateDataTokens(data) + maxTokens,
  ).toBeLessThan(4096);
});

describe('a recipe that goes on past the lines that were shown', () => {
  const story = Array(300).fill('Im Garten meiner Oma roch es nach Regen.');
  const advert = story.slice(0, 5);
  const stepsOf = count =>
    Array.from({ length: count }, (_, at) => {
      const bowl = String.fromCharCode(65 + (at % 26), 65 + at / 26);
      return `Schale ${bowl} füllen, glatt streichen und kalt stellen.`;
    });

  function readAmid(steps, layout) {
    model = new CopyingModel({ ingredients: SOUP.ingredients, steps });
    const list = ['Zutaten', ...SOUP.ingredients];
    const method = steps.flatMap(step => [step, ...advert]);
    return read([SOUP.title, ...story, ...layout(list, method), ...story]);
  }
  const teaser = [...Array(20).fill('2 kg Äpfel'), ...story.slice(0, 50)];
  const listFirst = (list, method) => [...teaser, ...list, ...method];
  const methodFirst = (list, method) => [...method, ...list];

  test.each([
    ['after', listFirst],
    ['before', methodFirst],
  ])('is read again, with the steps %s the list', async (_, layout) => {
    const steps = stepsOf(14);
    const draft = await readAmid(steps, layout);

    expect(draft.ingredients).toHaveLength(3);
    expect(draft.steps.map(({ text }) => text)).toEqual(steps);
    expect(model.calls).toBe(2);
  });

  test('is refused if it is too long, and never given in part', async () => {
    await expect(readAmid(stepsOf(60), listFirst)).rejects.toHaveProperty(
      'response.code',
      'too_long_for_model',
    );
    expect(model.calls).toBe(2);
  });
});
