import type {
  MealsBrief,
  ProposedMeal,
} from '../../server/src/planning/meals.question';
import type { PriceBrief } from '../../server/src/planning/price.question';
import { type Dish, DISHES, dishesFor, dishOf } from './dishes';
import { foodsIn, mentions } from './pantry';
import { priceIn } from './prices';
import { type Random, shuffled } from './random';

interface Option extends ProposedMeal {
  dish?: Dish;
  drawbacks: number;
}

/** In euros a person: the oil, onions and spices that any dish has. */
const BASICS_PRICE = 0.7;

const QUICK_MINUTES = 25;

const NOT_A_MEAL =
  /cake|cookie|biscuit|brownie|crumble|granola|jam\b|bread\b|loaf\b|muffin|pudding|ice cream|kuchen|sugar|chocolate/i;

/** What a dish costs that is known only by its words. */
const guessEuros = (words: string) =>
  foodsIn(words).reduce((sum, { price }) => sum + price, BASICS_PRICE);

/** Under a strict diet, the foods that are left are cooked in each other's ways to make up the numbers. */
function dishesOpenTo(brief: MealsBrief): Dish[] {
  const isNew = ({ title }: Dish) => !brief.notThese.includes(title);
  const allowed = dishesFor(brief);
  const known = allowed.filter(isNew);
  if (known.length >= brief.wanted.length) return known;

  const improvised = [...new Set(allowed.map(({ style }) => style))].flatMap(
    style => allowed.map(({ foods }) => dishOf(style, foods)),
  );
  return [...known, ...improvised.filter(isNew)];
}

/** What counts against a dish whatever else is on the menu. Foods that the note rules out are gone already. */
function drawbacksOf(dish: Dish, note: string) {
  const { style, foods } = dish;
  const isImprovised = !DISHES.includes(dish);
  const isWished = [style, ...foods].some(({ name }) => mentions(note, name));
  const isTooSlow =
    /quick|fast|easy/i.test(note) && style.cookMin > QUICK_MINUTES;
  return 5 * Number(isImprovised) + 3 * (Number(isTooSlow) - Number(isWished));
}

function optionsFor(brief: MealsBrief): Option[] {
  const cost = (euros: number) => priceIn(brief.currency, euros * brief.people);
  const own = brief.ownRecipes
    .map(recipe => ({ ...recipe, words: `${recipe.title}, ${recipe.with}` }))
    .filter(({ words }) => !NOT_A_MEAL.test(words))
    .map(({ own, title, words }) => ({
      own,
      title,
      cost: cost(guessEuros(words)),
      drawbacks: -4,
    }));
  const invented = dishesOpenTo(brief).map(dish => ({
    title: dish.title,
    cost: cost(dish.price),
    dish,
    drawbacks: drawbacksOf(dish, brief.note ?? ''),
  }));
  return [...own, ...invented];
}

/** How much a meal repeats another. */
function likeness(a: Option, b: Option) {
  if (a.title === b.title) return 1000;
  if (!a.dish || !b.dish) return 0;
  const shared = a.dish.foods.filter(food => b.dish?.foods.includes(food));
  return 2 * Number(a.dish.style === b.dish.style) + shared.length ** 2;
}

function menu(brief: MealsBrief, random: Random) {
  const options = shuffled(optionsFor(brief), random);
  const costs = options.map(({ cost }) => cost).sort((a, b) => a - b);
  const usualCost = costs[costs.length >> 1]!;
  const chosen: Option[] = [];
  let left = brief.budget;

  for (const { meal, costsLessThan } of brief.wanted) {
    const share = Math.max(left, 0) / (brief.wanted.length - chosen.length);
    // Like a model, it minds the budget loosely until it is asked for cheaper.
    const thrift = costsLessThan ? 40 : 8;
    const modestCost = Math.min(share / 2, 1.2 * usualCost);
    const faults = (option: Option) =>
      chosen.reduce((sum, other) => sum + likeness(option, other), 0) +
      (thrift * Math.max(0, option.cost - share)) / usualCost +
      2 * Number(!costsLessThan && option.cost < modestCost) +
      2 * Number(!!option.dish && option.dish.style.course !== meal) +
      option.drawbacks;
    const best = options.reduce((a, b) => (faults(b) < faults(a) ? b : a));
    chosen.push(best);
    left -= best.cost;
  }
  return { meals: chosen.map(({ dish, drawbacks, ...meal }) => meal) };
}

const price = ({ dish, ingredients, people, currency }: PriceBrief) => ({
  cost: priceIn(
    currency,
    people * guessEuros([dish, ...ingredients].join(', ')),
  ),
});

export const menuAnswers = { menu, price };
