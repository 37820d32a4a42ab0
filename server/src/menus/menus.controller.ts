import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Put,
  Query,
  Res,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { ZodResponse } from 'nestjs-zod';
import type { Menu } from '../../../shared/schemas/menu';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PageQueryDto } from '../common/paging';
import {
  MenuDeletionDto,
  MenuDto,
  MenuPageDto,
  MenuSaveDto,
} from './dto/menus.dto';
import { MenusService } from './menus.service';
import { shoppingItemsOf } from './shopping-lines';

const withList = (menu: Menu) => ({
  ...menu,
  shoppingItems: shoppingItemsOf(menu),
});

@Controller('menus')
export class MenusController {
  constructor(private readonly menus: MenusService) {}

  @Get()
  @ZodResponse({ status: 200, type: MenuPageDto })
  list(@CurrentUserId() userId: string, @Query() query: PageQueryDto) {
    return this.menus.page(userId, query);
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: MenuDto })
  async get(@CurrentUserId() userId: string, @IdParam() id: string) {
    return withList(await this.menus.get(userId, id));
  }

  @Put(':id')
  @ApiOkResponse({ type: MenuDto.Output })
  @ApiNoContentResponse({ description: 'With `Prefer: return=minimal`' })
  async save(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() save: MenuSaveDto,
    @Res({ passthrough: true }) response: Response,
  ) {
    const menu = await this.menus.save(userId, id, save);
    if (response.req.get('Prefer') !== 'return=minimal') return withList(menu);
    response.status(204);
    return undefined;
  }

  @Delete(':id')
  @HttpCode(204)
  delete(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Query() { stamp }: MenuDeletionDto,
  ) {
    return this.menus.delete(userId, id, stamp);
  }
}
