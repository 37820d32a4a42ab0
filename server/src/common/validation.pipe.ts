import { createZodValidationPipe } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { ApiError } from './api-error';

/** Checks every DTO against its schema, and names the first field that fails. */
export const ValidationPipe = createZodValidationPipe({
  createValidationException(error) {
    const [issue] = (error as ZodError).issues;
    return ApiError.invalid(
      issue?.path.join('.') || 'body',
      issue?.message ?? 'Invalid input',
    );
  },
});
