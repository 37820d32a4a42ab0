import { sampleRecipe } from '../../test/device/sampleRecipe';
import { versionDifferences } from './versionDifferences';

test('names each part that differs, with the lines that only one version has', () => {
  const current = sampleRecipe('Soup', ['leeks', 'cream'], {
    tips: 'Serve hot',
  });
  const other = sampleRecipe('Soup', ['leeks', 'milk'], {
    cookMin: 95,
    photoUrl: '/media/1',
  });
  expect(versionDifferences(current, other)).toEqual([
    { part: 'Photo', onlyInCurrent: [], onlyInOther: [] },
    { part: 'Cook time', onlyInCurrent: [], onlyInOther: ['1 h 35 min'] },
    { part: 'Ingredients', onlyInCurrent: ['cream'], onlyInOther: ['milk'] },
    { part: 'Tips', onlyInCurrent: ['Serve hot'], onlyInOther: [] },
  ]);
});

test('another order is a difference too', () => {
  const [current, other] = [
    ['a', 'b'],
    ['b', 'a'],
  ].map(foods => sampleRecipe('Soup', foods));
  expect(versionDifferences(current, other)).toMatchObject([
    { part: 'Ingredients' },
  ]);
});
