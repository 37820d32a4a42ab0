import { Controller, Get, Param, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { RecipePageDto, RecipeQueryDto } from '../recipes/dto/recipes.dto';
import { JsonTextResponse } from '../recipes/reading/json-text';
import { CookProfileDto, UsernameDto } from './dto/friends.dto';
import { ProfilesService } from './profiles.service';

@Controller('profiles/:username')
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  /** The limit keeps guessing from becoming a way to list cooks. */
  @Get()
  @RateLimit({ limit: 300, minutes: 10 })
  @ZodResponse({ status: 200, type: CookProfileDto })
  get(@CurrentUserId() userId: string, @Param() { username }: UsernameDto) {
    return this.profiles.get(userId, username);
  }

  @Get('recipes')
  @JsonTextResponse(RecipePageDto)
  collection(
    @Param() { username }: UsernameDto,
    @Query() query: RecipeQueryDto,
  ) {
    return this.profiles.collection(username, query);
  }
}
