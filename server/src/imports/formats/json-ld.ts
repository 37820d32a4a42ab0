import { plainLines } from '../../links/html/plain-text';
import { type JsonObject, textsOf } from '../../links/data/json-values';
import {
  hasType,
  imagesOf,
  readSchemaRecipe,
} from '../../links/data/schema-org';
import type { JsonFormat } from './format';
import { tidyImport } from './tidy-import';
import {
  labelled,
  nutritionNote,
  objectsIn,
  photoAt,
  photosBeside,
  text,
} from './values';

/** schema.org recipes, as Nextcloud Cookbook, RecipeSage and others write them. */
export const jsonLd: JsonFormat = {
  recognises: record =>
    hasType(record, 'Recipe') || 'recipeIngredient' in record,

  read: (record, file) =>
    tidyImport({
      ...readSchemaRecipe(record),
      tips: [
        plainLines(text(record.description)).join('\n'),
        ...objectsIn(record.comment)
          .filter(comment => comment.name === 'Author Notes')
          .map(comment => text(comment.text)),
        labelled('Tools', textsOf(record.tool).join(', ')),
        nutritionNote(record.nutrition),
      ],
      sourceUrl:
        text(record.url) || text(record.isBasedOn) || text(record.creditText),
      categories: [
        textsOf([record.recipeCategory, record.recipeCuisine]),
        textsOf(record.keywords).flatMap(keywords => keywords.split(',')),
      ],
      rating: ownRating(record),
      created: text(record.dateCreated ?? record.datePublished),
      photos: [
        ...photosBeside(file, 'full'),
        ...imagesOf(record.image).map(address => photoAt(address, file)),
        ...photosBeside(file, 'thumb'),
      ],
    }),
};

/** The average of a site's readers, saved along with its recipe, is not the cook's rating. */
function ownRating(record: JsonObject) {
  const [rating] = objectsIn(record.aggregateRating);
  const isOfMany = Number(rating?.ratingCount ?? rating?.reviewCount) > 1;
  const isRecipeSage = 'identifier' in record && !('url' in record);
  return isOfMany && !isRecipeSage ? null : rating?.ratingValue;
}
