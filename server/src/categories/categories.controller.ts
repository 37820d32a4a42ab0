import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Put,
  Query,
} from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PageQueryDto } from '../common/paging';
import { CategoriesService } from './categories.service';
import {
  CategoryDto,
  CategoryPageDto,
  CategoryWriteDto,
} from './dto/categories.dto';

@Controller('categories')
export class CategoriesController {
  constructor(private readonly categories: CategoriesService) {}

  @Get()
  @ZodResponse({ status: 200, type: CategoryPageDto })
  list(@CurrentUserId() userId: string, @Query() query: PageQueryDto) {
    return this.categories.page(userId, query);
  }

  @Put(':id')
  @ZodResponse({ status: 200, type: CategoryDto })
  save(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() { name }: CategoryWriteDto,
  ) {
    return this.categories.save(userId, id, name);
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@CurrentUserId() userId: string, @IdParam() id: string) {
    return this.categories.delete(userId, id);
  }
}
