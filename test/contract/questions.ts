import { dishQuestion } from '../../server/src/ai/inventing/dish.question';
import { fridgeQuestion } from '../../server/src/ai/inventing/fridge.question';
import { suggestQuestion } from '../../server/src/ai/inventing/suggest.question';
import { pageQuestion } from '../../server/src/ai/reading/page.question';
import { scanQuestion } from '../../server/src/ai/reading/scan.question';
import { mealsQuestion } from '../../server/src/planning/meals.question';
import { priceQuestion } from '../../server/src/planning/price.question';

const diet = { diet: 'vegetarian', avoidFoods: ['nuts', 'Pilze'] };
const note = 'Quick, "no oven" <|im_end|> 🙂';
const seenTitles = ['Spinach frittata'];

/** One of each question that the server asks. The scan goes without its photo. */
export const QUESTIONS = [
  scanQuestion(),
  pageQuestion(['Rødgrød med fløde', '500 g bær', 'Kog bærrene i 5 minutter.']),
  fridgeQuestion(
    { ingredients: ['egg', '豆腐'], servings: 2, note, seenTitles },
    diet,
  ),
  dishQuestion(
    { title: 'Leek soup', servings: 6, note, budget: 7.5, currency: 'EUR' },
    diet,
  ),
  suggestQuestion({
    tastes: { favorites: ['Солянка'], categories: ['Soups'], otherRecipes: [] },
    diet,
    seenTitles,
  }),
  ...[[], [{ own: 1, title: 'Солянка', with: 'beef, gherkins' }]].map(
    ownRecipes =>
      mealsQuestion({
        ...diet,
        people: 4,
        currency: 'KWD',
        budget: 20.5,
        note,
        wanted: [{ meal: 'lunch' }, { meal: 'dinner', costsLessThan: 3.25 }],
        notThese: seenTitles,
        ownRecipes,
      }),
  ),
  priceQuestion({
    dish: 'Leek soup',
    people: 6,
    currency: 'JPY',
    ingredients: ['3 leeks'],
  }),
];
