import { z } from 'zod';
import { currencySchema, idSchema, timestampSchema } from './common';
import { boundedText, requiredText } from './text';

export const usernameSchema = z
  .string('Username required')
  .trim()
  .toLowerCase()
  .overwrite(name => name.replace(/^@/, ''))
  .regex(
    /^[a-z0-9_]{3,20}$/,
    'A username has 3 to 20 letters (a–z), digits or underscores',
  );

export const displayNameSchema = requiredText('Display name', 60);

/** What any signed-in cook may see of another. */
export const publicProfileSchema = z.object({
  id: idSchema,
  username: usernameSchema,
  displayName: displayNameSchema,
  avatarUrl: boundedText('Avatar', 200).nullable(),
});

export const profileSchema = publicProfileSchema.extend({
  currency: currencySchema,
  diet: boundedText('Diet', 80).nullable(),
  avoidFoods: z.array(requiredText('Food', 40)).max(50),
  unitSystem: z.enum(['asWritten', 'metric', 'us']),
  createdAt: timestampSchema,
});

export const profileUpdateSchema = profileSchema
  .omit({ id: true, createdAt: true })
  .partial();

export type PublicProfile = z.infer<typeof publicProfileSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type UnitSystem = Profile['unitSystem'];
