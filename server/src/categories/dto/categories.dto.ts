import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  categorySchema,
  categoryWriteSchema,
} from '../../../../shared/schemas/category';
import { pageSchema } from '../../common/paging';

export class CategoryWriteDto extends createZodDto(categoryWriteSchema) {}
export class CategoryDto extends createZodDto(categorySchema) {}
export class CategoryPageDto extends createZodDto(
  pageSchema(categorySchema.extend({ count: z.int() })),
) {}
