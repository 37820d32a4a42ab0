import { z } from 'zod';
import { categoryWriteSchema } from '../../../shared/schemas/category';
import { timestampSchema } from '../../../shared/schemas/common';
import { draftSchema, ratingWriteSchema } from '../../../shared/schemas/recipe';

/** Every later release must import every earlier version. */
export const EXPORT_VERSION = 1;

/** What a recipe's pictures are called in its folder. Nextcloud Cookbook looks for `full.jpg`. */
export const PHOTO_FILES = { photoUrl: 'full.jpg', sourceImageUrl: 'scan.jpg' };

/** Under the key `ladlebook` of an exported recipe: what schema.org has no exact place for. */
export const exactRecipeSchema = z.object({
  version: z.literal(EXPORT_VERSION),
  draft: draftSchema,
  categories: z.array(categoryWriteSchema.shape.name).max(100),
  favorite: z.boolean(),
  stars: ratingWriteSchema.shape.stars.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type ExactRecipe = z.infer<typeof exactRecipeSchema>;
