import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { publicProfileSchema, usernameSchema } from './profile';

export const friendRequestSchema = z.object({ username: usernameSchema });

export const friendshipAnswerSchema = z.object({
  status: z.enum(
    ['accepted', 'declined'],
    'Status must be accepted or declined',
  ),
});

export const friendshipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  /** Whether the reader was asked, or did the asking. */
  direction: z.enum(['incoming', 'outgoing']),
  /** The other party. */
  cook: publicProfileSchema,
  createdAt: timestampSchema,
});

/** Another cook's profile. Only a friend is told anything of their recipes. */
export const cookProfileSchema = publicProfileSchema.extend({
  friendship: friendshipSchema.nullable(),
  recipeCount: z.int().optional(),
});

export const recipeCopySchema = z.object({
  /** For the copy. Made by the client, so that asking again after a lost reply copies once. */
  id: idSchema.optional(),
});

export type FriendshipAnswer = z.infer<typeof friendshipAnswerSchema>;
export type Friendship = z.infer<typeof friendshipSchema>;
export type CookProfile = z.infer<typeof cookProfileSchema>;
