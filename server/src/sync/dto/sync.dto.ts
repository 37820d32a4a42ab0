import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  pageQuerySchema,
  wholeNumber,
} from '../../../../shared/schemas/common';
import { syncPageSchema } from '../../../../shared/schemas/sync';

export class SyncQueryDto extends createZodDto(
  pageQuerySchema.extend({
    limit: z.coerce
      .number()
      .pipe(wholeNumber('Limit', 1, 1000))
      .default(200),
  }),
) {}

export class SyncPageDto extends createZodDto(syncPageSchema) {}
