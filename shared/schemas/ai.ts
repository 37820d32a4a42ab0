import { z } from 'zod';
import { currencySchema, idSchema, wholeNumber } from './common';
import { draftSchema } from './recipe';
import { optionalText, requiredText } from './text';

export const FRIDGE_LIMITS = {
  ingredients: 40,
  ingredient: 80,
  servings: 20,
  note: 300,
} as const;

/** How many earlier dishes a request may name, so as not to get them again. */
export const SEEN_TITLES_LIMIT = 12;

export const UNREADABLE_NOTE = "Couldn't read this note, please type it in";

const titleSchema = draftSchema.shape.title;
const noteSchema = optionalText('Note', FRIDGE_LIMITS.note);
const seenTitlesSchema = z
  .array(titleSchema)
  .max(SEEN_TITLES_LIMIT)
  .default([]);

export const scanRequestSchema = z.object({ mediaId: idSchema });

export const fridgeRequestSchema = z.object({
  ingredients: z
    .array(requiredText('An ingredient', FRIDGE_LIMITS.ingredient))
    .min(1, 'Add at least one ingredient')
    .max(
      FRIDGE_LIMITS.ingredients,
      `Name at most ${FRIDGE_LIMITS.ingredients} ingredients`,
    ),
  servings: wholeNumber('Servings', 1, FRIDGE_LIMITS.servings),
  note: noteSchema,
  seenTitles: seenTitlesSchema,
});

export const suggestRequestSchema = z
  .object({ seenTitles: seenTitlesSchema })
  .prefault({});

/** Asks for the recipe of a planned meal or of a suggestion. */
export const dishRequestSchema = z.object({
  title: titleSchema,
  servings: draftSchema.shape.servings,
  note: noteSchema,
  /** What the whole dish should cost, in major units of `currency`. */
  budget: z.number().nonnegative().max(1e12).nullish(),
  currency: currencySchema.nullish(),
});

export const ideaSchema = z.object({
  title: titleSchema,
  /** What code holds to the diet, again whenever that changes. */
  mainIngredients: z.array(z.string()).default([]),
  reason: requiredText('Reason', FRIDGE_LIMITS.note),
});

export type FridgeRequest = z.infer<typeof fridgeRequestSchema>;
export type SuggestRequest = z.infer<typeof suggestRequestSchema>;
export type DishRequest = z.infer<typeof dishRequestSchema>;
export type Idea = z.infer<typeof ideaSchema>;

/** The `progress` event of a call to the model. */
export interface AiProgress {
  stage: 'queued' | 'reading' | 'writing' | 'retrying';
  /** An estimate from 0 to 1, which never falls. */
  fraction: number;
  /** The dish, as soon as the model has named it. */
  title?: string;
}
