import { parseIngredient } from '../ingredients/parseIngredient';
import { RECIPE_LIMITS, type Ingredient, type Step } from '../schemas/recipe';
import {
  cleanLine,
  cleanLines,
  cleanParagraphs,
  joinPresent,
} from '../text/cleanText';
import { cutText } from '../text/cutText';
import { NUMERAL } from '../text/numbers';
import {
  markedHeading,
  partOpenedBy,
  sectionOpenedBy,
  withoutStepMark,
  type Part,
} from './lineMarks';
import type { RawIngredient, RawLine } from './rawRecipe';
import { fewEnoughLines } from './RecipeTooLongError';
import { SECTIONS_OR_FOODS } from './vocabulary/headings';

const HAS_NUMERAL = new RegExp(NUMERAL);

type ParsedBySource = Exclude<RawIngredient, RawLine>;

const asRows = <Row>(entry: string | Row) =>
  typeof entry === 'string'
    ? cleanLines(entry).map(text => ({ text, section: undefined }))
    : [entry];

/** A list's own heading ("Ingredients") and a step's number name no section. */
function sectionTitle(heading: string | null | undefined, part: Part) {
  const title = cleanLine(heading ?? '').replace(/ ?:$/, '');
  return partOpenedBy(title) === part || !withoutStepMark(title) ? null : title;
}

/** With no amounts below it to make it from, "sauce" is an ingredient. */
const isReadyMade = (line: string, below: { text?: string }[]) =>
  SECTIONS_OR_FOODS.includes(line.toLowerCase()) &&
  !below.some(({ text }) => text === undefined || HAS_NUMERAL.test(text));

/** Takes the headings out of a list, and gives each row the section that it stands in. */
function underHeadings<Row extends { text?: string; section?: string | null }>(
  rows: Row[],
  part: Part,
) {
  const headings = fewEnoughLines(rows).map(({ text = '' }, at) => {
    const line = cleanLine(text);
    if (part === 'ingredients' && isReadyMade(line, rows.slice(at + 1)))
      return null;
    const words = part === 'steps' ? withoutStepMark(line) : line;
    return partOpenedBy(words) === part ? words : sectionOpenedBy(line);
  });
  // "# Preparation" is one stage of the work if "# Cooking" follows.
  const isStage = (heading: string, at: number) =>
    /^#+ ?preparation$/i.test(heading) &&
    headings[at + 1] === null &&
    headings.slice(at + 1).some(Boolean);
  let given: string | null | undefined;
  let section: string | null = null;

  return rows.flatMap((row, at) => {
    if ((row.section ?? null) !== given)
      section = sectionTitle(row.section, part);
    given = row.section ?? null;
    const heading = headings[at];
    const title =
      heading && isStage(heading, at)
        ? markedHeading(heading)
        : sectionTitle(heading, part);
    // A heading with nothing under it stays a row, so that its words are kept.
    const headsRows = headings[at + 1] === null;
    if (!heading || (title && !headsRows)) return { ...row, section };
    section = title;
    return [];
  });
}

function checkedIngredient(source: ParsedBySource): Ingredient {
  const [unit = '', name = '', note = ''] = [
    source.unit,
    source.name,
    source.note,
  ].map(text => cleanLine(text ?? ''));
  const [quantity = null, quantityMax = null] = [
    ...new Set([source.quantity, source.quantityMax]),
  ]
    .filter((value): value is number => value != null && value > 0)
    .sort((a, b) => a - b);

  const fits =
    name &&
    unit.length <= RECIPE_LIMITS.unit &&
    (quantityMax ?? quantity ?? 0) <= RECIPE_LIMITS.quantity;
  if (!fits) {
    const range = joinPresent(
      [quantity?.toString(), quantityMax?.toString()],
      '-',
    );
    return parseIngredient(
      joinPresent([range, unit, joinPresent([name, note], ', ')], ' '),
    );
  }
  const { head, overflow } = cutText(name, RECIPE_LIMITS.ingredientName);
  return {
    quantity,
    quantityMax,
    unit: unit || null,
    name: head,
    note: joinPresent([overflow, note], ', ') || null,
    section: null,
  };
}

export function tidyIngredients(
  entries: readonly RawIngredient[],
): Ingredient[] {
  const rows = entries
    .flatMap<Exclude<RawIngredient, string>>(asRows)
    .filter(row => !('text' in row) || cleanLine(row.text));
  return underHeadings(rows, 'ingredients')
    .map(row => ({
      ...('name' in row ? checkedIngredient(row) : parseIngredient(row.text)),
      section: row.section,
    }))
    .filter(({ name }) => name);
}

export function tidySteps(entries: readonly RawLine[]): Step[] {
  const rows = entries
    .flatMap<Exclude<RawLine, string>>(asRows)
    .map(row => ({ ...row, text: cleanParagraphs(row.text) }))
    .filter(({ text }) => !/^\d{0,2}$/.test(withoutStepMark(text)));
  return underHeadings(rows, 'steps').map(({ text, section }) => ({
    text: withoutStepMark(text).trim(),
    section,
  }));
}
