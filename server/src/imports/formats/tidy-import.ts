import {
  formatMinutes,
  parseMinutes,
} from '../../../../shared/recipes/durations';
import {
  type RawRecipe,
  tidyRecipe,
} from '../../../../shared/recipes/tidyRecipe';
import { CATEGORY_NAME_LIMIT } from '../../../../shared/schemas/category';
import { draftSchema } from '../../../../shared/schemas/recipe';
import { cleanLines } from '../../../../shared/text/cleanText';
import { cutText } from '../../../../shared/text/cutText';
import { cannotImport } from '../import-errors';
import type { ImportedRecipe, PhotoSource } from './format';
import { recipeWithoutHtml, withoutHtml } from './leftover-html';
import { labelled, text } from './values';

const MAX_CATEGORIES = 100;
const MAX_PHOTO_SOURCES = 50;

/** What a format's mapping hands over: a raw recipe, and its extras as they were stored. */
interface RawImport extends RawRecipe {
  categories?: unknown;
  favorite?: boolean;
  rating?: unknown;
  created?: string | number;
  photos: (PhotoSource | undefined)[];
}

export function tidyImport({
  categories,
  favorite = false,
  rating,
  created,
  photos,
  ...written
}: RawImport): ImportedRecipe {
  const raw = recipeWithoutHtml(written);
  const names = [...new Set(cleanLines(withoutHtml(text(categories))))].filter(
    Boolean,
  );
  const unfitting = names.filter(
    (name, at) => name.length > CATEGORY_NAME_LIMIT || at >= MAX_CATEGORIES,
  );
  const stars = starsIn(text(rating).normalize('NFKC'));
  const unreadRating = !stars && /[1-9]/.test(text(rating)) ? rating : null;
  const draft = tidyRecipe({
    ...raw,
    prepTime: unlessZero(raw.prepTime),
    cookTime: unlessZero(raw.cookTime),
    tips: [
      raw.tips,
      unreadTime('Prep time', raw.prepTime),
      unreadTime('Cook time', raw.cookTime),
      totalTimeNote(raw),
      labelled('Categories', unfitting.join(', ')),
      labelled('Rating', unreadRating),
    ].flat(),
  });
  if (!raw.title && draft.ingredients.length + draft.steps.length === 0) {
    throw cannotImport('It has no title, ingredients or steps');
  }
  return {
    draft: draftSchema.parse({
      ...draft,
      sourceType: draft.sourceUrl ? 'link' : 'manual',
    }),
    categories: names
      .slice(0, MAX_CATEGORIES)
      .map(name => cutText(name, CATEGORY_NAME_LIMIT).head),
    favorite,
    stars,
    createdAt: pastDate(created),
    photos: photos
      .filter(photo => photo !== undefined)
      .slice(0, MAX_PHOTO_SOURCES),
  };
}

/** Apps write 0 for a time that was left blank. */
const unlessZero = (time: RawRecipe['prepTime']) =>
  parseMinutes(time) === 0 ? null : time;

const unreadTime = (label: string, time: RawRecipe['prepTime']) =>
  parseMinutes(time) === null && /[1-9]/.test(text(time))
    ? labelled(label, time)
    : '';

/** A total above prep and cook time tells of resting, which has no field. */
function totalTimeNote({ prepTime, cookTime, totalTime }: RawRecipe) {
  const [prep, cook, total] = [prepTime, cookTime, totalTime].map(parseMinutes);
  return cook && total && total > cook + (prep ?? 0)
    ? labelled('Total time', formatMinutes(total))
    : '';
}

function starsIn(rating: string): number | null {
  const stars =
    rating.match(/[★⭐]/g)?.length ??
    Math.round(parseFloat(rating.replace(',', '.')));
  return stars >= 1 && stars <= 5 ? stars : null;
}

/** Takes milliseconds, or text that starts with the year: 01/02/2024 could be either day. */
export function pastDate(written: string | number = ''): Date | undefined {
  if (typeof written === 'string' && !/^\d{4}[-/]\d\d[-/]\d\d/.test(written))
    return undefined;
  // A time without a zone would otherwise follow the server's.
  const date = new Date(
    typeof written === 'string'
      ? written.replace(/[T ][\d:.]+$/, '$&Z')
      : written,
  );
  return date.getTime() > 0 && date.getTime() <= Date.now() ? date : undefined;
}
