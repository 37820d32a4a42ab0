import fc from 'fast-check';
import { extended, paused, resumed, secondsLeft, started } from './timer';
import { planTimer } from './timerPlans';
import { formatCountdown } from './timerWords';

const place = { recipeId: 'soup', recipeTitle: 'Soup', servings: 4, step: 0 };
const changes = { paused, resumed, extended };

test('a timer agrees with a count that is kept second by second', () => {
  const events = fc.array(
    fc.tuple(fc.nat(200), fc.constantFrom('paused', 'resumed', 'extended')),
  );

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 600 }), events, (seconds, script) => {
      let now = 1_700_000_000_000;
      let timer = started(planTimer(place, seconds), now);
      let count = seconds;
      let counting = true;

      for (const [wait, change] of script) {
        now += wait * 1000;
        if (counting) count = Math.max(0, count - wait);
        timer = changes[change](timer, now);
        if (change === 'extended') count += 60;
        else counting = change === 'resumed';
        expect(secondsLeft(timer, now)).toBe(count);
      }
    }),
    { seed: 7 },
  );
});

test.each([
  [0, '0:00'],
  [9, '0:09'],
  [1182, '19:42'],
  [3600, '1:00:00'],
  [3905, '1:05:05'],
])('%i seconds read %s', (seconds, text) => {
  expect(formatCountdown(seconds)).toBe(text);
});
