import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module';
import { RecipesModule } from '../recipes/recipes.module';
import { MealChooser } from './meal-chooser.service';
import { OwnRecipes } from './own-recipes.service';
import { PlanningController } from './planning.controller';
import { PlanningService } from './planning.service';

@Module({
  imports: [AiModule, RecipesModule],
  controllers: [PlanningController],
  providers: [PlanningService, MealChooser, OwnRecipes],
})
export class PlanningModule {}
