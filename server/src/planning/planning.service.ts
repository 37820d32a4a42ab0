import { Injectable } from '@nestjs/common';
import { describeIngredient } from '../../../shared/ingredients/formatIngredient';
import { budgetLeft, totalCost } from '../../../shared/menus/budget';
import { undercuts } from '../../../shared/menus/cheaper';
import { withMeals } from '../../../shared/menus/meals';
import { itemAt, slotsOf } from '../../../shared/menus/slots';
import { roundMoney } from '../../../shared/money/money';
import { scaleRecipe } from '../../../shared/recipes/scaleRecipe';
import type { MenuItem } from '../../../shared/schemas/menu';
import type {
  Plan,
  PlanRequest,
  Price,
  PriceRequest,
  ReplaceRequest,
} from '../../../shared/schemas/planning';
import { isSameDish } from '../ai/inventing/same-dish';
import { type ModelCall, ModelService } from '../ai/model/model.service';
import { takeWithin } from '../ai/model/tokens';
import { MealChooser } from './meal-chooser.service';
import { priceQuestion } from './price.question';

/** The model names dishes and estimates costs. Every sum is made here. */
@Injectable()
export class PlanningService {
  constructor(
    private readonly chooser: MealChooser,
    private readonly model: ModelService,
  ) {}

  async plan(
    { days, meals, ...wishes }: PlanRequest,
    call: ModelCall,
  ): Promise<Plan> {
    const slots = slotsOf({ days, mealTypes: meals });
    const items = await this.chooser.choose(
      { ...wishes, slots, notThese: [] },
      call,
    );
    return { items, estimatedTotal: totalCost(items, wishes.currency) };
  }

  /** Answers with the new meals alone, and the total of the menu that has them. */
  async replace(request: ReplaceRequest, call: ModelCall): Promise<Plan> {
    const { items: present, slots, cheaper, declined, ...wishes } = request;
    const { currency } = wishes;
    const left = budgetLeft({
      budgetAmount: wishes.budget,
      currency,
      items: present.filter(item => !itemAt(slots, item)),
    });
    const offers = await this.chooser.choose(
      {
        ...wishes,
        budget: Math.max(left, 0),
        slots: slots.map(slot => {
          const cost = itemAt(present, slot)?.estCost;
          return cheaper && cost ? { ...slot, costsLessThan: cost } : slot;
        }),
        notThese: [
          ...new Set([...present.map(({ title }) => title), ...declined]),
        ],
      },
      call,
    );
    // The same dish with a lower estimate saves nothing.
    const saves = (offer: MenuItem) => {
      const meal = itemAt(present, offer);
      return (
        meal && undercuts(offer, meal) && !isSameDish(offer.title, meal.title)
      );
    };
    const items = cheaper ? offers.filter(saves) : offers;
    return {
      items,
      estimatedTotal: totalCost(withMeals(present, items), currency),
    };
  }

  async price(
    { recipe, people, currency }: PriceRequest,
    call: ModelCall,
  ): Promise<Price> {
    const brief = { dish: recipe.title, people, currency, ingredients: [] };
    const ingredients = takeWithin(
      scaleRecipe(recipe, people)
        .ingredients.map(line => describeIngredient(line))
        .map(({ amount, name }) => `${amount} ${name}`.trim()),
      this.model.roomLeft(priceQuestion(brief)),
    );
    const question = priceQuestion({ ...brief, ingredients });
    const { cost } = await this.model.ask(question, call);
    return { estCost: roundMoney(cost, currency) };
  }
}
