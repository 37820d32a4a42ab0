import { randomUUID } from 'node:crypto';
import { Body, Controller, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
import { RecipeDto } from '../recipes/dto/recipes.dto';
import { CopiesService } from './copies.service';
import { RecipeCopyDto } from './dto/friends.dto';

@Controller('recipes/:id/copy')
export class CopiesController {
  constructor(private readonly copies: CopiesService) {}

  @Post()
  @OwnTransactions()
  @RateLimit({ limit: 1000, minutes: 60 })
  @ZodResponse({ status: 201, type: RecipeDto })
  copy(
    @CurrentUserId() userId: string,
    @IdParam() originId: string,
    @Body() { id = randomUUID() }: RecipeCopyDto,
  ) {
    return this.copies.copy(userId, originId, id);
  }
}
