import { commandShareOf, LEAST_COMMAND_SHARE } from '../card/commands';
import type { Entry, PageRecipe } from '../page/page-recipe';
import {
  countUsed,
  phrasesIn,
  shareAmong,
  usesMostOf,
  type Worded,
  wordsIn,
} from '../page/words';

const FEW_STEPS = 3;
const MOST_WORDS_IN_A_TITLE = 6;
const MUCH_MORE = 1.6;
/** "See the full recipe on our site" */
const POINTS_ELSEWHERE =
  /https?:|website|(?:see|full|visit|ganze|complète|completa|volledige)\b.{0,20}\b(?:re[cz]e|recip|ricett)/i;

const lengthOf = (entries: Worded[]) =>
  entries.reduce((sum, { text }) => sum + text.length, 0);

const looksShort = (steps: Entry[]) =>
  steps.length <= FEW_STEPS ||
  steps.some(({ text }) => /(?:…|\.{3})$/.test(text));

/** Some data holds only the first steps, or only the start or the title of each. */
export const mayBeCutShort = (steps: Entry[], cards: Worded[][]) =>
  looksShort(steps) ||
  cards.some(card => lengthOf(card) > MUCH_MORE * lengthOf(steps)) ||
  wordsIn(steps).size <= MOST_WORDS_IN_A_TITLE * steps.length;

/** The data's steps, unless the page shows the same ones and much more. */
export function fullerSteps(stated: PageRecipe, page: PageRecipe): Entry[] {
  const [data, shown] = [stated.steps, page.steps];
  const isPointer =
    data.length === 1 &&
    POINTS_ELSEWHERE.test(data[0]?.text ?? '') &&
    countUsed(page.ingredients, data) < 2 &&
    usesMostOf(page.ingredients, shown);
  if (data.length === 0 || isPointer) return shown;

  const held = shareHeld(data, shown);
  const isRunTogether = held >= 0.85 && data.length === 1;
  const isOnePart =
    page.ingredients.length > MUCH_MORE * stated.ingredients.length;
  const isCutShort =
    held >= 0.6 &&
    goesFurther(data, shown, isOnePart) &&
    (looksShort(data) ||
      (!usesMostOf(page.ingredients, data) && addsCommands(data, shown)));
  return isRunTogether || isCutShort ? shown : data;
}

/** A method is cut at its end, so what the page has above the data's first step counts for nothing. */
function goesFurther(data: Entry[], shown: Entry[], isOnePart: boolean) {
  const start = isOnePart
    ? 0
    : shown.findIndex(step => shareHeld(data.slice(0, 1), [step]) > 0.3);
  const rest = shown.slice(Math.max(0, start));
  return start <= 1 && wordsIn(rest).size > MUCH_MORE * wordsIn(data).size;
}

/** Chat and reviews stand in some methods' boxes too. */
function addsCommands(data: Entry[], shown: Entry[]) {
  const stated = phrasesIn(data);
  const added = shown.filter(
    step => shareAmong(phrasesIn([step]), stated) < 0.6,
  );
  const commands = added.filter(
    ({ text }) => commandShareOf(text) >= LEAST_COMMAND_SHARE,
  );
  return commands.length > added.length / 2;
}

function shareHeld(data: Entry[], shown: Entry[]) {
  const titles = shown.map(({ section }) => ({ text: section ?? '' }));
  return shareAmong(phrasesIn(data), phrasesIn([...shown, ...titles]));
}
