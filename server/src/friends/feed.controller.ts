import { Controller, Get, Query } from '@nestjs/common';
import { PageQueryDto } from '../common/paging';
import { RecipePageDto } from '../recipes/dto/recipes.dto';
import { JsonTextResponse } from '../recipes/reading/json-text';
import { FeedService } from './feed.service';

@Controller('feed')
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @JsonTextResponse(RecipePageDto)
  newest(@Query() query: PageQueryDto) {
    return this.feed.newest(query);
  }

  @Get('favorites')
  @JsonTextResponse(RecipePageDto)
  favorites(@Query() query: PageQueryDto) {
    return this.feed.favorites(query);
  }
}
