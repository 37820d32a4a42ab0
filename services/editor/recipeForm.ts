import { z } from 'zod';
import { parseMinutes } from '../../shared/recipes/durations';
import { linkWordOf } from '../../shared/recipes/linkWord';
import {
  DEFAULT_SERVINGS,
  draftSchema,
  ingredientSchema,
  stepSchema,
  type CapturedDraft,
  type Recipe,
  type Visibility,
} from '../../shared/schemas/recipe';
import { ingredientOf, readLine } from './ingredientParts';
import {
  inOrder,
  isBlank,
  listOf,
  rowsOf,
  type Row,
  type RowList,
} from './rows';

const typedMinutes = z.string().transform(text => {
  if (!text.trim()) return null;
  return Number.isNaN(Number(text))
    ? (parseMinutes(text) ?? NaN)
    : Number(text);
});

/** Turns rows into a recipe's list. Blank rows are left out, and a fault is put on its row. */
const typedList = <Item>(
  itemSchema: z.ZodType<Item>,
  read: (row: Row) => object,
) =>
  z.custom<RowList>().transform((list, context) => {
    let section: string | null = null;
    return inOrder(list).flatMap(({ id, row }) => {
      const checked = <Value>(schema: z.ZodType<Value>, input: unknown) => {
        const { data, error } = schema.safeParse(input);
        const message = error?.issues[0]?.message;
        if (message)
          context.addIssue({ code: 'custom', message, path: ['byId', id] });
        return data;
      };
      if (row.isHeading)
        section = checked(stepSchema.shape.section, row.text) ?? null;
      if (row.isHeading || isBlank(row)) return [];
      return checked(itemSchema, { ...read(row), section }) ?? [];
    });
  });

/** A rule takes absent fields too. The form always gives them, and `pipe` wants that said. */
const byRule = <Value>(rule: z.ZodType<Value>) =>
  rule as z.ZodType<Value, Value>;

const { shape } = draftSchema;

/** The draft's own rules, applied to what the cook types. */
export const recipeFormSchema = draftSchema.extend({
  prepMin: typedMinutes.pipe(byRule(shape.prepMin)),
  cookMin: typedMinutes.pipe(byRule(shape.cookMin)),
  ingredients: typedList(ingredientSchema, row =>
    ingredientOf(row.parts ?? readLine(row.text)),
  ).pipe(byRule(shape.ingredients)),
  steps: typedList(stepSchema, row => row).pipe(byRule(shape.steps)),
  visibility: z.custom<Visibility>(),
  categoryIds: z.array(z.string()),
  servingsAssumed: z.boolean(),
  /** A page's picture that hasn't been fetched yet. */
  imageUrl: z.string().nullable(),
});

export type RecipeValues = z.input<typeof recipeFormSchema>;
export type CheckedRecipe = z.output<typeof recipeFormSchema>;

/** The form's values for a saved recipe, a captured draft, or nothing yet. */
export const valuesOf = (
  recipe: Partial<CapturedDraft & Recipe> = {},
): RecipeValues => ({
  title: recipe.title ?? '',
  servings: recipe.servings ?? DEFAULT_SERVINGS,
  servingsAssumed: recipe.servingsAssumed ?? false,
  yieldText: recipe.yieldText ?? '',
  prepMin: String(recipe.prepMin ?? ''),
  cookMin: String(recipe.cookMin ?? ''),
  ingredients: listOf(
    rowsOf(recipe.ingredients ?? [], linkWordOf(recipe.steps ?? [])),
  ),
  steps: listOf(rowsOf(recipe.steps ?? [])),
  tips: recipe.tips ?? '',
  categoryIds: recipe.categoryIds ?? [],
  visibility: recipe.visibility ?? 'private',
  sourceType: recipe.sourceType ?? 'manual',
  sourceUrl: recipe.sourceUrl ?? '',
  sourceImageUrl: recipe.sourceImageUrl ?? null,
  photoUrl: recipe.photoUrl ?? null,
  imageUrl: recipe.imageUrl ?? null,
});
