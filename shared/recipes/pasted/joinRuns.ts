import { countWords } from '../../text/cleanText';
import { sectionOpenedBy } from '../lineMarks';
import type { ListPart, Run } from './runsByLook';
import { hasAmount, stepLikeness } from './stepLikeness';

const MOST_WORDS_IN_A_NAME = 4;
/** A list's own heading ends the section above it. */
const LIST_HEADINGS = { ingredients: 'Ingredients', steps: 'Method' };

/** Takes "Icing" off the end of the lines that stand above its ingredients. */
function takeName(above: string[]) {
  while (above[above.length - 1] === '') above.pop();
  const last = above[above.length - 1] ?? '';
  const isPlainName =
    above[above.length - 2] === '' &&
    countWords(last) <= MOST_WORDS_IN_A_NAME &&
    stepLikeness(last) < 0 &&
    !hasAmount(last) &&
    sectionOpenedBy(`${last}:`);
  if (above.length < 2 || !(sectionOpenedBy(last) ?? isPlainName)) return [];
  above.pop();
  return [sectionOpenedBy(last) ? last : `${last}:`];
}

/**
 * Makes two lists of the runs. Where a cake and its icing each have their own
 * ingredients and steps, their names head both lists.
 */
export function joinRuns(opening: string[], runs: readonly Run[]) {
  const takesTurns = runs.some(
    ({ part }, at) =>
      at > 1 && part === 'ingredients' && runs[at - 1]?.part === 'steps',
  );
  for (const [at, { part, lines }] of takesTurns ? runs.entries() : []) {
    const [before, after] = [runs[at - 1], runs[at + 1]];
    if (part !== 'ingredients' || before?.part === 'ingredients') continue;
    lines.unshift(...takeName(before?.lines ?? opening));

    const [name, ...others] = lines.filter(line => sectionOpenedBy(line));
    const namesSteps =
      after?.part === 'steps' &&
      others.length === 0 &&
      name === lines.find(Boolean) &&
      !sectionOpenedBy(after.lines.find(Boolean) ?? '');
    if (name && namesSteps) after.lines.unshift('', name);
  }

  const lists: Record<ListPart, string[]> = { ingredients: [], steps: [] };
  const isInSection = { ingredients: false, steps: false };
  for (const { part, lines } of runs) {
    lists[part].push(isInSection[part] ? LIST_HEADINGS[part] : '', ...lines);
    isInSection[part] = lines.some(line => sectionOpenedBy(line));
  }
  return lists;
}
