import { ownMeal, withMealChanged, withMeals } from '../../shared/menus/meals';
import type { MenuChange } from '../../shared/menus/menuWrites';
import { sameSlot, type Slot } from '../../shared/menus/slots';
import type {
  Menu,
  MenuDetails,
  MenuItem,
  ShoppingChange,
  ShoppingEdit,
} from '../../shared/schemas/menu';
import type { Draft } from '../../shared/schemas/recipe';
import { typedLine } from '../../shared/shopping/edits';
import { AppError } from '../AppError';
import type { Recipes } from '../collection/Recipes';
import { newId } from '../newId';
import type { MenuBook } from './MenuBook';
import type { Planner } from './Planner';
import { concerns, mealTask, type MenuJob, type Task } from './tasks';

/** Everything that a cook can do to one menu. Nothing here waits for the network. */
export class MenuEditor {
  constructor(
    private readonly menuId: string,
    private readonly book: MenuBook,
    private readonly planner: Planner,
    private readonly recipes: Recipes,
  ) {}

  save() {
    return this.book.save(this.menuId);
  }

  async remove() {
    await this.book.remove(this.menuId);
    await this.cancel(this.jobs);
  }

  changeDetails(details: Partial<MenuDetails>) {
    return this.change(() => details);
  }

  changeMeal(slot: Slot, change: Partial<MenuItem>) {
    return this.change(({ items }) => ({
      items: withMealChanged(items, slot, change),
    }));
  }

  async pickRecipe(slot: Slot, recipeId: string) {
    const recipe = await this.recipes.one(recipeId);
    if (!recipe) throw new AppError('not_found', 'That recipe was deleted');
    await this.cancel(this.jobs.filter(job => concerns(job, slot)));
    await this.change(({ items, people }) => ({
      items: withMeals(items, [ownMeal(slot, recipe, people)]),
    }));
    await this.ask([mealTask('price', { ...slot, title: recipe.title })]);
  }

  async clearMeal(slot: Slot) {
    await this.cancel(this.jobs.filter(job => concerns(job, slot)));
    await this.change(({ items }) => ({
      items: items.filter(item => !sameSlot(item, slot)),
    }));
  }

  async saveAsRecipe(slot: Slot, draft: Draft) {
    const recipeId = newId();
    await this.recipes.save({ id: recipeId, draft, base: null });
    await this.changeMeal(slot, { recipeId });
  }

  addShoppingLine(typed: string) {
    return this.changeShoppingLine(typedLine(newId(), typed), {});
  }

  changeShoppingLine(line: ShoppingEdit, change: ShoppingChange) {
    return this.book.editShoppingLine(this.menuId, line, change);
  }

  /** Sets the model to work. */
  ask(tasks: Task[]) {
    return this.planner.set(this.menuId, tasks);
  }

  cancel(jobs: MenuJob[]) {
    return this.planner.cancel(jobs);
  }

  private get jobs() {
    return this.planner.jobsOf(this.menuId);
  }

  private async change(change: (menu: Menu) => MenuChange) {
    await this.book.change(this.menuId, change);
    // "The budget can't be met" was said of the menu as it was.
    await this.cancel(
      this.jobs.filter(
        ({ input, state }) => input.kind === 'cheaper' && state === 'failed',
      ),
    );
  }
}
