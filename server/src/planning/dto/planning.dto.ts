import { createZodDto } from 'nestjs-zod';
import {
  planRequestSchema,
  planSchema,
  priceRequestSchema,
  priceSchema,
  replaceRequestSchema,
} from '../../../../shared/schemas/planning';

export class PlanRequestDto extends createZodDto(planRequestSchema) {}
export class ReplaceRequestDto extends createZodDto(replaceRequestSchema) {}
export class PriceRequestDto extends createZodDto(priceRequestSchema) {}
export class PlanDto extends createZodDto(planSchema) {}
export class PriceDto extends createZodDto(priceSchema) {}
