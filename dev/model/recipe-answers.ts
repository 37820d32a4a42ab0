import type {
  Suggestions,
  Tastes,
} from '../../server/src/ai/inventing/suggest.question';
import type { Diet } from '../../shared/diet/findForbidden';
import { type Dish, DISHES, dishOf, recipeOf, STYLES, suits } from './dishes';
import { foodCalled, foodsIn, mentions } from './pantry';
import { type Random, shuffled } from './random';

type FridgeData = Diet & {
  fridge: string[];
  servings: number;
  alreadyOffered: string[];
};

function fridge(data: FridgeData, random: Random) {
  const foods = data.fridge.map(foodCalled);
  const sweet =
    foods.some(({ kind }) => kind === 'fruit') &&
    foods.every(({ kind }) =>
      ['fruit', 'egg', 'side', 'staple'].includes(kind),
    );
  const used = foods.filter(({ kind }) => (kind === 'fruit') === sweet);
  const buildsOnFridge = ({ style }: Dish) =>
    Number(foods.some(({ name }) => mentions(style.base[0]!, name)));

  const dishes = shuffled(STYLES, random)
    .filter(({ course }) => (course === 'sweet') === sweet)
    .map(style => dishOf(style, used.slice(0, 6)))
    .sort((a, b) => buildsOnFridge(b) - buildsOnFridge(a));
  const dish = [...dishes, ...shuffled(DISHES, random)].find(
    dish => suits(dish, data) && !data.alreadyOffered.includes(dish.title),
  );
  return recipeOf(dish ?? dishes[0]!, data.servings, data);
}

function recipe(
  data: Diet & { dish: string; servings: number },
  random: Random,
) {
  const style =
    STYLES.find(({ name }) => mentions(data.dish, name)) ??
    shuffled(STYLES, random).find(({ course }) => course === 'dinner')!;
  const dish =
    DISHES.find(({ title }) => title === data.dish) ??
    dishOf(style, foodsIn(data.dish));
  return recipeOf({ ...dish, title: data.dish }, data.servings, data);
}

function suggest(
  data: Diet & Tastes & { alreadyOffered: string[] },
  random: Random,
): Suggestions {
  const known = [...data.favorites, ...data.otherRecipes];
  const ideas = shuffled(DISHES, random)
    .filter(dish => suits(dish, data))
    .filter(({ title }) => ![...known, ...data.alreadyOffered].includes(title))
    .map(dish => ({ dish, link: linkTo(known, dish) }))
    .sort((a, b) => Number(!a.link) - Number(!b.link))
    .filter(
      ({ dish }, index, all) =>
        all.findIndex(other => other.dish.style === dish.style) === index,
    );
  return {
    ideas: ideas.slice(0, 5).map(({ dish, link }) => ({
      title: dish.title,
      mainIngredients: dish.foods.map(({ name }) => name),
      reason:
        link ??
        `An easy ${dish.style.course} that cooks in ${dish.style.cookMin} minutes.`,
    })),
  };
}

/** What a dish shares with one of the cook's own. */
function linkTo(titles: string[], { style, foods }: Dish) {
  for (const title of titles) {
    const food = foods.find(({ name }) => mentions(title, name));
    if (food) return `Another way with ${food.name}, after your ${title}.`;
    if (mentions(title, style.name)) return `A change from your ${title}.`;
  }
  return undefined;
}

export const recipeAnswers = { fridge, recipe, suggest };
