import { planTimersIn } from './timerPlans';
import { formatLength } from './timerWords';

const place = { recipeId: 'soup', recipeTitle: 'Soup', servings: 4, step: 0 };
const offered = text =>
  planTimersIn(text, place).map(plan => formatLength(plan.seconds));

test.each([
  ['Simmer 20–25 minutes.', ['20 min']],
  [
    'Fry for 30 seconds, then bake for 1 hour 15 minutes.',
    ['30 s', '1 h 15 min'],
  ],
  ['Whisk for 90 seconds.', ['1 min 30 s']],
  ['Rest for half an hour.', ['30 min']],
  ['Sear 3 minutes, turn, and sear 3 minutes more.', ['3 min']],
  ['Bei 180 °C ca. 35 bis 40 Min. backen.', ['35 min']],
  ['Den Teig 1,5 Stunden gehen lassen.', ['1 h 30 min']],
  ['Laisser mijoter 1h30 à feu doux.', ['1 h 30 min']],
  ['Cocer durante diez minutos.', ['10 min']],
  ['Cuocere per mezz’ora.', ['30 min']],
  ['Laat 2 uur rijzen.', ['2 h']],
  ['Asse por 40 a 45 minutos.', ['40 min']],
  ['Heat the oven to 200 °C and add 2 cups of stock.', []],
  ['Beat the eggs in a second bowl.', []],
  ['It keeps for 3 days.', []],
])('%s offers %j', (text, lengths) => {
  expect(offered(text)).toEqual(lengths);
});

test('the rest of a range is what the cook can add', () => {
  const [range, exact] = planTimersIn(
    'Simmer 20–25 minutes, then rest 10 minutes.',
    place,
  );
  expect([range.extraSeconds, exact.extraSeconds]).toEqual([300, 60]);
});
