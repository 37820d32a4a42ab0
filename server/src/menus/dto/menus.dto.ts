import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  menuSaveSchema,
  menuSchema,
  shoppingChangeSchema,
  shoppingItemSchema,
  stampSchema,
} from '../../../../shared/schemas/menu';
import { AISLES } from '../../../../shared/shopping/aisles';
import { pageSchema } from '../../common/paging';

const listedItemSchema = shoppingItemSchema.extend({
  amount: z.string(),
  aisle: z.enum(AISLES),
  meals: z.array(z.string()),
});

export class MenuSaveDto extends createZodDto(menuSaveSchema) {}
export class MenuDeletionDto extends createZodDto(
  z.object({ stamp: z.coerce.number().pipe(stampSchema).optional() }),
) {}
export class MenuDto extends createZodDto(
  menuSchema.extend({ shoppingItems: z.array(listedItemSchema) }),
) {}
export class MenuPageDto extends createZodDto(pageSchema(menuSchema)) {}

export class ShoppingChangeDto extends createZodDto(shoppingChangeSchema) {}
export class ShoppingItemDto extends createZodDto(shoppingItemSchema) {}
export class ShoppingListDto extends createZodDto(
  pageSchema(listedItemSchema),
) {}
