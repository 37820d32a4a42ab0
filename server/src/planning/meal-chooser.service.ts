import { Injectable } from '@nestjs/common';
import { ownMeal } from '../../../shared/menus/meals';
import type { Slot } from '../../../shared/menus/slots';
import { roundMoney } from '../../../shared/money/money';
import { type MenuItem, menuItemSchema } from '../../../shared/schemas/menu';
import type { Wishes } from '../../../shared/schemas/planning';
import { TastesService } from '../ai/inventing/tastes.service';
import { type ModelCall, ModelService } from '../ai/model/model.service';
import { takeWithin } from '../ai/model/tokens';
import { type MealsBrief, mealsQuestion, ownRecipeOf } from './meals.question';
import { type Candidate, OwnRecipes } from './own-recipes.service';

interface Order extends Wishes {
  slots: (Slot & { costsLessThan?: number })[];
  notThese: string[];
}

/** Enough of an own recipe's ingredients to judge what it is and what it costs. */
const FOODS_SHOWN = 4;

/** Has the model fill slots, with new dishes or the cook's own. */
@Injectable()
export class MealChooser {
  constructor(
    private readonly model: ModelService,
    private readonly tastes: TastesService,
    private readonly ownRecipes: OwnRecipes,
  ) {}

  async choose(order: Order, call: ModelCall): Promise<MenuItem[]> {
    const { people, currency, budget, note, slots, notThese } = order;
    const diet = { ...(await this.tastes.dietOf(call.userId)), note };
    const candidates = order.preferMine
      ? await this.ownRecipes.candidates(call.userId, diet, notThese)
      : [];
    const wanted = slots.map(({ day, ...meal }) => meal);
    const brief = this.offering(candidates, {
      people,
      currency,
      budget,
      ...diet,
      wanted,
      notThese,
    });

    const { meals } = await this.model.ask(mealsQuestion(brief), call);

    const ids = meals.map(meal => {
      const offered = ownRecipeOf(meal, brief);
      return offered && candidates[offered.own - 1]?.id;
    });
    const recipes = await this.ownRecipes.read(
      call.userId,
      ids.filter(id => id !== undefined),
    );
    return meals.map(({ title, cost }, index) => {
      const slot = slots[index]!;
      const recipe = recipes.find(({ id }) => id === ids[index]);
      const item = recipe
        ? ownMeal(slot, recipe, people)
        : menuItemSchema.parse({ ...slot, title });
      return { ...item, estCost: roundMoney(cost, currency) };
    });
  }

  /** The brief with as many candidates as the model's context has room for. */
  private offering(
    candidates: Candidate[],
    brief: Omit<MealsBrief, 'ownRecipes'>,
  ): MealsBrief {
    const offers = candidates.map(({ title, foods }, index) => ({
      own: index + 1,
      title,
      with: foods.slice(0, FOODS_SHOWN).join(', '),
    }));
    const room = this.model.roomLeft(
      mealsQuestion({ ...brief, ownRecipes: offers.slice(0, 1) }),
    );
    return { ...brief, ownRecipes: takeWithin(offers, room) };
  }
}
