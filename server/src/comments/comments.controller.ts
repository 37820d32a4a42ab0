import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PageQueryDto } from '../common/paging';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { JsonTextResponse } from '../recipes/reading/json-text';
import { CommentsService } from './comments.service';
import {
  CommentDto,
  CommentPageDto,
  CommentWriteDto,
} from './dto/comments.dto';

@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Get('recipes/:id/comments')
  @JsonTextResponse(CommentPageDto)
  list(@IdParam() recipeId: string, @Query() query: PageQueryDto) {
    return this.comments.page(recipeId, query);
  }

  @Post('recipes/:id/comments')
  @RateLimit({ limit: 300, minutes: 10 })
  @ZodResponse({ status: 201, type: CommentDto })
  add(
    @CurrentUserId() userId: string,
    @IdParam() recipeId: string,
    @Body() write: CommentWriteDto,
  ) {
    return this.comments.add(userId, recipeId, write);
  }

  @Delete('comments/:id')
  @HttpCode(204)
  remove(@IdParam() id: string) {
    return this.comments.remove(id);
  }
}
