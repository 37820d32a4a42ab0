import { hasBullet } from '../../text/cleanText';
import { anyOf, pattern } from '../../text/patterns';
import {
  hasStepNumber,
  markedHeading,
  partOpenedBy,
  sectionOpenedBy,
  type Part,
} from '../lineMarks';
import { PART_HEADINGS } from '../vocabulary/headings';
import { readFacts, type Facts } from './facts';
import {
  beginsWithAmount,
  mentionsCooking,
  readsAsSentence,
} from './lineKinds';

type Place = Part | 'opening';

/** A text's lines, sorted into the parts of a recipe. Blank lines are kept. */
export type Outline = Record<Place, string[]> & { facts: Facts };

const BETWEEN_ITEMS = /[,;] (?![^()]{0,80}\))/;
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
      for (const item of isInlineList
        ? heading.more.split(BETWEEN_ITEMS)
        : [heading.more])
        add(item, place, false);
    }
  }
  return outline;
}

/** Moves a boundary up, so that a section's heading stays with the lines under it. */
function withItsHeading(lines: readonly string[], start: number) {
  let above = start - 1;
  while (lines[above] === '') above--;
  return above > 0 && sectionOpenedBy(lines[above] ?? '') ? above : start;
}

/** Where a list of ingredients that has no heading begins. */
function ingredientsStart(lines: readonly string[]) {
  const isItem = (line: string) =>
    (beginsWithAmount(line) || (hasBullet(line) && !markedHeading(line))) &&
    !readsAsSentence(line);
  // A first line that stands alone is the title, even "3 bean chilli".
  const hasTitle = lines[1] === '' || !isItem(lines[0] ?? '');
  let start = lines.findIndex(
    (line, at) => (at > 0 || !hasTitle) && isItem(line),
  );
  if (start < 0) return lines.length;
  while (
    start > 1 &&
    lines[start - 1] &&
    !readsAsSentence(lines[start - 1] ?? '')
  )
    start--;
  return withItsHeading(lines, start);
}

/** Where steps that have no heading begin. */
function stepsStart(
  lines: readonly string[],
  isStep: (line: string, at: number) => boolean,
) {
  const start = lines.findIndex(
    (line, at) => !sectionOpenedBy(line) && isStep(line, at),
  );
  return start < 0 ? lines.length : withItsHeading(lines, start);
}

/** Sorts lines by the headings above them, and by their own look where headings are missing. */
export function outlineOf(lines: readonly string[]): Outline {
  const outline = sortByHeadings(lines);
  const { opening } = outline;
  const hasIngredientsHeading = outline.ingredients.length > 0;

  if (!hasIngredientsHeading)
    outline.ingredients = opening.splice(ingredientsStart(opening));
  if (outline.steps.length > 0) return outline;

  const { ingredients } = outline;
  outline.steps =
    ingredients.length > 0
      ? ingredients.splice(
          stepsStart(
            ingredients,
            (line, at) =>
              readsAsSentence(line) &&
              !(
                hasIngredientsHeading &&
                hasBullet(line) &&
                (at <= 1 || ingredients[at - 1])
              ),
          ),
        )
      : opening.splice(
          stepsStart(
            opening,
            (line, at) =>
              at > 0 &&
              (hasStepNumber(line) ||
                (readsAsSentence(line) && mentionsCooking(line))),
          ),
        );
  return outline;
}
