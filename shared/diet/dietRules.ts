import { foldText } from '../search/foldText';

const DIETS: [name: RegExp, rulesOut: string[]][] = [
  [
    /vegan|plant.based|vegetalien/,
    ['meat', 'seafood', 'dairy', 'eggs', 'honey'],
  ],
  [/vegetari/, ['meat', 'seafood']],
  [/pes[ck][aeo]tari/, ['meat']],
  [/co?elia[cqk]|zoliakie/, ['gluten']],
  [/halal/, ['pork', 'alcohol']],
  [/kosc?her/, ['pork', 'shellfish']],
];

const CLAUSE_END = /[,;.!\n]|\b(?=(?:but|except|plus|aber|mais|pero)\b)/;
/** "Not vegetarian", "mostly vegan" and "vegan or fish" are the model's to weigh. */
const HEDGE = /\b(not?|non|nicht|mostly|mainly|sometimes|semi|or)[ -]$/;
const ALLOWANCE = /^(but|except|plus|aber|mais|pero)\b|\b(ok|okay|fine)\b/;
const WITHOUT = /\b(?:no|without|ohne|keine?|sans|sin|senza|zonder|sem) (.+)/;
const FREE_OF = /\p{L}+(?=[ -]free\b(?!.range)|frei|vrij)/gu;
const BETWEEN_FOODS =
  /\b(?:no|and|n?or|please|und|oder|ohne|keine?|bitte|et|ni|sans|y|sin|e|ne|senza|en|zonder|sem)\b/;

/**
 * Reads words such as "vegetarian, no nuts, but fish is fine": the foods that
 * they plainly rule out, and the clauses that may allow some of those again.
 */
export function readDiet(words: string) {
  const clauses = foldText(words).split(CLAUSE_END);
  return {
    ruledOut: clauses.flatMap(foodsRuledOutBy),
    allowances: clauses.filter(
      clause => ALLOWANCE.test(clause) && !foodsRuledOutBy(clause).length,
    ),
  };
}

const foodsRuledOutBy = (clause: string) => [
  ...DIETS.flatMap(([name, foods]) => (isFirm(clause, name) ? foods : [])),
  ...(WITHOUT.exec(clause)?.[1]?.split(BETWEEN_FOODS) ?? []),
  ...(clause.match(FREE_OF) ?? []),
];

function isFirm(clause: string, diet: RegExp): boolean {
  const [before = '', after] = clause.split(diet);
  return after !== undefined && !HEDGE.test(before) && !/^\S* or /.test(after);
}
