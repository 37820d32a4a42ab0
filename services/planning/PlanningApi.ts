import { emptySlots } from '../../shared/menus/meals';
import type { Slot } from '../../shared/menus/slots';
import type { AiProgress, DishRequest } from '../../shared/schemas/ai';
import type { Menu, MenuItem } from '../../shared/schemas/menu';
import type {
  Plan,
  PlanRequest,
  Price,
  PriceRequest,
  ReplaceRequest,
  Wishes,
} from '../../shared/schemas/planning';
import type { Draft } from '../../shared/schemas/recipe';
import type { RunOptions } from '../ai/AiJobs';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';

const wishesOf = (menu: Menu): Wishes => ({
  people: menu.people,
  budget: menu.budgetAmount,
  currency: menu.currency,
  preferMine: menu.preferMine,
  note: menu.note,
});

/** The server's planning calls, for one job. */
export class PlanningApi {
  constructor(
    private readonly api: ApiClient,
    private readonly call: RunOptions,
  ) {}

  /** Meals for the slots that are empty. */
  async plan(menu: Menu): Promise<MenuItem[]> {
    if (menu.items.length > 0) return this.replace(menu, emptySlots(menu));
    const plan = await this.post<Plan, PlanRequest>(paths.aiMenu, {
      ...wishesOf(menu),
      days: menu.days,
      meals: menu.mealTypes,
    });
    return plan.items;
  }

  async replace(
    menu: Menu,
    slots: Slot[],
    { cheaper = false, declined = [] as string[] } = {},
  ): Promise<MenuItem[]> {
    const plan = await this.post<Plan, ReplaceRequest>(paths.aiMenuReplace, {
      ...wishesOf(menu),
      items: menu.items.map(({ recipe, ...item }) => item),
      slots: slots.map(({ day, meal }) => ({ day, meal })),
      cheaper,
      declined,
    });
    return plan.items;
  }

  recipe(menu: Menu, { title, estCost }: MenuItem) {
    return this.post<Draft, DishRequest>(paths.aiRecipe, {
      title,
      servings: menu.people,
      note: menu.note,
      budget: estCost,
      currency: menu.currency,
    });
  }

  price({ people, currency }: Menu, recipe: Draft) {
    return this.post<Price, PriceRequest>(paths.aiMenuPrice, {
      recipe,
      people,
      currency,
    });
  }

  private post<Result, Request extends object>(path: string, body: Request) {
    return this.api.stream<Result, AiProgress>(path, body, this.call);
  }
}
