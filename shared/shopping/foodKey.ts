import pluralize from 'pluralize';
import { inflectFood } from '../ingredients/inflectFood';
import { foldText } from '../search/foldText';
import { anyOf, list } from '../text/patterns';
import { SAME_NAMES, SAME_WORDS } from './synonyms';

const readSynonyms = (groups: string) =>
  new Map(
    list(groups).flatMap(group => {
      const [usual = '', ...others] = group.split(/\s+= /);
      return others.map(other => [other, usual] as const);
    }),
  );

const USUAL_NAMES = readSynonyms(SAME_NAMES);
const USUAL_WORDS = readSynonyms(SAME_WORDS);
const OTHER_WORDS = new RegExp(
  `(?<=^| )${anyOf([...USUAL_WORDS.keys()])}(?= |$)`,
  'g',
);

/** In a word this short, an accent may be all that tells two foods apart: pâte and pâté, bò and bơ. */
const SHORT_WORD = 4;

function wordKey(word: string) {
  const singular = word.endsWith('s') ? pluralize.singular(word) : word;
  return singular.length > SHORT_WORD ? foldText(singular) : singular;
}

/** The same for every way of naming one food: case, accents, hyphens, plurals and synonyms. */
export function foodKey(name: string): string {
  const written = inflectFood(name, 1).normalize('NFKC').toLowerCase();
  const words = written.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu);
  const key = (words ?? [written])
    .map(wordKey)
    .join(' ')
    .replace(OTHER_WORDS, other => USUAL_WORDS.get(other) ?? other);
  return USUAL_NAMES.get(key) ?? key;
}
