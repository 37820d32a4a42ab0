import { instructs, isSentence, mayLabelOneTip } from '../card/line-kinds';
import { headsAside, partHeadedBy } from '../card/page-words';
import { buildOf, type Line } from '../html/line';
import { holds, parentOf } from '../html/tree';
import { numberOf } from './numbered-steps';

interface Aside {
  heading: Line;
  /** The last step above it. */
  step: Line;
}

/** What stands under "Variations" or "Nutrition" is no step, until the method is taken up again. */
export function withoutAsides(run: Line[]): Line[] {
  let step: Line | undefined;
  let aside: Aside | undefined;
  return run.filter((line, at) => {
    if (partHeadedBy(line.text)) {
      const opensAside =
        headsAside(line.text) &&
        !/video/i.test(line.text) &&
        !isTipInMidMethod(run, at, step);
      aside = step && opensAside ? { heading: line, step } : undefined;
    } else if (aside && resumesAfter(aside, line, run[at + 1])) {
      aside = undefined;
    }
    if (!aside && isSentence(line)) step = line;
    return !aside;
  });
}

/** It belongs to the step above it. */
const isTipInMidMethod = (run: Line[], at: number, step?: Line) =>
  mayLabelOneTip(run[at]) &&
  run
    .slice(at + 2, at + 3)
    .some(line => isSentence(line) && buildOf(line) === buildOf(step));

function resumesAfter({ heading, step }: Aside, line: Line, next?: Line) {
  if (numberOf(line) > 1) return true;
  if (line.standsOut) return next !== undefined && instructs(next);
  if (buildOf(line) !== buildOf(step)) return false;

  const list = parentOf(line.block);
  const isSameList =
    line.isListItem && (holds(list, step) || list?.attribs.start);
  const hasLeftItsBox = !holds(parentOf(heading.block), line);
  // Tips give commands too, but a table of nutrients doesn't.
  const isCommand = partHeadedBy(heading.text) === 'other' && instructs(line);
  return Boolean(isSameList) || hasLeftItsBox || isCommand;
}
