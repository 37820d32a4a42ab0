export const PROGRESS_SHELF = 'cooking';

/** Where the cook left a recipe. */
export interface Progress {
  /** Counted from 0. */
  step: number;
  servings: number;
  /** The keys of the ingredients that are ticked off. */
  ticked: string[];
}

export const freshProgress = (servings: number): Progress => ({
  step: 0,
  servings,
  ticked: [],
});

export const hasBegun = ({ step, ticked }: Progress) =>
  step > 0 || ticked.length > 0;

/**
 * Recipe detail opens at the recipe's own servings, so those don't replace the
 * ones in the pot. Any others are the cook's choice, and do.
 */
export function resumeProgress(
  saved: Progress | null,
  recipe: { servings: number },
  servings: number,
): Progress {
  if (!saved || !hasBegun(saved)) return freshProgress(servings);
  return servings === recipe.servings ? saved : { ...saved, servings };
}
