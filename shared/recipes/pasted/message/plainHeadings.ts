import { anyOf, pattern } from '../../../text/patterns';
import { markedHeading } from '../../lineMarks';
import { FOR_THE, PART_HEADINGS } from '../../vocabulary/headings';
import { readHeading } from '../outline';
import { capitalised } from '../title';
import { CHATTY_HEADINGS, EMOJI, RECIPE } from './words';

const INGREDIENTS = pattern`^¿?${anyOf(CHATTY_HEADINGS.Ingredients)}(?=$|[ :?])`;
/** Not "To make 4 servings:", which stands over the ingredients. */
const METHOD = pattern`^¿?${anyOf(CHATTY_HEADINGS.Method)}(?=$| ?[:?])`;
const LAST_EMOJI = pattern`(?: ?${EMOJI}){1,12}(?=:?$)`;
/** "The recipe:" may stand over either list. */
const ONLY_RECIPE = pattern`^(?:\S{1,3} )?${anyOf(RECIPE)} ?:?$`;
/** "Ingredients for the sauce", "Ingredientes da massa" */
const OF_A_SECTION = pattern`^(${anyOf([...PART_HEADINGS.ingredients, ...PART_HEADINGS.steps])}) (?:d[ao] |(?=${anyOf(FOR_THE)}))([^\d,.:]{3,40}?) ?:?$`;

/** Rewrites a heading of a message as the plain one, or ones, that it stands for. */
export function withPlainHeading(line: string): string | string[] {
  const words = (markedHeading(line) ?? line).replace(LAST_EMOJI, '');
  if (ONLY_RECIPE.test(words)) return '';
  const plain = words
    .replace(INGREDIENTS, 'Ingredients')
    .replace(METHOD, 'Method');
  if (readHeading(line)) return line;
  if (readHeading(plain)) return plain;
  const [, heading, section] = OF_A_SECTION.exec(plain) ?? [];
  return heading && section ? [heading, `${capitalised(section)}:`] : line;
}
