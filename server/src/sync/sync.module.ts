import { Module } from '@nestjs/common';
import { CategoriesModule } from '../categories/categories.module';
import { MenusModule } from '../menus/menus.module';
import { RecipesModule } from '../recipes/recipes.module';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [RecipesModule, CategoriesModule, MenusModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
