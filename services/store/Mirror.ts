import type { Category } from '../../shared/schemas/category';
import type { Menu } from '../../shared/schemas/menu';
import type { Profile } from '../../shared/schemas/profile';
import type { SyncPage } from '../../shared/schemas/sync';
import { RecipeMirror } from './RecipeMirror';
import type { Records } from './Records';
import { RecordSet } from './RecordSet';
import type { Announce } from './topics';

const STATE_KEY = 'mirror';

interface MirrorState {
  profile: Profile;
  cursor: string | null;
  /** Whether a pull has ever reached the end. */
  loaded: boolean;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
}

type Rows = Pick<SyncPage, 'recipes' | 'categories' | 'menus' | 'deleted'>;

/** The phone's copy of what the server holds. The cook's changes never go here: they wait in the queue. */
export class Mirror {
  readonly categories: RecordSet<Category>;
  readonly menus: RecordSet<Menu>;

  private constructor(
    private readonly records: Records,
    private readonly announce: Announce,
    readonly recipes: RecipeMirror,
    private current: MirrorState,
  ) {
    this.categories = new RecordSet(records, 'category/');
    this.menus = new RecordSet(records, 'menu/');
  }

  /** `profile` serves until the first pull. */
  static async open(records: Records, announce: Announce, profile: Profile) {
    const [recipes, state] = await Promise.all([
      RecipeMirror.open(records),
      records.read<MirrorState>(STATE_KEY),
    ]);
    const fresh = { profile, cursor: null, loaded: false, clockOffsetMs: 0 };
    return new Mirror(records, announce, recipes, state ?? fresh);
  }

  get state() {
    return this.current;
  }

  async setState(change: Partial<MirrorState>) {
    await this.records.write([[STATE_KEY, { ...this.current, ...change }]]);
    this.current = { ...this.current, ...change };
    this.announce('profile');
  }

  async store({ recipes, categories, menus, deleted }: Rows) {
    const idsOf = (kind: Rows['deleted'][number]['kind']) =>
      deleted.filter(row => row.kind === kind).map(row => row.id);
    const goneRecipes = idsOf('recipe');
    const goneCategories = idsOf('category');
    const goneMenus = idsOf('menu');

    if (categories.length + goneCategories.length > 0) {
      await this.categories.update(categories, goneCategories);
      this.announce('recipes');
    }
    if (recipes.length + goneRecipes.length > 0) {
      await this.recipes.update(recipes, goneRecipes);
      this.announce('recipes');
    }
    if (menus.length + goneMenus.length > 0) {
      await this.menus.update(menus, goneMenus);
      this.announce('menus');
    }
  }
}
