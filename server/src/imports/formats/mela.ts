import { listOf } from '../../links/data/json-values';
import type { JsonFormat } from './format';
import { tidyImport } from './tidy-import';
import { base64Photo, nutritionNote, text, withoutMarkdown } from './values';

/** Mela counts seconds from here, as Apple's platforms do. */
const EPOCH = Date.UTC(2001, 0, 1);

export const mela: JsonFormat = {
  recognises: record =>
    'title' in record &&
    ('wantToCook' in record ||
      [record.ingredients, record.instructions].some(
        lines => typeof lines === 'string',
      )),

  read: record =>
    tidyImport({
      title: text(record.title),
      ingredients: [withoutMarkdown(text(record.ingredients))],
      steps: [withoutMarkdown(text(record.instructions))],
      servings: text(record.yield),
      prepTime: text(record.prepTime),
      cookTime: text(record.cookTime),
      totalTime: text(record.totalTime),
      tips: [
        text(record.text),
        text(record.notes),
        nutritionNote(record.nutrition),
      ].map(withoutMarkdown),
      sourceUrl: text(record.link),
      categories: [
        record.categories,
        record.wantToCook ? 'Want to cook' : null,
      ],
      favorite: record.favorite === true,
      created: EPOCH + parseFloat(text(record.date)) * 1000,
      photos: listOf(record.images).map(base64Photo),
    }),
};
