import fc from 'fast-check';
import { RECIPE_LIMITS } from '../schemas/recipe';
import { findDurations, formatMinutes, parseMinutes } from './durations';

test.each([
  ['P2D', 2880],
  ['PT95M', 95],
  ['PT0.5H', 30],
  ['P0Y0M0DT1H35M0.000S', 95],
  ['PT20 minutes', 20],
  ['3 hours 20 minutes', 200],
  ['1 hr, 5 mins', 65],
  ['1 Std. 20 Min.', 80],
  ['1h30', 90],
  ['1 h 30', 90],
  ['1:30', 90],
  ['1½ hours', 90],
  ['an hour and a half', 90],
  ['20-25 mins', 25],
  ['45', 45],
  [45, 45],
  ['overnight', null],
  ['PT', null],
  ['P9999D', null],
  [-5, null],
  [NaN, null],
])('%s is %s minutes', (time, minutes) => {
  expect(parseMinutes(time)).toBe(minutes);
});

test.each([
  [2880, '2 days'],
  [95, '1 h 35 min'],
  [60, '1 h'],
  [0, '0 min'],
])('%d minutes show as %s', (minutes, text) => {
  expect(formatMinutes(minutes)).toBe(text);
});

test('reads back every time that it shows', () => {
  fc.assert(
    fc.property(fc.nat(RECIPE_LIMITS.minutes), minutes => {
      expect(parseMinutes(formatMinutes(minutes))).toBe(minutes);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each([
  [
    'Simmer 20–25 minutes, then rest half an hour.',
    [
      ['20–25 minutes', 1200, 1500],
      ['half an hour', 1800, null],
    ],
  ],
  [
    'Bake 1 hour 15 minutes to 1 hour 30 minutes.',
    [['1 hour 15 minutes to 1 hour 30 minutes', 4500, 5400]],
  ],
  ['Stir for 30 more seconds.', [['30 more seconds', 30, null]]],
  ['Eine halbe Stunde ruhen lassen.', [['Eine halbe Stunde', 1800, null]]],
  ["Cuire un quart d'heure.", [["un quart d'heure", 900, null]]],
  ['Beat 2 eggs in a second bowl, at 180 degrees.', []],
])('finds the durations in "%s"', (step, expected) => {
  expect(
    findDurations(step).map(({ text, seconds, secondsMax }) => [
      text,
      seconds,
      secondsMax,
    ]),
  ).toEqual(expected);
});
