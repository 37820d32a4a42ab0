import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  dishRequestSchema,
  fridgeRequestSchema,
  ideaSchema,
  scanRequestSchema,
  suggestRequestSchema,
} from '../../../../shared/schemas/ai';
import { draftSchema } from '../../../../shared/schemas/recipe';

export class ScanRequestDto extends createZodDto(scanRequestSchema) {}
export class FridgeRequestDto extends createZodDto(fridgeRequestSchema) {}
export class SuggestRequestDto extends createZodDto(suggestRequestSchema) {}
export class DishRequestDto extends createZodDto(dishRequestSchema) {}
export class AiDraftDto extends createZodDto(
  draftSchema.extend({ servingsAssumed: z.boolean() }),
) {}
export class IdeasDto extends createZodDto(
  z.object({ items: z.array(ideaSchema), nextCursor: z.string().nullable() }),
) {}
