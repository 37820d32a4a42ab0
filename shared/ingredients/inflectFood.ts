import { numberValue, NUMERAL } from '../text/numbers';
import { pattern } from '../text/patterns';
import { COUNTED_FOODS } from './vocabulary/countedFoods';
import { formFor } from './vocabulary/wordForms';

const COUNTED_THING = pattern`^(\D{0,20}?(${NUMERAL}) )([^,;(]*[^,;( ])`;
const FORMS = new Map(
  COUNTED_FOODS.flatMap(forms => [
    [forms.singular, forms],
    [forms.plural, forms],
  ]),
);

const formsOf = (noun: string) =>
  FORMS.get(noun) ?? FORMS.get(noun.toLowerCase());

export const isCountedFood = (noun: string) => formsOf(noun) !== undefined;

/** "large egg" for 1 and "large eggs" for 2. A name that we can't be sure of stays. */
export function inflectFood(name: string, quantity: number) {
  const words = name.split(' ');
  // What is counted in "leg of lamb" is the leg.
  const at = words.includes('of') ? words.indexOf('of') - 1 : words.length - 1;
  const noun = words[at] ?? '';
  const forms = formsOf(noun);
  if (forms) words[at] = formFor(forms, quantity, noun);
  return words.join(' ');
}

/** "2 cake" becomes "2 cakes". */
export const withNounAgreeing = (text: string) =>
  text.replace(
    COUNTED_THING,
    (_all, start: string, count: string, thing: string) =>
      start + inflectFood(thing, numberValue(count)),
  );
