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
import {
  type Caller,
  CurrentCaller,
  CurrentUserId,
} from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
import {
  RecipeDeletionDto,
  RecipeDto,
  RecipePageDto,
  RecipeQueryDto,
  RecipeWriteDto,
  VisibilityWriteDto,
} from './dto/recipes.dto';
import { JsonTextResponse } from './reading/json-text';
import { RecipeList } from './reading/recipe-list.service';
import { RecipeReader } from './reading/recipe-reader.service';
import { DeleteRecipeService } from './writing/delete-recipe.service';
import { LostVersionsService } from './writing/lost-versions.service';
import { SaveRecipeService } from './writing/save-recipe.service';
import { VisibilityService } from './writing/visibility.service';

@Controller('recipes')
export class RecipesController {
  constructor(
    private readonly recipes: RecipeList,
    private readonly reader: RecipeReader,
    private readonly saving: SaveRecipeService,
    private readonly deleting: DeleteRecipeService,
    private readonly visibility: VisibilityService,
    private readonly lostVersions: LostVersionsService,
  ) {}

  @Get()
  @JsonTextResponse(RecipePageDto)
  list(@CurrentUserId() userId: string, @Query() query: RecipeQueryDto) {
    return this.recipes.page(userId, query);
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: RecipeDto })
  get(@CurrentUserId() userId: string, @IdParam() id: string) {
    return this.reader.get(userId, id);
  }

  @Put(':id')
  @ZodResponse({ status: 200, type: RecipeDto })
  save(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() write: RecipeWriteDto,
  ) {
    return this.saving.save(caller, id, write);
  }

  @Delete(':id')
  @OwnTransactions()
  @HttpCode(204)
  delete(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Query() deletion: RecipeDeletionDto,
  ) {
    return this.deleting.delete(userId, id, deletion);
  }

  @Put(':id/visibility')
  @ZodResponse({ status: 200, type: RecipeDto })
  setVisibility(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() write: VisibilityWriteDto,
  ) {
    return this.visibility.set(userId, id, write);
  }

  @Delete(':id/lost-versions/:versionId')
  @HttpCode(204)
  dismissLostVersion(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @IdParam('versionId') versionId: string,
  ) {
    return this.lostVersions.dismiss(userId, id, versionId);
  }
}
