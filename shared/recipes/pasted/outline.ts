import { hasBullet } from '../../text/cleanText';
import { anyOf, pattern } from '../../text/patterns';
import { findDurations } from '../durations';
import {
  hasStepNumber,
  markedHeading,
  partOpenedBy,
  type Part,
} from '../lineMarks';
import { PART_HEADINGS } from '../vocabulary/headings';
import { ingredientsStart, stepsAfterTitle } from './boundaries';
import { readFacts, type Facts } from './facts';
import { itemsIn } from './joinIngredients';
import { joinRuns } from './joinRuns';
import { runsByLook, type Run } from './runsByLook';
import { namesHeat } from './stepLikeness';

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

/** The lines from one heading to the next. */
interface Block {
  place: Place;
  lines: string[];
}

const stepNumberOf = (line: string) =>
  hasStepNumber(line) ? Number(/\d+/.exec(line)) : NaN;

/** Under the title, a time needs no label. */
const factsOf = (line: string, place: Place) =>
  readFacts(line, place === 'steps') ??
  (place === 'opening' && findDurations(line)[0]?.text === line
    ? { totalTime: line }
    : null);

function sortByHeadings(lines: readonly string[]) {
  let block: Block = { place: 'opening', lines: [] };
  const blocks = [block];
  const tips: string[] = [];
  const facts: Facts = {};
  let hasSteps = false;
  let lastStep = NaN;

  const open = (place: Place) => {
    block = { place, lines: place === 'tips' ? tips : [] };
    if (place !== 'tips') blocks.push(block);
    hasSteps ||= place === 'steps';
  };
  const add = (line: string, isLast: boolean) => {
    const stated = factsOf(line, block.place);
    const isNew =
      stated && Object.keys(stated).every(field => !(field in facts));
    const staysATip =
      block.place === 'tips' &&
      !(isLast && stated?.sourceUrl && stated.sourceUrl !== line);
    if (!isNew || staysATip) {
      block.lines.push(line);
    } else if (stated.cookTime && namesHeat(stated.cookTime)) {
      // Minutes can't hold the heat of "Cook time: 12 min at 220C".
      const cookTime = findDurations(stated.cookTime)[0]?.text;
      Object.assign(facts, stated, { cookTime });
      (block.place === 'steps' || isLast ? block.lines : tips).push(line);
    } else {
      Object.assign(facts, stated);
    }
  };

  for (const [at, line] of lines.entries()) {
    // Numbered steps go on after a tip between them.
    if (block.place === 'tips' && stepNumberOf(line) === lastStep + 1)
      open('steps');
    if (hasStepNumber(line))
      lastStep = block.place === 'tips' ? NaN : stepNumberOf(line);

    const isClosingTip = block.place === 'tips' && hasSteps;
    const heading = isClosingTip ? null : readHeading(line);
    if (!heading) {
      add(line, at === lines.length - 1);
    } else if (heading.part === 'tips' && heading.more) {
      tips.push(block.place === 'tips' ? line : heading.more);
    } else {
      const { part, more } = heading;
      open(part);
      const isInlineList = part === 'ingredients' && !readFacts(more);
      for (const item of isInlineList ? itemsIn(more) : [more])
        add(item, false);
    }
  }
  return { blocks, tips, facts };
}

/** A heading is believed if the other list has one too. Else that list may follow unannounced. */
function runsOf({ place, lines }: Block, next?: Block): Run[] {
  if (place === 'steps') {
    return next?.place === 'steps'
      ? runsByLook(lines, 'steps')
      : [{ part: 'steps', lines }];
  }
  return next?.place === 'steps'
    ? [{ part: 'ingredients', lines }]
    : runsByLook(lines, 'ingredients');
}

/** Sorts lines by the headings above them, and by their own look where headings are missing. */
export function outlineOf(lines: readonly string[]): Outline {
  const { blocks, tips, facts } = sortByHeadings(lines);
  const opening = blocks.shift()?.lines ?? [];
  const hasHeadedSteps = blocks.some(({ place }) => place === 'steps');

  if (blocks[0]?.place !== 'ingredients') {
    const listed = opening.splice(ingredientsStart(opening));
    if (listed.length > 0)
      blocks.unshift({ place: 'ingredients', lines: listed });
  }
  const runs = blocks.flatMap((block, at) => runsOf(block, blocks[at + 1]));
  const firstSteps = hasHeadedSteps
    ? []
    : opening.splice(stepsAfterTitle(opening, runs));

  const { ingredients, steps } = joinRuns(opening, runs);
  return {
    opening,
    ingredients,
    steps: [...firstSteps, ...steps],
    tips,
    facts,
  };
}
