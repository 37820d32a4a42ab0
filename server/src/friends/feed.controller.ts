import { Controller, Get, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { PageQueryDto } from '../common/paging';
import { RecipePageDto } from '../recipes/dto/recipes.dto';
import { FeedService } from './feed.service';

@Controller('feed')
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @ZodResponse({ status: 200, type: RecipePageDto })
  newest(@Query() query: PageQueryDto) {
    return this.feed.newest(query);
  }

  @Get('favorites')
  @ZodResponse({ status: 200, type: RecipePageDto })
  favorites(@Query() query: PageQueryDto) {
    return this.feed.favorites(query);
  }
}
