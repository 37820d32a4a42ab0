import type { RawIngredient } from '../../../../shared/recipes/rawRecipe';
import { cleanLines, joinPresent } from '../../../../shared/text/cleanText';
import type { JsonObject } from '../../links/data/json-values';
import type { JsonFormat } from './format';
import { withoutHtml } from './leftover-html';
import { tidyImport } from './tidy-import';
import {
  heading,
  nutritionNote,
  objectsIn,
  photosBeside,
  sourceNote,
  text,
  withoutMarkdown,
} from './values';

/** Recipes that Tandoor itself once imported end with a heading, the source's name and its link. */
const SOURCE_FOOTER = /#{0,6} ?\bSource\b:?(.{0,200}?)(https?:\S{1,2000})$/s;

export const tandoor: JsonFormat = {
  recognises: record =>
    'working_time' in record ||
    objectsIn(record.steps).some(step => 'instruction' in step),

  read(record) {
    const steps = objectsIn(record.steps);
    const [, source = '', linkUnderSteps = ''] =
      SOURCE_FOOTER.exec(text(steps.at(-1)?.instruction)) ?? [];
    const link = text(record.source_url) || linkUnderSteps;
    return tidyImport({
      title: text(record.name),
      ingredients: steps.flatMap(ingredientsOf),
      steps: steps.flatMap(step =>
        cleanLines(withoutFooter(instructionOf(step), link)).map(line => ({
          text: line,
          section: text(step.name),
        })),
      ),
      servings: servingsOf(text(record.servings), text(record.servings_text)),
      prepTime: text(record.working_time),
      cookTime: text(record.waiting_time),
      tips: [
        text(record.description),
        sourceNote(source.trim(), link),
        nutritionNote(record.nutrition),
      ],
      sourceUrl: link,
      categories: record.keywords,
      rating: record.rating,
      photos: photosBeside('image'),
    });
  },
};

const withoutFooter = (instruction: string, link: string) =>
  instruction.endsWith(`\n${link}`)
    ? instruction.replace(SOURCE_FOOTER, '')
    : instruction;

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
  return withoutMarkdown(withoutHtml(text(instruction))).replace(
    /\{\{ ?ingredients\[(\d+)\](?:\.(\w+))? ?\}\}/g,
    (template, index: string, field?: string) => {
      const row = rows[Number(index)];
      if (!row) return template;
      return field ? text(row[field]) : inWords(row);
    },
  );
}
