import { z } from 'zod';
import type {
  CapturedDraft,
  SourceType,
} from '../../../../shared/schemas/recipe';
import { recipeAnswerSchema, toDraft } from '../model/recipe-answer';

const asWritten = (what: string) =>
  z.string().nullable().default(null).describe(what);

/**
 * A recipe copied word for word. A small model copies far better than it
 * parses, so amounts, units and times are left to our own parsers.
 */
const transcriptSchema = z.object({
  title: asWritten('null if none is written'),
  servings: asWritten('the words that give servings or yield'),
  prepTime: asWritten('only if stated apart from the steps'),
  cookTime: asWritten('only if stated apart from the steps'),
  ingredients: z
    .array(z.string())
    .describe(
      'one whole line each, with its amount; a group heading is an item ending in ":"',
    ),
  steps: z.array(z.string()).describe('in order, without numbers'),
  tips: asWritten('other remarks that belong to the recipe'),
});

const noneSchema = z.object({ none: z.literal(true) });

/** Null where the model saw no recipe. */
export type Transcript = CapturedDraft | null;

export const transcriptOf = (source: SourceType) => ({
  askFor: transcriptSchema.or(noneSchema),
  schema: z
    .discriminatedUnion('none', [
      noneSchema,
      recipeAnswerSchema.extend({ none: z.literal(false).nullish() }),
    ])
    .transform(answer => (answer.none ? null : toDraft(answer, source))),
});
