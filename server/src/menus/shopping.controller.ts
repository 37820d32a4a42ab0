import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Put,
} from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import {
  ShoppingChangeDto,
  ShoppingItemDto,
  ShoppingListDto,
} from './dto/menus.dto';
import { ShoppingService } from './shopping.service';

@Controller('menus/:id/shopping-items')
export class ShoppingController {
  constructor(private readonly shopping: ShoppingService) {}

  @Get()
  @ZodResponse({ status: 200, type: ShoppingListDto })
  list(@CurrentUserId() userId: string, @IdParam() menuId: string) {
    return this.shopping.list(userId, menuId);
  }

  /** Adds a line, or changes one. Unlike PATCH, it puts a removed line back. */
  @Put(':itemId')
  @ZodResponse({ status: 200, type: ShoppingItemDto })
  put(
    @CurrentUserId() userId: string,
    @IdParam() menuId: string,
    @IdParam('itemId') id: string,
    @Body() change: ShoppingChangeDto,
  ) {
    return this.shopping.change(userId, menuId, id, {
      removed: false,
      ...change,
    });
  }

  @Patch(':itemId')
  @ZodResponse({ status: 200, type: ShoppingItemDto })
  patch(
    @CurrentUserId() userId: string,
    @IdParam() menuId: string,
    @IdParam('itemId') id: string,
    @Body() change: ShoppingChangeDto,
  ) {
    return this.shopping.change(userId, menuId, id, change);
  }

  @Delete(':itemId')
  @HttpCode(204)
  async remove(
    @CurrentUserId() userId: string,
    @IdParam() menuId: string,
    @IdParam('itemId') id: string,
  ) {
    await this.shopping.change(userId, menuId, id, { removed: true });
  }
}
