import { randomUUID } from 'node:crypto';
import { saveMenu } from '../../shared/menus/menuWrites';
import type { Recipe } from '../../shared/schemas/recipe';
import { tickItem } from '../device/menuSteps';
import type { TestPhone } from '../device/TestPhone';
import type { History } from './history';
import type { Action } from './scenario';

// So few that the phones keep meeting on the same ones.
const CONTESTED_RECIPES = 3;
const CATEGORY_NAMES = ['Soups', 'soups', 'Cakes'];
const SHOPPING_ITEMS = 3;

interface Turn {
  at: number;
  choice: number;
  phone: TestPhone;
  phones: TestPhone[];
  menuId: string;
  history: History;
}

type Act = (turn: Turn) => Promise<unknown>;

async function edit(
  { at, phone, history }: Turn,
  recipe: Recipe | null,
  fields: Parameters<TestPhone['edit']>[1] = {},
) {
  const recipeId = recipe?.id ?? randomUUID();
  const title = `Edit ${at}`;
  await phone.edit(recipeId, { title, ...fields });
  const madeOn = recipe ? [recipe.title] : [];
  const addsPhoto = 'photoUrl' in fields;
  history.edits.push({ at, recipeId, title, madeOn, addsPhoto });
}

/** With no recipe to act on, the cook adds one. */
const onRecipe =
  (act: (turn: Turn, recipe: Recipe) => Promise<unknown>): Act =>
  async turn => {
    const oldest = (await turn.phone.account.recipes.all()).slice(
      -CONTESTED_RECIPES,
    );
    const chosen = oldest[turn.choice % oldest.length];
    const recipe = chosen && (await turn.phone.recipe(chosen.id));
    return recipe ? act(turn, recipe) : edit(turn, null);
  };

export const ACTIONS: Record<Action, Act> = {
  add: turn =>
    edit(turn, null, { visibility: turn.choice % 2 ? 'public' : 'private' }),

  edit: onRecipe(edit),

  editWithPhoto: onRecipe(async (turn, recipe) =>
    edit(turn, recipe, { photoUrl: await turn.phone.takePhoto() }),
  ),

  delete: onRecipe(async ({ at, phone, history }, { id }) => {
    await phone.account.recipes.remove(id);
    history.deletions.push({ at, recipeId: id });
  }),

  switchVisibility: onRecipe(async ({ phone, history }, { id, visibility }) => {
    const hides = visibility === 'public';
    await phone.account.recipes.setVisibility(id, hides ? 'private' : 'public');
    if (hides) history.hidden.add(id);
    else history.hidden.delete(id);
  }),

  favorite: onRecipe(({ phone }, { id, favorite }) =>
    phone.account.recipes.setFavorite(id, !favorite),
  ),

  rate: onRecipe(({ phone, choice }, { id }) =>
    phone.account.recipes.setRating(id, choice % 5 || null),
  ),

  restoreLostVersion: onRecipe(async ({ at, phone, history }, recipe) => {
    const [version] = recipe.lostVersions;
    if (!version) return;
    // Retitled, it is one edit made on both versions.
    const draft = { ...version.draft, title: `Edit ${at}` };
    try {
      await phone.account.recipes.settleLostVersion(
        recipe,
        { ...version, draft },
        'restore',
      );
    } finally {
      // The app may die between saving the version and dismissing it.
      if ((await phone.recipe(recipe.id))?.title === draft.title) {
        const madeOn = [recipe.title, version.draft.title];
        history.edits.push({
          at,
          recipeId: recipe.id,
          title: draft.title,
          madeOn,
        });
      }
    }
  }),

  file: onRecipe(async (turn, recipe) => {
    const { categories } = turn.phone.account;
    const name = CATEGORY_NAMES[turn.at % CATEGORY_NAMES.length]!;
    const known = (await categories.all()).find(
      category => category.name.toLowerCase() === name.toLowerCase(),
    );
    const { id } = known ?? (await categories.save({ name }));
    await edit(turn, recipe, { categoryIds: [id] });
  }),

  async deleteCategory({ phone }) {
    const [category] = await phone.account.categories.all();
    if (category) await phone.account.categories.remove(category.id);
  },

  async renameMenu({ at, phone, menuId }) {
    const { menus, clock } = phone.account;
    const menu = (await menus.one(menuId))!;
    await menus.write(saveMenu(menu, { title: `Menu ${at}` }, clock.now()));
  },

  async tick({ choice, phone, menuId, history }) {
    const name = `Item ${choice % SHOPPING_ITEMS}`;
    const checked = choice % 4 > 0;
    await tickItem(phone, menuId, choice % SHOPPING_ITEMS, checked);
    history.ticks.set(name, checked);
  },

  sync: ({ phone }) => phone.sync(),

  /** All phones sync at once, and one is edited meanwhile. */
  async syncTogether(turn) {
    const syncs = Promise.all(turn.phones.map(phone => phone.sync()));
    try {
      await ACTIONS.edit(turn);
    } finally {
      await syncs;
    }
  },

  restart: ({ phone }) => phone.restart(),
};
