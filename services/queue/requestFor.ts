import { paths } from '../api/paths';
import type { ApiRequest } from '../api/send';
import { menuRequest } from '../planning/menuRequest';
import type { Write } from './writes';

const put = (url: string, data?: unknown) => ({ method: 'PUT', url, data });
const remove = (url: string, params?: object) => ({
  method: 'DELETE',
  url,
  params,
});

export function requestFor(write: Write): ApiRequest {
  switch (write.kind) {
    case 'saveRecipe':
      return put(paths.recipe(write.recipeId), write.save);
    case 'deleteRecipe':
      return remove(paths.recipe(write.recipeId), write.deletion);
    case 'setVisibility':
      return put(paths.visibility(write.recipeId), write.change);
    case 'setFavorite': {
      const url = paths.favorite(write.recipeId);
      return write.favorite ? put(url) : remove(url);
    }
    case 'setRating': {
      const { recipeId, stars } = write;
      const url = paths.rating(recipeId);
      return stars === null ? remove(url) : put(url, { stars });
    }
    case 'dismissLostVersion':
      return remove(paths.lostVersion(write.recipeId, write.versionId));
    case 'saveCategory':
      return put(paths.category(write.categoryId), { name: write.name });
    case 'deleteCategory':
      return remove(paths.category(write.categoryId));
    case 'updateProfile':
      return { method: 'PATCH', url: paths.me, data: write.update };
    default:
      return menuRequest(write);
  }
}
