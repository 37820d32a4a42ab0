import { ScriptedModel } from '../../../test/scripted-model';
import { ModelQueue } from '../model/model-queue';
import { ModelService } from '../model/model.service';
import { estimateDataTokens, estimateTokens } from '../model/tokens';
import { PageReader } from './page-reader.service';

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

function read(lines) {
  const reader = new PageReader(new ModelService(model, new ModelQueue(model)));
  const { signal } = new AbortController();
  return reader.readRecipeFromText(lines.join('\n'), {
    userId: 'a cook',
    signal,
    report() {},
  });
}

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
