import { Controller, Get, Param, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { RecipePageDto, RecipeQueryDto } from '../recipes/dto/recipes.dto';
import { CookProfileDto, UsernameDto } from './dto/friends.dto';
import { ProfilesService } from './profiles.service';

@Controller('profiles/:username')
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get()
  @ZodResponse({ status: 200, type: CookProfileDto })
  get(@CurrentUserId() userId: string, @Param() { username }: UsernameDto) {
    return this.profiles.get(userId, username);
  }

  @Get('recipes')
  @ZodResponse({ status: 200, type: RecipePageDto })
  collection(
    @CurrentUserId() userId: string,
    @Param() { username }: UsernameDto,
    @Query() query: RecipeQueryDto,
  ) {
    return this.profiles.collection(userId, username, query);
  }
}
