import { createZodDto } from 'nestjs-zod';
import {
  cookProfileSchema,
  friendRequestSchema,
  friendshipAnswerSchema,
  friendshipSchema,
  recipeCopySchema,
} from '../../../../shared/schemas/friends';
import { pageSchema } from '../../common/paging';

export class UsernameDto extends createZodDto(friendRequestSchema) {}
export class FriendshipAnswerDto extends createZodDto(friendshipAnswerSchema) {}
export class RecipeCopyDto extends createZodDto(recipeCopySchema.default({})) {}

export class FriendshipDto extends createZodDto(friendshipSchema) {}
export class FriendshipPageDto extends createZodDto(
  pageSchema(friendshipSchema),
) {}
export class CookProfileDto extends createZodDto(cookProfileSchema) {}
