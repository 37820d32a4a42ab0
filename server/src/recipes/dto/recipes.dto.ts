import { createZodDto } from 'nestjs-zod';
import { pageQuerySchema } from '../../../../shared/schemas/common';
import {
  ratingWriteSchema,
  recipeDeletionSchema,
  recipeSchema,
  recipeSummarySchema,
  recipeWriteSchema,
  visibilityWriteSchema,
} from '../../../../shared/schemas/recipe';
import { boundedText } from '../../../../shared/schemas/text';
import { pageSchema } from '../../common/paging';

export class RecipeQueryDto extends createZodDto(
  pageQuerySchema.extend({ q: boundedText('Search', 200).optional() }),
) {}
export class RecipeWriteDto extends createZodDto(
  recipeWriteSchema.extend({
    /** Comes with a Recipe that is sent back whole. It shows what the sender saw, but is no base. */
    revision: recipeWriteSchema.shape.baseRevision,
  }),
) {}
export class RecipeDeletionDto extends createZodDto(recipeDeletionSchema) {}
export class VisibilityWriteDto extends createZodDto(visibilityWriteSchema) {}
export class RatingWriteDto extends createZodDto(ratingWriteSchema) {}

export class RecipeDto extends createZodDto(recipeSchema) {}
export class RecipePageDto extends createZodDto(
  pageSchema(recipeSummarySchema),
) {}
