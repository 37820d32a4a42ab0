import { z } from 'zod';
import { idSchema } from './common';
import { requiredText } from './text';

export const CATEGORY_NAME_LIMIT = 40;

export const categoryWriteSchema = z.object({
  name: requiredText('Name', CATEGORY_NAME_LIMIT),
});

export const categorySchema = categoryWriteSchema.extend({ id: idSchema });

export type Category = z.infer<typeof categorySchema>;
