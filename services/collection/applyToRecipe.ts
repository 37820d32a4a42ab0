import type {
  Recipe,
  RecipeSummary,
  RecipeWrite,
} from '../../shared/schemas/recipe';
import type { WriteToRecipe } from '../queue/writes';

type Rating = RecipeSummary['rating'];

function rated({ mine, average, count }: Rating, stars: number | null): Rating {
  const total = Math.round((average ?? 0) * count) - (mine ?? 0) + (stars ?? 0);
  const raters = count - Number(mine !== null) + Number(stars !== null);
  return {
    mine: stars,
    average: raters > 0 ? Math.round((total * 10) / raters) / 10 : null,
    count: raters,
  };
}

function saved(
  recipe: Recipe | null,
  identity: Pick<Recipe, 'id' | 'ownerId'>,
  { baseRevision, baseWriteId, writeId, ...content }: RecipeWrite,
): Recipe {
  return {
    ...identity,
    status: 'saved',
    copiedFromId: null,
    revision: 0,
    favorite: false,
    rating: { mine: null, average: null, count: 0 },
    lostVersions: [],
    ...recipe,
    ...content,
    visibility: content.visibility ?? recipe?.visibility ?? 'private',
    categoryIds: content.categoryIds ?? recipe?.categoryIds ?? [],
    createdAt: recipe?.createdAt ?? content.createdAt ?? content.updatedAt,
    lastWriteId: writeId,
  };
}

/** What the cook should see of a recipe until the server has had its say. Null is no recipe. */
export function applyToRecipe(
  recipe: Recipe | null,
  write: WriteToRecipe,
  ownerId: string,
): Recipe | null {
  if (write.kind === 'saveRecipe') {
    return saved(recipe, { id: write.recipeId, ownerId }, write.save);
  }
  if (!recipe) return null;
  switch (write.kind) {
    case 'deleteRecipe':
      return null;
    case 'setVisibility':
      return { ...recipe, visibility: write.change.visibility };
    case 'setFavorite':
      return { ...recipe, favorite: write.favorite };
    case 'setRating':
      return { ...recipe, rating: rated(recipe.rating, write.stars) };
    case 'dismissLostVersion':
      return {
        ...recipe,
        lostVersions: recipe.lostVersions.filter(
          version => version.id !== write.versionId,
        ),
      };
  }
}
