import { Module } from '@nestjs/common';
import { CategoriesModule } from '../categories/categories.module';
import { MediaModule } from '../media/media.module';
import { MenusModule } from '../menus/menus.module';
import { RecipesModule } from '../recipes/recipes.module';
import { AccountData } from './account-data.service';
import { ExportsController } from './exports.controller';
import { ExportsService } from './exports.service';

@Module({
  imports: [RecipesModule, CategoriesModule, MediaModule, MenusModule],
  controllers: [ExportsController],
  providers: [ExportsService, AccountData],
})
export class ExportsModule {}
