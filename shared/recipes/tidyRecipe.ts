import { HEDGE } from '../ingredients/qualifiers';
import { draftSchema, type CapturedDraft } from '../schemas/recipe';
import { cleanLine, cleanParagraphs, joinPresent } from '../text/cleanText';
import { anyOf, pattern } from '../text/patterns';
import { findDurations, parseMinutes } from './durations';
import { fitToLimits } from './fitToLimits';
import type { RawRecipe } from './rawRecipe';
import { tidyIngredients, tidySteps } from './tidyLists';
import { readYield } from './readYield';
import { TIME_LABELS } from './vocabulary/headings';

export { RecipeTooLongError } from './RecipeTooLongError';
export type { RawRecipe } from './rawRecipe';

export const UNTITLED = 'Untitled recipe';

/** What a time may have beside its duration and say no more, as in "about 20 mins." */
const FILLER = pattern`^\W*(?:(?:${HEDGE}|${anyOf(Object.values(TIME_LABELS).flat())}|s\))\W*){0,3}$`;

function tidyYield({ servings, yieldText }: RawRecipe) {
  const yields = [yieldText].flat();
  const stated = draftSchema.shape.servings.safeParse(servings).data;
  return stated
    ? { ...readYield(yields), servings: stated, servingsAssumed: false }
    : readYield([servings, ...yields]);
}

/** A time that minutes can't hold, such as "overnight" or "20 min plus chilling", as a tip. */
function timeInWords(label: string, time: RawRecipe['prepTime']) {
  const text = typeof time === 'string' ? cleanLine(time) : '';
  // A time code that a site failed to fill in, "PTNaNM", says nothing.
  if (/^P[\dT][\w .-]*$/.test(text)) return null;
  const [duration] = findDurations(text);
  const saysMore = duration
    ? !FILLER.test(text.replace(duration.text, '').slice(0, 30))
    : /[a-z]{4}/i.test(text);
  return saysMore ? `${label}: ${text}` : null;
}

function tidyTimes({ prepTime, cookTime, totalTime }: RawRecipe) {
  const prepMin = parseMinutes(prepTime);
  const afterPrep = (parseMinutes(totalTime) ?? 0) - (prepMin ?? 0);
  return {
    prepMin,
    cookMin: parseMinutes(cookTime) ?? (afterPrep > 0 ? afterPrep : null),
  };
}

/**
 * The one path from a recipe as a source gives it to a valid draft. It parses
 * lines, finds headings, reads the yield and the times, and drops no words.
 */
export function tidyRecipe(raw: RawRecipe): CapturedDraft {
  const source = cleanLine(raw.sourceUrl ?? '');
  const sourceUrl = draftSchema.shape.sourceUrl.safeParse(source).data ?? null;
  const tips = [
    ...[raw.tips].flat().map(tip => cleanParagraphs(tip ?? '')),
    timeInWords('Prep time', raw.prepTime),
    timeInWords('Cook time', raw.cookTime),
    timeInWords('Total time', raw.totalTime),
    source && !sourceUrl && `Source: ${source}`,
  ];

  return fitToLimits({
    title: cleanLine(raw.title ?? '') || UNTITLED,
    ...tidyYield(raw),
    ...tidyTimes(raw),
    ingredients: tidyIngredients(raw.ingredients ?? []),
    steps: tidySteps(raw.steps ?? []),
    tips: joinPresent([...new Set(tips)], '\n\n'),
    sourceType: raw.sourceType ?? 'manual',
    sourceUrl,
    sourceImageUrl: raw.sourceImageUrl ?? null,
    photoUrl: raw.photoUrl ?? null,
    ...(raw.imageUrl !== undefined && { imageUrl: raw.imageUrl }),
  });
}
