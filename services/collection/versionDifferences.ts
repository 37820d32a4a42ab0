import { formatIngredient } from '../../shared/ingredients/formatIngredient';
import { formatMinutes } from '../../shared/recipes/durations';
import type { Draft } from '../../shared/schemas/recipe';

export interface Difference {
  part: string;
  /** Both are empty where the difference isn't one of words, such as another order or photo. */
  onlyInCurrent: string[];
  onlyInOther: string[];
}

const minutes = (value: number | null) =>
  value === null ? null : formatMinutes(value);

const under = (section: string | null, line: string) =>
  section ? `${section}: ${line}` : line;

const PARTS: [string, keyof Draft, (draft: Draft) => (string | null)[]][] = [
  ['Title', 'title', draft => [draft.title]],
  ['Photo', 'photoUrl', () => []],
  ['Servings', 'servings', draft => [String(draft.servings)]],
  ['Yield', 'yieldText', draft => [draft.yieldText]],
  ['Prep time', 'prepMin', draft => [minutes(draft.prepMin)]],
  ['Cook time', 'cookMin', draft => [minutes(draft.cookMin)]],
  [
    'Ingredients',
    'ingredients',
    draft =>
      draft.ingredients.map(line =>
        under(line.section, formatIngredient(line)),
      ),
  ],
  [
    'Steps',
    'steps',
    draft => draft.steps.map(step => under(step.section, step.text)),
  ],
  ['Tips', 'tips', draft => draft.tips?.split('\n') ?? []],
  ['Source link', 'sourceUrl', draft => [draft.sourceUrl]],
  ['Scanned note', 'sourceImageUrl', () => []],
];

const without = (lines: (string | null)[], others: (string | null)[]) =>
  [...new Set(lines)].flatMap(line =>
    line && !others.includes(line) ? line : [],
  );

export function versionDifferences(current: Draft, other: Draft): Difference[] {
  return PARTS.filter(([, field, linesOf]) =>
    Array.isArray(current[field])
      ? linesOf(current).join('\n') !== linesOf(other).join('\n')
      : current[field] !== other[field],
  ).map(([part, , linesOf]) => ({
    part,
    onlyInCurrent: without(linesOf(current), linesOf(other)),
    onlyInOther: without(linesOf(other), linesOf(current)),
  }));
}
