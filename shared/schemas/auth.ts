import { z } from 'zod';
import { currencySchema, idSchema } from './common';
import { displayNameSchema, profileSchema } from './profile';

// bcrypt ignores whatever follows.
const MAX_PASSWORD_BYTES = 72;

const emailSchema = z
  .string('E-mail address required')
  .trim()
  .toLowerCase()
  .min(1, 'E-mail address required')
  .max(254, 'That e-mail address is too long')
  .regex(z.regexes.html5Email, 'Enter a valid e-mail address');

const typedPasswordSchema = z
  .string('Password required')
  .min(1, 'Password required')
  .refine(
    password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Password can have at most ${MAX_PASSWORD_BYTES} bytes`,
  );

const newPasswordSchema = typedPasswordSchema.min(
  8,
  'Password needs at least 8 characters',
);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  currency: currencySchema.optional(),
});

export const signInSchema = z.object({
  email: emailSchema,
  password: typedPasswordSchema,
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string('Code required')
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'The code has 8 digits'),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: newPasswordSchema,
});

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** A random value that only the account's own phones learn. It is all that the server keeps of a deleted account. */
  deletionMark: idSchema,
  profile: profileSchema,
});

export const deletionAnswerSchema = z.object({ deleted: z.boolean() });

export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type ResetPassword = z.infer<typeof resetPasswordSchema>;
export type ChangePassword = z.infer<typeof changePasswordSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type DeletionAnswer = z.infer<typeof deletionAnswerSchema>;
