import { z } from 'zod';
import { categorySchema } from './category';
import { idSchema, timestampSchema } from './common';
import { menuSchema } from './menu';
import { profileSchema } from './profile';
import { recipeSchema } from './recipe';

export const syncPageSchema = z.object({
  recipes: z.array(recipeSchema),
  categories: z.array(categorySchema),
  menus: z.array(menuSchema),
  deleted: z.array(
    z.object({ kind: z.enum(['recipe', 'category', 'menu']), id: idSchema }),
  ),
  profile: profileSchema,
  cursor: z.string(),
  more: z.boolean(),
  /** The server was restored since the cursor was made, so this page starts over. */
  restarted: z.boolean(),
  /** The server's time, by which a phone corrects its own. */
  now: timestampSchema,
});

export type SyncPage = z.infer<typeof syncPageSchema>;
