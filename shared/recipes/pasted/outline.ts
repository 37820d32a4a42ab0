import { hasBullet } from '../../text/cleanText';
import { anyOf, pattern } from '../../text/patterns';
import { markedHeading, partOpenedBy, type Part } from '../lineMarks';
import { PART_HEADINGS } from '../vocabulary/headings';
import {
  ingredientsStart,
  stepsAfterIngredients,
  stepsAfterTitle,
} from './boundaries';
import { readFacts, type Facts } from './facts';
import { itemsIn } from './joinIngredients';

type Place = Part | 'opening';

/** A text's lines, sorted into the parts of a recipe. Blank lines are kept. */
type Outline = Record<Place, string[]> & { facts: Facts };

const HEADING_WITH_MORE = pattern`^[#* ]{0,7}(${anyOf(Object.values(PART_HEADINGS).flat())})\*{0,2}( ?:\*{0,2} ?| )(.+)$`;

/** A heading, and what shares its line: "Ingredients (serves 4)", "Method: mix well". */
interface Heading {
  part: Part;
  more: string;
}

export function readHeading(line: string): Heading | null {
  if (hasBullet(line) && !markedHeading(line)) return null;
  const alone = partOpenedBy(line);
  if (alone) return { part: alone, more: '' };

  const [, heading = '', separator = '', more = ''] =
    HEADING_WITH_MORE.exec(line) ?? [];
  const part = partOpenedBy(heading);
  // "Preparation: 20 min" is a time.
  if (!part || readFacts(line)) return null;
  return separator.includes(':') || readFacts(more) ? { part, more } : null;
}

function sortByHeadings(lines: readonly string[]): Outline {
  const outline: Outline = {
    opening: [],
    ingredients: [],
    steps: [],
    tips: [],
    facts: {},
  };
  let place: Place = 'opening';

  const add = (line: string, to: Place, isLast: boolean) => {
    const facts = readFacts(line, to === 'steps');
    const isNew =
      facts && Object.keys(facts).every(field => !(field in outline.facts));
    const staysATip =
      to === 'tips' &&
      !(isLast && facts?.sourceUrl && facts.sourceUrl !== line);
    if (isNew && !staysATip) Object.assign(outline.facts, facts);
    else outline[to].push(line);
  };

  for (const [at, line] of lines.entries()) {
    const isClosingTip: boolean = place === 'tips' && outline.steps.length > 0;
    const heading: Heading | null = isClosingTip ? null : readHeading(line);
    if (!heading) {
      add(line, place, at === lines.length - 1);
    } else if (heading.part === 'tips' && heading.more) {
      outline.tips.push(place === 'tips' ? line : heading.more);
    } else {
      // A list's heading is passed on, since a repeated one ends a section.
      if (heading.part === place && !heading.more) outline[place].push(line);
      place = heading.part;
      const isInlineList = place === 'ingredients' && !readFacts(heading.more);
      for (const item of isInlineList ? itemsIn(heading.more) : [heading.more])
        add(item, place, false);
    }
  }
  return outline;
}

/** Sorts lines by the headings above them, and by their own look where headings are missing. */
export function outlineOf(lines: readonly string[]): Outline {
  const outline = sortByHeadings(lines);
  const { opening } = outline;
  if (outline.ingredients.length === 0) {
    outline.ingredients = opening.splice(ingredientsStart(opening));
  }
  const { ingredients } = outline;
  if (outline.steps.length === 0) {
    outline.steps =
      ingredients.length > 0
        ? ingredients.splice(stepsAfterIngredients(ingredients))
        : opening.splice(stepsAfterTitle(opening));
  }
  return outline;
}
