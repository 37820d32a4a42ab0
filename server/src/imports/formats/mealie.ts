import type { RawIngredient } from '../../../../shared/recipes/rawRecipe';
import { joinPresent } from '../../../../shared/text/cleanText';
import type { JsonObject } from '../../links/data/json-values';
import type { JsonFormat } from './format';
import { tidyImport } from './tidy-import';
import {
  heading,
  labelled,
  nutritionNote,
  objectsIn,
  photosBeside,
  text,
  withoutMarkdown,
} from './values';

export const mealie: JsonFormat = {
  recognises: record =>
    'recipe_ingredient' in record ||
    objectsIn(record.recipeIngredient).some(
      row => 'note' in row || 'food' in row,
    ) ||
    ('slug' in record && 'orgURL' in record),

  read(written, file) {
    const record = inSnakeCase(written);
    const notes = objectsIn(record.notes).map(note =>
      joinPresent([text(note.title), text(note.text)], ': '),
    );
    return tidyImport({
      title: text(record.name),
      ingredients: objectsIn(record.recipe_ingredient).flatMap(row => [
        heading(row.title),
        ingredient(inSnakeCase(row)),
      ]),
      steps: objectsIn(record.recipe_instructions).flatMap(step => [
        heading(step.title),
        joinPresent(
          [text(step.summary), withoutMarkdown(text(step.text))],
          ': ',
        ),
      ]),
      servings: Number(record.recipe_servings) || null,
      yieldText: joinPresent(
        [text(record.recipe_yield_quantity || ''), text(record.recipe_yield)],
        ' ',
      ),
      prepTime: text(record.prep_time),
      cookTime: text(record.perform_time) || text(record.cook_time),
      totalTime: text(record.total_time),
      tips: [
        ...[text(record.description), ...notes].map(withoutMarkdown),
        labelled('Tools', text(record.tools).replaceAll('\n', ', ')),
        nutritionNote(record.nutrition),
      ],
      sourceUrl: text(record.org_url),
      categories: [record.recipe_category, record.tags],
      rating: record.rating,
      created: text(record.created_at ?? record.date_added),
      photos: photosBeside(
        file,
        'images/original',
        'original',
        'images/min-original',
      ),
    });
  },
};

/** Mealie's zips have `org_url` where its API has `orgURL`. */
const inSnakeCase = (record: JsonObject): JsonObject =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [
      key.replace(/[A-Z]+/g, '_$&').toLowerCase(),
      value,
    ]),
  );

function ingredient({
  quantity,
  unit,
  food,
  note,
  disable_amount,
}: JsonObject): RawIngredient {
  // An unparsed row has the whole line as its note, and a quantity that means nothing.
  if (!text(food) && (!text(unit) || disable_amount)) return text(note);
  return {
    quantity: Number(quantity),
    unit: text(unit),
    name: text(food),
    note: text(note),
  };
}
