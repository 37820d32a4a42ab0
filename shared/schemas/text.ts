import { z } from 'zod';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text of at most `max` characters; `label` names it in messages. */
export const boundedText = (label: string, max: number) =>
  z
    .string({
      error: ({ input }) =>
        input == null ? `${label} required` : `${label} must be text`,
    })
    .trim()
    .max(max, `${label} can have at most ${max} characters`)
    .refine(
      text => !UNSTORABLE.test(text),
      `${label} has a character that can't be stored`,
    );

export const requiredText = (label: string, max: number) =>
  boundedText(label, max).min(1, `${label} required`);

/** Absent and blank text both become null. */
export const optionalText = (label: string, max: number) =>
  boundedText(label, max)
    .nullable()
    .overwrite(text => text || null)
    .default(null);
