import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { RecipesModule } from '../recipes/recipes.module';
import { SyncLogModule } from '../sync/sync-log.module';
import { MenuItemEntity } from './entities/menu-item.entity';
import { MenuEntity } from './entities/menu.entity';
import { ShoppingItemEntity } from './entities/shopping-item.entity';
import { MenuStore } from './menu-store.service';
import { MenusController } from './menus.controller';
import { MenusService } from './menus.service';
import { ShoppingController } from './shopping.controller';
import { ShoppingService } from './shopping.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([MenuEntity, MenuItemEntity, ShoppingItemEntity]),
    RecipesModule,
    SyncLogModule,
  ],
  controllers: [MenusController, ShoppingController],
  providers: [MenuStore, MenusService, ShoppingService],
  exports: [MenusService],
})
export class MenusModule {}
