import { formatMinutes } from '../../../../shared/recipes/durations';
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

  read(written) {
    const record = inSnakeCase(written);
    const rows = objectsIn(record.recipe_ingredient).map(inSnakeCase);
    const notes = objectsIn([record.notes, record.comments]).map(note =>
      joinPresent([text(note.title), text(note.text)], ': '),
    );
    const time = (field: string) =>
      timeOf(record[`${field}_seconds`], record[field]);
    return tidyImport({
      title: text(record.name),
      ingredients: rows.flatMap(row => [heading(row.title), ingredient(row)]),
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
      prepTime: time('prep_time'),
      cookTime: time('perform_time') || time('cook_time'),
      totalTime: time('total_time'),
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
        'images/original',
        'original',
        'images/min-original',
      ),
    });
  },
};

/** Mealie's zips have `org_url` where its API has `orgURL`. */
const inSnakeCase = (record: unknown): JsonObject =>
  Object.fromEntries(
    Object.entries(record ?? {}).map(([key, value]) => [
      key.replace(/[A-Z]+/g, '_$&').toLowerCase(),
      value,
    ]),
  );

/** Newer versions keep a time in seconds, and only remarks such as "plus chilling" in words. */
function timeOf(seconds: unknown, words: unknown) {
  const minutes = Math.ceil(Number(seconds) / 60);
  return joinPresent([minutes > 0 && formatMinutes(minutes), text(words)], ' ');
}

function ingredient(row: JsonObject): RawIngredient {
  const quantity = Number(row.quantity);
  const unit = counted(row.unit, quantity);
  const name =
    text(row.referenced_recipe) || counted(row.food, unit ? 1 : quantity);
  const note = joinPresent(
    [text(row.note), ...objectsIn(row.substitutions).map(substitute)],
    ', ',
  );
  // An unparsed row has the whole line as its note, and a quantity that means nothing.
  const isWholeLine =
    Boolean(row.disable_amount) ||
    (!unit && (!quantity || quantity === 1 || /^\p{N}/u.test(note)));
  return !name && isWholeLine ? note : { quantity, unit, name, note };
}

/** A food's or a unit's name, for so many of it. */
const counted = (thing: unknown, quantity: number) =>
  (quantity > 1 && text(inSnakeCase(thing).plural_name)) || text(thing);

function substitute(written: JsonObject) {
  const { substitute_food: food, note } = inSnakeCase(written);
  return joinPresent(['or', text(food), text(note)], ' ');
}
