import { z } from 'zod';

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

export const readingSchema = z.union([
  transcriptSchema,
  z.object({ none: z.literal(true) }),
]);

export type Transcript = z.infer<typeof transcriptSchema>;
export type Reading = z.infer<typeof readingSchema>;
