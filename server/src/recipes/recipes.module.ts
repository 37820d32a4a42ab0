import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CategoriesModule } from '../categories/categories.module';
import { MediaModule } from '../media/media.module';
import { SyncLogModule } from '../sync/sync-log.module';
import { FavoriteEntity } from './entities/favorite.entity';
import { LostVersionEntity } from './entities/lost-version.entity';
import { RatingEntity } from './entities/rating.entity';
import { RecipeEntity } from './entities/recipe.entity';
import { ReactionsController } from './reactions.controller';
import { RecipeList } from './reading/recipe-list.service';
import { RecipeReader } from './reading/recipe-reader.service';
import { RecipeSearch } from './reading/recipe-search.service';
import { Vocabulary } from './reading/vocabulary.service';
import { RecipesController } from './recipes.controller';
import { DeleteRecipeService } from './writing/delete-recipe.service';
import { LostVersionsService } from './writing/lost-versions.service';
import { ReactionsService } from './writing/reactions.service';
import { RecipeStore } from './writing/recipe-store.service';
import { SaveRecipeService } from './writing/save-recipe.service';
import { VisibilityService } from './writing/visibility.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      RecipeEntity,
      LostVersionEntity,
      FavoriteEntity,
      RatingEntity,
    ]),
    CategoriesModule,
    MediaModule,
    SyncLogModule,
  ],
  controllers: [RecipesController, ReactionsController],
  providers: [
    RecipeReader,
    RecipeList,
    RecipeSearch,
    Vocabulary,
    RecipeStore,
    SaveRecipeService,
    DeleteRecipeService,
    VisibilityService,
    LostVersionsService,
    ReactionsService,
  ],
  exports: [RecipeReader, RecipeList, RecipeStore],
})
export class RecipesModule {}
