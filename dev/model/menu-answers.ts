import type {
  MealsBrief,
  ProposedMeal,
} from '../../server/src/planning/meals.question';
import type { PriceBrief } from '../../server/src/planning/price.question';
import { type Dish, DISHES, dishesFor, dishOf, STYLES, suits } from './dishes';
import { foodsIn } from './pantry';
import { priceIn } from './prices';
import { type Random, shuffled } from './random';

interface Option extends ProposedMeal {
  dish?: Dish;
}

/** In euros a person: the oil, onions and spices that any dish has. */
const BASICS_PRICE = 0.7;

const NOT_A_MEAL =
  /cake|cookie|biscuit|brownie|crumble|granola|jam\b|bread\b|loaf\b|muffin|pudding|ice cream|kuchen|sugar|chocolate/i;

/** What a dish costs that is known only by its words. */
const guessEuros = (words: string) =>
  foodsIn(words).reduce((sum, { price }) => sum + price, BASICS_PRICE);

/** Under a strict diet, plainer dishes make up the numbers. */
function dishesOpenTo(brief: MealsBrief): Dish[] {
  const isNew = ({ title }: Dish) => !brief.notThese.includes(title);
  const known = dishesFor(brief).filter(isNew);
  if (known.length >= 2 * brief.wanted.length) return known;

  const vegetables = [...new Set(DISHES.flatMap(({ foods }) => foods))].filter(
    ({ kind }) => kind === 'vegetable',
  );
  const plain = STYLES.filter(({ course }) => course !== 'sweet')
    .flatMap(style => vegetables.map(food => dishOf(style, [food])))
    .filter(dish => isNew(dish) && suits(dish, brief));
  return [...known, ...plain];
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
    }));
  const invented = dishesOpenTo(brief).map(dish => ({
    title: dish.title,
    cost: cost(dish.price),
    dish,
  }));
  return [...own, ...invented];
}

function menu(brief: MealsBrief, random: Random) {
  const options = shuffled(optionsFor(brief), random);
  const chosen: Option[] = [];
  let left = brief.budget;

  for (const { meal, costsLessThan } of brief.wanted) {
    const share = Math.max(left, 0) / (brief.wanted.length - chosen.length);
    // Like a model, it minds the budget loosely until it is asked for cheaper.
    const thrift = costsLessThan ? 40 : 4;
    const faults = ({ title, cost, dish }: Option) =>
      100 * chosen.filter(other => other.title === title).length +
      2 *
        chosen.filter(other => dish && other.dish?.style === dish.style)
          .length +
      thrift * Math.max(0, (cost - share) / (costsLessThan ?? cost)) +
      Number(!!dish) +
      Number(!!dish && dish.style.course !== meal);
    const best = options.reduce((a, b) => (faults(b) < faults(a) ? b : a));
    chosen.push(best);
    left -= best.cost;
  }
  return { meals: chosen.map(({ dish, ...meal }) => meal) };
}

const price = ({ dish, ingredients, people, currency }: PriceBrief) => ({
  cost: priceIn(
    currency,
    people * guessEuros([dish, ...ingredients].join(', ')),
  ),
});

export const menuAnswers = { menu, price };
