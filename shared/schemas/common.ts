import { z } from 'zod';

export const idSchema = z.guid('Not a valid id').toLowerCase();

const YEAR_10000 = Date.UTC(10_000, 0);

/** Comes out in UTC and milliseconds, since PostgreSQL refuses some valid offsets and fractions. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Not an ISO 8601 time' })
  .refine(time => Date.parse(time) >= 0 && Date.parse(time) < YEAR_10000, {
    error: 'Times go from 1970 to 9999',
    abort: true,
  })
  .overwrite(time => new Date(time).toISOString());

export const currencySchema = z
  .string('Currency required')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Currency must be a three-letter code, such as EUR');

export function wholeNumber(label: string, min: number, max: number) {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .pipe(wholeNumber('Limit', 1, 200))
    .default(50),
  cursor: z.string().max(500).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorBodySchema = z.object({
  statusCode: z.int(),
  code: z.string(),
  message: z.string(),
  /** The path of the refused input, such as `ingredients.2.name`. */
  field: z.string().optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
