import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { publicProfileSchema } from './profile';
import { requiredText } from './text';

export const COMMENT_LIMIT = 500;

export const commentWriteSchema = z.object({
  /** Made by the client, so that sending again after a lost reply posts once. */
  id: idSchema.optional(),
  text: requiredText('Comment', COMMENT_LIMIT),
});

export const commentSchema = z.object({
  id: idSchema,
  recipeId: idSchema,
  authorId: idSchema,
  author: publicProfileSchema,
  /** Null once the comment is removed. */
  text: z.string().nullable(),
  deleted: z.boolean(),
  createdAt: timestampSchema,
});

export type CommentWrite = z.infer<typeof commentWriteSchema>;
export type Comment = z.infer<typeof commentSchema>;
