import { z } from 'zod';
import { categoryWriteSchema } from '../../../shared/schemas/category';
import { timestampSchema } from '../../../shared/schemas/common';
import { profileSchema } from '../../../shared/schemas/profile';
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
  /** Newest first. */
  lostVersions: z
    .array(z.object({ updatedAt: timestampSchema, draft: draftSchema }))
    .default([]),
});

export type ExactRecipe = z.infer<typeof exactRecipeSchema>;

/** What an import takes from `account.json`. Nothing in it is shown to other cooks. */
export const exportedAccountSchema = z.object({
  categories: z.array(categoryWriteSchema).default([]),
  profile: profileSchema
    .pick({ diet: true, avoidFoods: true, unitSystem: true })
    .optional(),
});

export type ExportedAccount = z.infer<typeof exportedAccountSchema>;
