import type { MenuWrite } from '../../shared/menus/menuWrites';
import type { ProfileUpdate } from '../../shared/schemas/profile';
import type {
  RecipeDeletion,
  RecipeWrite,
  VisibilityWrite,
} from '../../shared/schemas/recipe';
import type { Topic } from '../store/topics';

export type WriteToRecipe = { recipeId: string } & (
  | { kind: 'saveRecipe'; save: RecipeWrite }
  | { kind: 'deleteRecipe'; deletion: RecipeDeletion }
  | { kind: 'setVisibility'; change: VisibilityWrite }
  | { kind: 'setFavorite'; favorite: boolean }
  | { kind: 'setRating'; stars: number | null }
  | { kind: 'dismissLostVersion'; versionId: string }
);

type WriteToCategory = { categoryId: string } & (
  { kind: 'saveCategory'; name: string } | { kind: 'deleteCategory' }
);

/** A change that the cook made. Sending one twice does no more than sending it once. */
export type Write =
  | WriteToRecipe
  | WriteToCategory
  | MenuWrite
  | { kind: 'updateProfile'; update: ProfileUpdate };

/** The id of the row that a write changes. */
export function subjectOf(write: Write) {
  if ('recipeId' in write) return write.recipeId;
  if ('categoryId' in write) return write.categoryId;
  return 'menuId' in write ? write.menuId : 'profile';
}

export function topicOf(write: Write): Topic {
  if (write.kind === 'updateProfile') return 'profile';
  return 'menuId' in write ? 'menus' : 'recipes';
}

export const isSave = ({ kind }: Write) =>
  kind === 'saveRecipe' || kind === 'saveCategory' || kind === 'saveMenu';

export const isHiding = (write: Write) =>
  write.kind === 'setVisibility' && write.change.visibility === 'private';

const isDeletion = ({ kind }: Write) =>
  kind === 'deleteRecipe' || kind === 'deleteCategory' || kind === 'deleteMenu';

/** Which part of its subject a write sets. */
function partOf(write: Write) {
  switch (write.kind) {
    case 'editShoppingItem':
      return write.edit.id;
    case 'dismissLostVersion':
      return write.versionId;
    case 'updateProfile':
      return Object.keys(write.update).sort().join();
    default:
      return write.kind;
  }
}

/** Whether nothing of `earlier` is left to see once `later` is made. */
export const supersedes = (later: Write, earlier: Write) =>
  subjectOf(later) === subjectOf(earlier) &&
  (isDeletion(later) || partOf(later) === partOf(earlier));
