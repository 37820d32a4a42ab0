import { Injectable } from '@nestjs/common';
import { findForbidden } from '../../../../shared/diet/findForbidden';
import { scaleRecipe } from '../../../../shared/recipes/scaleRecipe';
import type {
  DishRequest,
  FridgeRequest,
  Idea,
  SuggestRequest,
} from '../../../../shared/schemas/ai';
import type { Draft } from '../../../../shared/schemas/recipe';
import { ApiError } from '../../common/api-error';
import { type ModelCall, ModelService } from '../model/model.service';
import { takeWithin } from '../model/tokens';
import { dishQuestion } from './dish.question';
import { fridgeQuestion } from './fridge.question';
import { suggestQuestion, type Tastes, usableIdeas } from './suggest.question';
import { TastesService } from './tastes.service';

const NO_TASTES: Tastes = { favorites: [], categories: [], otherRecipes: [] };

/** Has the model think of dishes and write recipes that suit the cook's diet. */
@Injectable()
export class Inventor {
  constructor(
    private readonly model: ModelService,
    private readonly tastes: TastesService,
  ) {}

  async fromFridge(request: FridgeRequest, call: ModelCall): Promise<Draft> {
    const diet = await this.tastes.dietOf(call.userId);
    // A small model that is shown a food will use it, whatever else it is told.
    const ingredients = request.ingredients.filter(
      food => !findForbidden([food], { ...diet, note: request.note }),
    );
    if (ingredients.length === 0) {
      const message = 'Your diet rules out all of these. Add something else.';
      throw new ApiError(422, 'nothing_to_cook', message);
    }
    const question = fridgeQuestion({ ...request, ingredients }, diet);
    const recipe = await this.model.ask(question, call);
    // The model may have written for other servings than it was asked to.
    return scaleRecipe(recipe, request.servings);
  }

  async recipeFor(request: DishRequest, call: ModelCall): Promise<Draft> {
    const diet = await this.tastes.dietOf(call.userId);
    const recipe = await this.model.ask(dishQuestion(request, diet), call);
    return scaleRecipe({ ...recipe, title: request.title }, request.servings);
  }

  async suggest(
    { seenTitles }: SuggestRequest,
    call: ModelCall,
  ): Promise<Idea[]> {
    const diet = await this.tastes.dietOf(call.userId);
    const bare = { tastes: NO_TASTES, diet, seenTitles };
    const room = this.model.roomLeft(suggestQuestion(bare));
    const tastes = fitTastes(await this.tastes.tastesOf(call.userId), room);
    const basis = { ...bare, tastes };
    return usableIdeas(
      await this.model.ask(suggestQuestion(basis), call),
      basis,
    );
  }
}

const fitTastes = (tastes: Tastes, tokens: number): Tastes => ({
  favorites: takeWithin(tastes.favorites, tokens / 2),
  categories: takeWithin(tastes.categories, tokens / 4),
  otherRecipes: takeWithin(tastes.otherRecipes, tokens / 4),
});
