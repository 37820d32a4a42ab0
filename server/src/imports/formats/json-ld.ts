import { plainLines } from '../../links/html/plain-text';
import {
  hasType,
  type JsonObject,
  textsOf,
} from '../../links/data/json-values';
import { imagesOf, readSchemaRecipe } from '../../links/data/schema-org';
import type { JsonFormat } from './format';
import { tidyImport } from './tidy-import';
import {
  labelled,
  nutritionNote,
  objectsIn,
  photoAt,
  photosBeside,
  sourceNote,
  text,
} from './values';

/** schema.org recipes, as Nextcloud Cookbook, RecipeSage and others write them. */
export const jsonLd: JsonFormat = {
  recognises: record =>
    hasType(record, 'Recipe') || 'recipeIngredient' in record,

  read(record) {
    const link = text(record.url) || text(record.isBasedOn);
    const credit = text(record.creditText) || textsOf(record.author).join(', ');
    return tidyImport({
      ...readSchemaRecipe(record),
      tips: [
        plainLines(text(record.description)).join('\n'),
        ...objectsIn(record.comment)
          .filter(comment => comment.name === 'Author Notes')
          .map(comment => text(comment.text)),
        labelled('Tools', textsOf(record.tool).join(', ')),
        sourceNote(credit, link),
        nutritionNote(record.nutrition),
      ],
      sourceUrl: link || credit,
      categories: [
        textsOf([record.recipeCategory, record.recipeCuisine]),
        textsOf(record.keywords).flatMap(keywords => keywords.split(',')),
      ],
      rating: ownRating(record),
      // With a `url`, the publication date is the site's and not the cook's.
      created: text(
        record.dateCreated ?? (record.url ? '' : record.datePublished),
      ),
      photos: [
        ...photosBeside('full'),
        ...imagesOf(record.image).map(photoAt),
        ...photosBeside('thumb'),
      ],
    });
  },
};

/** The average of a site's readers, saved along with its recipe, is not the cook's rating. */
function ownRating(record: JsonObject) {
  const [rating] = objectsIn(record.aggregateRating);
  const isOfMany = Number(rating?.ratingCount ?? rating?.reviewCount) > 1;
  const best = Number(rating?.bestRating) || 5;
  return isOfMany ? null : (5 * parseFloat(text(rating?.ratingValue))) / best;
}
