export type CookParams = {
  CookMode: { recipeId: string; servings: number };
};
