import { createZodDto } from 'nestjs-zod';
import {
  commentSchema,
  commentWriteSchema,
} from '../../../../shared/schemas/comment';
import { pageSchema } from '../../common/paging';

export class CommentWriteDto extends createZodDto(commentWriteSchema) {}

export class CommentDto extends createZodDto(commentSchema) {}
export class CommentPageDto extends createZodDto(pageSchema(commentSchema)) {}
