import fc from 'fast-check';
import { typoBeginnings, typoPattern } from './typoPattern';

const word = minLength =>
  fc
    .string({ unit: fc.constantFrom(...'abc'), minLength, maxLength: 6 })
    .map(letters => ` ${letters}`);

test('every word that a typo can mean has one of its beginnings', () => {
  fc.assert(
    fc.property(word(4), word(1), (needle, meant) => {
      fc.pre(new RegExp(typoPattern(needle)).test(meant));
      const forms = {
        whole: meant,
        withoutFirst: ` ${meant.slice(2)}`,
        withoutSecond: meant.slice(0, 2) + meant.slice(3),
      };
      const found = Object.entries(typoBeginnings(needle)).filter(
        ([form, beginnings]) =>
          beginnings.some(beginning => forms[form].startsWith(beginning)),
      );
      expect(found).not.toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
