import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { linkRequestSchema } from '../../../../shared/schemas/link';
import { draftSchema } from '../../../../shared/schemas/recipe';

export class LinkRequestDto extends createZodDto(linkRequestSchema) {}

export class LinkDraftDto extends createZodDto(
  draftSchema.extend({
    servingsAssumed: z.boolean(),
    imageUrl: z.string().nullable(),
  }),
) {}
