import { Body, Controller, Delete, Put } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
import { RatingWriteDto, RecipeDto } from './dto/recipes.dto';
import { ReactionsService } from './writing/reactions.service';

@Controller('recipes/:id')
export class ReactionsController {
  constructor(private readonly reactions: ReactionsService) {}

  @Put('favorite')
  @ZodResponse({ status: 200, type: RecipeDto })
  addFavorite(@CurrentUserId() userId: string, @IdParam() id: string) {
    return this.reactions.setFavorite(userId, id, true);
  }

  @Delete('favorite')
  @ZodResponse({ status: 200, type: RecipeDto })
  removeFavorite(@CurrentUserId() userId: string, @IdParam() id: string) {
    return this.reactions.setFavorite(userId, id, false);
  }

  @Put('rating')
  @OwnTransactions()
  @ZodResponse({ status: 200, type: RecipeDto })
  rate(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() { stars }: RatingWriteDto,
  ) {
    return this.reactions.setRating(userId, id, stars);
  }

  @Delete('rating')
  @OwnTransactions()
  @ZodResponse({ status: 200, type: RecipeDto })
  clearRating(@CurrentUserId() userId: string, @IdParam() id: string) {
    return this.reactions.setRating(userId, id, null);
  }
}
