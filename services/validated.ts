import type { z } from 'zod';
import { AppError } from './AppError';

/** Checks input by the server's own rules, so that it is refused now and not after a day offline. */
export function validated<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalid_input', issue?.message ?? 'Not valid');
}
