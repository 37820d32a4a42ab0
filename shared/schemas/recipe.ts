import { z } from 'zod';
import { withoutPassword } from '../links/withoutPassword';
import { idSchema, timestampSchema, wholeNumber } from './common';
import { publicProfileSchema } from './profile';
import { optionalText, requiredText } from './text';

export const RECIPE_LIMITS = {
  title: 120,
  servings: 50,
  yieldText: 120,
  minutes: 525_600,
  tips: 2000,
  sourceUrl: 2000,
  section: 120,
  ingredients: 300,
  quantity: 1_000_000,
  unit: 40,
  ingredientName: 80,
  ingredientNote: 1000,
  steps: 300,
  stepText: 1000,
} as const;

export const DEFAULT_SERVINGS = 4;

const quantitySchema = z
  .number('Quantity must be a number')
  .positive('Quantity must be more than 0')
  .max(RECIPE_LIMITS.quantity, 'Quantity is too large')
  .nullable()
  .default(null);

const minutesSchema = (label: string) =>
  wholeNumber(label, 0, RECIPE_LIMITS.minutes).nullable().default(null);

const sectionSchema = optionalText('Section', RECIPE_LIMITS.section);

/** `/media/<id>`, or on the phone `local:<name>` until the photo is uploaded. */
const photoSchema = optionalText('Photo', 200);

export const ingredientSchema = z.object({
  quantity: quantitySchema,
  quantityMax: quantitySchema,
  unit: optionalText('Unit', RECIPE_LIMITS.unit),
  name: requiredText('Ingredient name', RECIPE_LIMITS.ingredientName),
  note: optionalText('Note', RECIPE_LIMITS.ingredientNote),
  section: sectionSchema,
});

export const stepSchema = z.object({
  text: requiredText('Step', RECIPE_LIMITS.stepText),
  section: sectionSchema,
});

export const draftSchema = z.object({
  title: requiredText('Title', RECIPE_LIMITS.title),
  servings: wholeNumber('Servings', 1, RECIPE_LIMITS.servings),
  yieldText: optionalText('Yield', RECIPE_LIMITS.yieldText),
  prepMin: minutesSchema('Prep minutes'),
  cookMin: minutesSchema('Cook minutes'),
  ingredients: z
    .array(ingredientSchema)
    .max(
      RECIPE_LIMITS.ingredients,
      `A recipe can have at most ${RECIPE_LIMITS.ingredients} ingredients`,
    ),
  steps: z
    .array(stepSchema)
    .max(
      RECIPE_LIMITS.steps,
      `A recipe can have at most ${RECIPE_LIMITS.steps} steps`,
    ),
  tips: optionalText('Tips', RECIPE_LIMITS.tips),
  sourceType: z
    .enum(['manual', 'scan', 'link', 'ai_fridge', 'ai_menu', 'copy'])
    .default('manual'),
  sourceUrl: optionalText('Source link', RECIPE_LIMITS.sourceUrl)
    .refine(
      url => url === null || /^https?:\/\/\S+$/i.test(url),
      'Source link must start with http:// or https://',
    )
    .overwrite(url => url && withoutPassword(url)),
  sourceImageUrl: photoSchema,
  photoUrl: photoSchema,
});

const visibilitySchema = z.enum(['private', 'public']);

const revisionSchema = z.int32().nonnegative();

/** An absent `visibility` or `categoryIds` leaves the stored one as it is. */
export const recipeWriteSchema = draftSchema.extend({
  visibility: visibilitySchema.optional(),
  categoryIds: z.array(idSchema).max(100).optional(),
  createdAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
  /** The `revision` of the version that was edited. */
  baseRevision: revisionSchema.nullish(),
  /** Its `lastWriteId`, which a phone knows before the server has answered. */
  baseWriteId: idSchema.nullish(),
  writeId: idSchema.optional(),
});

/** Sent as a query string. */
export const recipeDeletionSchema = z.object({
  deletedAt: timestampSchema.optional(),
  baseRevision: z.coerce.number().pipe(revisionSchema).optional(),
  baseWriteId: idSchema.optional(),
  writeId: idSchema.optional(),
});

export const visibilityWriteSchema = z.object({
  visibility: visibilitySchema,
  updatedAt: timestampSchema.optional(),
  baseRevision: revisionSchema.nullish(),
  writeId: idSchema.optional(),
});

export const ratingWriteSchema = z.object({
  stars: wholeNumber('Stars', 1, 5),
});

/** The version that lost when two phones changed one recipe. */
const lostVersionSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  draft: draftSchema,
});

export const recipeSchema = draftSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** Present when the reader is a friend. */
  owner: publicProfileSchema.optional(),
  visibility: visibilitySchema,
  status: z.enum(['draft', 'saved']),
  categoryIds: z.array(idSchema),
  copiedFromId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: z.int(),
  /** Names the save that made this version. */
  lastWriteId: idSchema.optional(),
  favorite: z.boolean(),
  rating: z.object({
    mine: z.int().nullable(),
    average: z.number().nullable(),
    count: z.int(),
  }),
  lostVersions: z.array(lostVersionSchema),
});

export const recipeSummarySchema = recipeSchema.pick({
  id: true,
  ownerId: true,
  owner: true,
  title: true,
  photoUrl: true,
  sourceType: true,
  servings: true,
  prepMin: true,
  cookMin: true,
  visibility: true,
  categoryIds: true,
  favorite: true,
  rating: true,
  createdAt: true,
  updatedAt: true,
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type SourceType = Draft['sourceType'];
export type Visibility = z.infer<typeof visibilitySchema>;
export type RecipeWrite = z.infer<typeof recipeWriteSchema>;
export type RecipeDeletion = z.infer<typeof recipeDeletionSchema>;
export type VisibilityWrite = z.infer<typeof visibilityWriteSchema>;
export type LostVersion = z.infer<typeof lostVersionSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeSummary = z.infer<typeof recipeSummarySchema>;

/** A draft as a page, a note or pasted text gives it, before the cook has checked it. */
export interface CapturedDraft extends Draft {
  /** The source named no servings, so the Editor asks the cook to check them. */
  servingsAssumed?: boolean;
  /** The page's picture, not downloaded yet. */
  imageUrl?: string | null;
}
