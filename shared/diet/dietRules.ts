import { foldText } from '../search/foldText';

const DIETS: [name: RegExp, rulesOut: string[]][] = [
  [
    /vegan|plant.based|vegetalien/,
    ['meat', 'seafood', 'dairy', 'eggs', 'honey'],
  ],
  [/vegetari/, ['meat', 'seafood']],
  [/pesc[aeo]tari/, ['meat']],
  [/co?eliac|zoliakie|glutenfrei|glutenvrij/, ['gluten']],
  [/halal/, ['pork', 'alcohol']],
  [/kosc?her/, ['pork', 'shellfish']],
];

// "Mostly vegan" and "vegetarian, but fish is fine" are the model's to weigh.
const HEDGE =
  /\b(not|non|mostly|mainly|sometimes|but|except|plus|or|ok|okay|fine|nicht|aber|mais|pero)\b/;
const WITHOUT =
  /\b(?:no|without|ohne|keine?|sans|sin|senza|zonder|sem) ((?:red )?\p{L}+)|(\p{L}+)[ -]free\b/gu;

/** The foods that words such as "vegetarian" or "no nuts" plainly rule out. */
export function foodsRuledOutBy(words: string): string[] {
  const text = foldText(words);
  if (HEDGE.test(text)) return [];
  return [
    ...DIETS.flatMap(([name, foods]) => (name.test(text) ? foods : [])),
    ...Array.from(text.matchAll(WITHOUT), match => match[1] ?? match[2] ?? ''),
  ];
}
