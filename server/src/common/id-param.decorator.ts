import { Param } from '@nestjs/common';
import { idSchema } from '../../../shared/schemas/common';
import { ApiError } from './api-error';

/** A route parameter that must be a UUID. */
export const IdParam = (name = 'id') =>
  Param(name, {
    transform(value: unknown) {
      const { data: id } = idSchema.safeParse(value);
      if (!id) throw ApiError.invalid(name, 'Not a valid id');
      return id;
    },
  });
