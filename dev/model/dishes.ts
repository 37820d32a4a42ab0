import pluralize from 'pluralize';
import type { Invention } from '../../server/src/ai/inventing/invention';
import { type Diet, findForbidden } from '../../shared/diet/findForbidden';
import { type Food, foodCalled, mentions } from './pantry';
import { DINNERS } from './styles/dinners';
import { LUNCHES } from './styles/lunches';
import type { Style } from './styles/style';
import { SWEETS } from './styles/sweets';

/** Some foods, cooked in a style. */
export interface Dish {
  title: string;
  style: Style;
  foods: Food[];
  /** For one person, in euros. */
  price: number;
}

export const STYLES = [...LUNCHES, ...DINNERS, ...SWEETS];

const listed = (names: string[]) => new Intl.ListFormat('en-GB').format(names);

/** A style brings its own staples. */
const extrasOf = (style: Style, foods: Food[]) =>
  foods.filter(
    ({ name, kind }) =>
      kind !== 'staple' && !style.base.some(line => mentions(line, name)),
  );

export function dishOf(style: Style, foods: Food[]): Dish {
  const stars = extrasOf(style, foods)
    .filter(({ kind }) => kind !== 'side')
    .slice(0, 2)
    .map(({ name }) => pluralize.singular(name).slice(0, 40));
  const title = `${listed(stars) || 'simple'} ${style.name}`;
  return {
    title: title.replace(/^./u, letter => letter.toUpperCase()),
    style,
    foods,
    price: foods.reduce((sum, { price }) => sum + price, style.basePrice),
  };
}

export const DISHES = STYLES.flatMap(style =>
  style.pairings.map(foods => dishOf(style, foods.split(', ').map(foodCalled))),
);

/** The dish's recipe, less any base ingredient that the cook doesn't eat. */
export function recipeOf(dish: Dish, servings: number, diet: Diet): Invention {
  const { title, style } = dish;
  const foods = extrasOf(style, dish.foods);
  const ingredients = [
    ...foods.map(food => foodLine(food, servings)),
    ...style.base.map(line => scaleLine(line, servings / 4)),
    style.course === 'sweet' ? '1 pinch salt' : 'salt and pepper, to taste',
  ];
  return {
    title,
    servings,
    ingredients: ingredients.filter(line => !findForbidden([line], diet)),
    steps: [...style.steps, 'Serve with the {side}.'].flatMap(step =>
      fillIn(step, foods),
    ),
    prepMin: 5 + 5 * Math.min(foods.length, 3),
    cookMin: style.cookMin,
    tips: style.tip,
  };
}

/** A style's first ingredient is the one that it can't do without, unless that is just an onion. */
export function suits({ title, style, foods }: Dish, diet: Diet) {
  const essential = style.base
    .slice(0, 1)
    .filter(line => !mentions(line, 'onion'));
  return !findForbidden(
    [title, ...essential, ...foods.map(food => food.name)],
    diet,
  );
}

/** The lunches and dinners that a cook can eat. */
export const dishesFor = (diet: Diet) =>
  DISHES.filter(dish => dish.style.course !== 'sweet' && suits(dish, diet));

function foodLine({ name, amount, preparation }: Food, servings: number) {
  const total = Math.ceil(amount * servings);
  const line =
    amount < 10 ? pluralize(name, total, true) : `${total} g ${name}`;
  return preparation ? `${line}, ${preparation}` : line;
}

function scaleLine(line: string, factor: number): string {
  return line.replace(/^(\d+) (cloves|[^,]+)/, (_, amount, words: string) => {
    const scaled = Math.ceil(Number(amount) * factor);
    const measured = /^(g|ml|tbsp|tsp) /.test(words);
    return measured ? `${scaled} ${words}` : pluralize(words, scaled, true);
  });
}

function fillIn(step: string, foods: Food[]): string[] {
  const [slot, kind] = /\{(\w+)\}/.exec(step) ?? [];
  if (!slot) return [step];
  const names = foods.filter(food => food.kind === kind).map(food => food.name);
  return names.length > 0 ? [step.replace(slot, () => listed(names))] : [];
}
