import { displayRecipe } from '../../../shared/recipes/displayRecipe';
import { draftOf } from '../../../shared/recipes/draftOf';
import type { Draft, Recipe } from '../../../shared/schemas/recipe';
import { type ExactRecipe, EXPORT_VERSION } from './export-format';

const duration = (minutes: number | null) =>
  minutes === null ? undefined : `PT${minutes}M`;

/** A schema.org Recipe that any app can read, with an exact copy inside for Ladlebook. */
export function recipeJsonLd(recipe: Recipe, categories: string[]) {
  const exact: ExactRecipe = {
    version: EXPORT_VERSION,
    draft: draftOf(recipe),
    categories,
    favorite: recipe.favorite,
    stars: recipe.rating.mine,
    createdAt: recipe.createdAt,
    updatedAt: recipe.updatedAt,
    lostVersions: recipe.lostVersions,
  };
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    identifier: recipe.id,
    ...contentOf(recipe),
    recipeCategory: categories,
    aggregateRating: exact.stars
      ? { '@type': 'AggregateRating', ratingValue: exact.stars, ratingCount: 1 }
      : undefined,
    dateCreated: recipe.createdAt,
    dateModified: recipe.updatedAt,
    ladlebook: { ...exact, visibility: recipe.visibility },
  };
}

function contentOf(draft: Draft) {
  const { ingredients, steps } = displayRecipe(draft, {});
  const servings = `${draft.servings} servings`;
  return {
    name: draft.title,
    description: draft.tips ?? undefined,
    image: draft.photoUrl ?? undefined,
    url: draft.sourceUrl ?? undefined,
    recipeYield: draft.yieldText ? [servings, draft.yieldText] : servings,
    prepTime: duration(draft.prepMin),
    cookTime: duration(draft.cookMin),
    recipeIngredient: ingredients.flatMap(({ items }) =>
      items.map(({ text }) => text),
    ),
    recipeInstructions: steps.flatMap(({ title, items }): object[] => {
      const itemListElement = items.map(({ text }) => ({
        '@type': 'HowToStep',
        text,
      }));
      return title
        ? [{ '@type': 'HowToSection', name: title, itemListElement }]
        : itemListElement;
    }),
  };
}
