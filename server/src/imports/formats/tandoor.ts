import type { RawIngredient } from '../../../../shared/recipes/rawRecipe';
import { RECIPE_LIMITS } from '../../../../shared/schemas/recipe';
import { cleanLines, joinPresent } from '../../../../shared/text/cleanText';
import type { JsonObject } from '../../links/data/json-values';
import type { JsonFormat } from './format';
import { tidyImport } from './tidy-import';
import {
  heading,
  nutritionNote,
  objectsIn,
  photosBeside,
  text,
  withoutMarkdown,
} from './values';

export const tandoor: JsonFormat = {
  recognises: record =>
    'working_time' in record ||
    objectsIn(record.steps).some(step => 'instruction' in step),

  read: (record, file) =>
    tidyImport({
      title: text(record.name),
      ingredients: objectsIn(record.steps).flatMap(ingredientsOf),
      steps: objectsIn(record.steps).flatMap(step =>
        cleanLines(instructionOf(step)).map(line => ({
          text: line,
          section: text(step.name),
        })),
      ),
      servings: servingsOf(text(record.servings), text(record.servings_text)),
      prepTime: text(record.working_time),
      cookTime: text(record.waiting_time),
      tips: [text(record.description), nutritionNote(record.nutrition)],
      sourceUrl: text(record.source_url) || linkUnderSteps(record),
      categories: record.keywords,
      rating: record.rating,
      photos: photosBeside(file, 'image'),
    }),
};

/** Recipes that Tandoor itself once imported end with "Source" and the link. */
const linkUnderSteps = ({ steps }: JsonObject) =>
  /\bSource\b.{0,200}?(https?:\S+)$/s.exec(
    text(objectsIn(steps).at(-1)?.instruction).slice(-RECIPE_LIMITS.sourceUrl),
  )?.[1];

/** The words are a unit ("pieces") or the whole yield ("12 pieces"). */
const servingsOf = (count: string, words: string) =>
  /\d/.test(words) ? words : `${count} ${words}`;

function ingredientsOf(step: JsonObject): RawIngredient[] {
  const section = text(step.name);
  return objectsIn(step.ingredients).map(row => {
    if (row.is_header) return { text: heading(row.note || row.food), section };
    // A food such as "(400 g) beans" is the rest of a line that was parsed badly.
    if (/^[(\d]/.test(text(row.food)))
      return {
        text: joinPresent([inWords(row), text(row.note)], ', '),
        section,
      };
    return {
      ...amountOf(row),
      name: text(row.food),
      note: text(row.note),
      section,
    };
  });
}

const amountOf = ({ amount, unit, no_amount }: JsonObject) =>
  no_amount ? {} : { quantity: Number(amount), unit: text(unit) };

function inWords(row: JsonObject) {
  const { quantity, unit } = amountOf(row);
  return joinPresent([text(quantity || ''), unit, text(row.food)], ' ');
}

/** Fills in templates such as `{{ ingredients[0] }}` and `{{ ingredients[0].food }}`. */
function instructionOf({ instruction, ingredients }: JsonObject): string {
  const rows = objectsIn(ingredients);
  return withoutMarkdown(text(instruction)).replace(
    /\{\{ ?ingredients\[(\d+)\](?:\.(\w+))? ?\}\}/g,
    (template, index: string, field?: string) => {
      const row = rows[Number(index)];
      if (!row) return template;
      return field ? text(row[field]) : inWords(row);
    },
  );
}
