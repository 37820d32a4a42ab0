import fc from 'fast-check';
import { dishQuestion } from '../../server/src/ai/inventing/dish.question';
import { fridgeQuestion } from '../../server/src/ai/inventing/fridge.question';
import {
  suggestQuestion,
  usableIdeas,
} from '../../server/src/ai/inventing/suggest.question';
import { pageQuestion } from '../../server/src/ai/reading/page.question';
import { scanQuestion } from '../../server/src/ai/reading/scan.question';
import { askDirectly } from '../../server/test/ask-directly';
import { findForbidden } from '../../shared/diet/findForbidden';
import { DISHES } from './dishes';
import { StandInModel } from './stand-in-model';

const model = new StandInModel({ tokensPerSecond: Infinity });

async function firstAnswer(question) {
  const { answer, stages } = askDirectly(model, question);
  await answer;
  expect(stages()).not.toContain('retrying');
  return answer;
}

const anyText = fc
  .string({ unit: 'grapheme', maxLength: 12 })
  .filter(text => /\p{L}/u.test(text))
  .map(text => text.normalize());
const anyDiet = fc.record({
  diet: fc.constantFrom(null, 'vegan', 'halal', 'gluten-free'),
  avoidFoods: fc.subarray(['onions', 'nuts', 'soy']),
});
const holds = (...parts) =>
  fc.assert(fc.asyncProperty(...parts), { seed: 5, numRuns: 25 });

test('cooks five different dishes from any fridge, on any diet', () => {
  const food = fc.oneof(
    anyText,
    fc.constantFrom('egg', 'ham', 'apples', 'milk'),
  );
  return holds(
    fc.array(food),
    anyDiet,
    fc.integer({ min: 1, max: 20 }),
    async (foods, diet, servings) => {
      const ingredients = foods.filter(name => !findForbidden([name], diet));
      const seenTitles = [];
      while (seenTitles.length < 5) {
        const request = { ingredients, servings, note: null, seenTitles };
        seenTitles.push(
          (await firstAnswer(fridgeQuestion(request, diet))).title,
        );
      }
      expect(new Set(seenTitles).size).toBe(5);
    },
  );
});

test('writes a recipe for any title, on any diet', () => {
  const anyTitle = fc.oneof(
    anyText,
    fc.constantFrom(...DISHES.map(dish => dish.title)),
  );
  return holds(anyTitle, anyDiet, async (title, diet) => {
    const { steps } = await firstAnswer(
      dishQuestion({ title, servings: 3, note: null }, diet),
    );
    expect(steps.map(({ text }) => text).join()).not.toContain('{');
  });
});

test('suggests five usable dishes, starting from a favorite', () =>
  holds(anyDiet, async diet => {
    const tastes = {
      favorites: ['Red lentil dal'],
      categories: [],
      otherRecipes: [],
    };
    const basis = { tastes, diet, seenTitles: [] };
    const ideas = usableIdeas(await firstAnswer(suggestQuestion(basis)), basis);
    expect(ideas).toHaveLength(5);
    expect(ideas[0].reason).toContain('Red lentil dal');
  }));

test('takes any photo for a note', async () => {
  expect(await firstAnswer(scanQuestion())).toHaveProperty('ingredients');
});

test('copies a page’s recipe, and finds none in the news', async () => {
  const ingredients = ['3 leeks', '1 l stock', '30 g butter'];
  const steps = [
    'Soften the leeks in the butter.',
    'Add the stock and simmer for 20 minutes.',
  ];
  const page = ['Leek soup', 'Ingredients', ...ingredients, 'Method', ...steps];
  expect(await firstAnswer(pageQuestion(page))).toMatchObject({
    ingredients: [{ name: 'leeks' }, { name: 'stock' }, { name: 'butter' }],
    steps: steps.map(text => ({ text })),
  });
  expect(await firstAnswer(pageQuestion(['News', 'It rained.']))).toBeNull();
});
