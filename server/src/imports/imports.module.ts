import { Module } from '@nestjs/common';
import { CategoriesModule } from '../categories/categories.module';
import { MediaModule } from '../media/media.module';
import { MenusModule } from '../menus/menus.module';
import { RecipesModule } from '../recipes/recipes.module';
import { ImportStore } from './import-store.service';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';
import { FileThread } from './thread/file-thread';

@Module({
  imports: [RecipesModule, CategoriesModule, MenusModule, MediaModule],
  controllers: [ImportsController],
  providers: [ImportsService, ImportStore, FileThread],
})
export class ImportsModule {}
