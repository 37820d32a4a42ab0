import type { JsonObject } from '../../links/data/json-values';
import type { JsonFormat } from './format';
import { tidyImport } from './tidy-import';
import {
  base64Photo,
  labelled,
  nutritionNote,
  objectsIn,
  photoAt,
  sourceNote,
  text,
  withoutMarkdown,
} from './values';

export const paprika: JsonFormat = {
  recognises: record =>
    typeof record.directions === 'string' ||
    ('uid' in record && 'name' in record),

  read: record =>
    tidyImport({
      title: text(record.name ?? record.title),
      ingredients: [plainWords(record.ingredients)],
      steps: [plainWords(record.directions)],
      servings: text(record.servings),
      prepTime: text(record.prep_time),
      cookTime: text(record.cook_time),
      totalTime: text(record.total_time),
      tips: [
        plainWords(record.description),
        plainWords(record.notes),
        labelled('Difficulty', record.difficulty),
        sourceNote(text(record.source), text(record.source_url)),
        nutritionNote(record.nutritional_info),
      ],
      sourceUrl: text(record.source_url) || text(record.source),
      categories: record.categories,
      favorite: Boolean(record.on_favorites),
      rating: record.rating,
      created: text(record.created),
      // `photo_data` is only a thumbnail.
      photos: [
        ...largePhotos(record),
        base64Photo(record.photo_data),
        photoAt(text(record.image_url)),
      ],
    }),
};

/** Paprika links to another recipe as `[recipe:Name]`, and to a photo as `[photo:1]`. */
const plainWords = (field: unknown) =>
  withoutMarkdown(text(field))
    .replace(/\[photo:[^[\]]*\]/g, '')
    .replace(/\[recipe:([^[\]]*)\]/g, '$1');

/** The one that the cook chose as the main photo, then the largest. */
function largePhotos({ photos, photo_large: main }: JsonObject) {
  const rank = (photo: JsonObject) =>
    main && photo.filename === main ? Infinity : text(photo.data).length;
  return objectsIn(photos)
    .sort((a, b) => rank(b) - rank(a))
    .map(photo => base64Photo(photo.data));
}
