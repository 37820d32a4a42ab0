import { budgetLeft } from '../../shared/menus/budget';
import {
  dearestMeals,
  mealsToCheapen,
  withCheaperMeals,
} from '../../shared/menus/cheaper';
import {
  costFor,
  mealsFor,
  recipeFor,
  withMealChanged,
  withMeals,
} from '../../shared/menus/meals';
import { itemAt } from '../../shared/menus/slots';
import type { Menu, MenuItem } from '../../shared/schemas/menu';
import { AppError } from '../AppError';
import { isNeeded, mealTask, type MealTask, type Task } from './tasks';
import type { MenuBook } from './MenuBook';
import type { PlanningApi } from './PlanningApi';

export const BUDGET_NOT_MET = 'budget_not_met';

/**
 * Does one task on one menu. A call takes a minute, so each answer is checked
 * against the menu as it is by then, not as it was.
 */
export class TaskRun {
  constructor(
    private readonly menu: Menu,
    private readonly book: MenuBook,
    private readonly server: PlanningApi,
    private readonly follow: (tasks: Task[]) => Promise<void>,
  ) {}

  perform(task: Task, declined: string[]) {
    switch (task.kind) {
      case 'plan':
        return this.plan();
      case 'cheaper':
        return this.cheapen();
      case 'swap':
        return this.swap(task, declined);
      default:
        return this.fillIn(task);
    }
  }

  private async plan() {
    const meals = await this.server.plan(this.menu);
    await this.take(this.menu, meals, (menu, offers) =>
      withMeals(offers, menu.items),
    );
  }

  private async swap(task: MealTask, declined: string[]) {
    const meals = await this.server.replace(this.menu, [task.slot], {
      declined,
    });
    await this.take(this.menu, meals, (menu, offers) =>
      isNeeded(task, menu) ? withMeals(menu.items, offers) : menu.items,
    );
  }

  /** Tries the dearest meals, then the others, before it says that the budget can't be met. */
  private async cheapen() {
    const dearest = mealsToCheapen(this.menu);
    let menu = await this.undercut(this.menu, dearest);
    if (menu && budgetLeft(menu) < 0) {
      const others = dearestMeals(menu).filter(item => !itemAt(dearest, item));
      menu = await this.undercut(menu, others);
    }
    if (menu && budgetLeft(menu) < 0) {
      throw new AppError(
        BUDGET_NOT_MET,
        menu.items.some(({ locked }) => locked)
          ? 'Unlock a meal, remove one or raise the budget.'
          : 'These are the cheapest meals found. Remove one or raise the budget.',
      );
    }
  }

  private async undercut(menu: Menu, dear: MenuItem[]) {
    if (dear.length === 0) return menu;
    const meals = await this.server.replace(menu, dear, { cheaper: true });
    await this.take(menu, meals, (present, offers) =>
      withCheaperMeals(present, offers, dear),
    );
    return (await this.book.one(menu.id))?.menu;
  }

  /** The recipes' jobs are stored first, so that a crash leaves no meal without one. */
  private async take(
    asked: Menu,
    meals: MenuItem[],
    place: (present: Menu, offers: MenuItem[]) => MenuItem[],
  ) {
    const itemsOf = (menu: Menu) =>
      place(menu, mealsFor(menu.people, { ...asked, items: meals }));
    const present = (await this.book.one(asked.id))?.menu;
    if (!present) return;
    const unwritten = itemsOf(present).filter(
      item => !present.items.includes(item) && !item.recipe,
    );
    await this.follow(unwritten.map(item => mealTask('recipe', item)));
    await this.book.change(asked.id, menu => ({ items: itemsOf(menu) }));
  }

  private async fillIn(task: MealTask) {
    const { menu, server } = this;
    const item = itemAt(menu.items, task.slot);
    if (!item) return;
    const found = item.recipe
      ? await server.price(menu, item.recipe)
      : { recipe: await server.recipe(menu, item) };

    await this.book.fillIn(menu.id, present => {
      if (!isNeeded(task, present)) return {};
      const change =
        'recipe' in found
          ? { recipe: recipeFor(present.people, found.recipe) }
          : { estCost: costFor(present.people, found.estCost, menu) };
      return { items: withMealChanged(present.items, task.slot, change) };
    });
  }
}
