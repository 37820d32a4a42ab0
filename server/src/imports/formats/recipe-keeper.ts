import type { HtmlFormat } from './html-export';
import { tidyImport } from './tidy-import';
import { nutritionNote, photoAt } from './values';

export const recipeKeeper: HtmlFormat = {
  opening: /<div class\s*=\s*["']recipe-details["']\s*>/,

  read(recipe) {
    const field = (name: string) => recipe.value(`[itemprop=${name}]`);
    return tidyImport({
      title: field('name'),
      ingredients: recipe.lines('[itemprop=recipeIngredients]'),
      steps: recipe.lines('[itemprop=recipeDirections]'),
      servings: field('recipeYield'),
      prepTime: field('prepTime'),
      cookTime: field('cookTime'),
      tips: [
        field('recipeNotes'),
        nutritionNote(recipe.valuesNamed('recipeNut')),
      ],
      sourceUrl:
        recipe.attributes('[itemprop=recipeSource] a', 'href')[0] ??
        field('recipeSource'),
      categories: recipe.values(
        '[itemprop=recipeCourse], [itemprop=recipeCategory], [itemprop=recipeCollection]',
      ),
      favorite: /true/i.test(field('recipeIsFavourite')),
      rating: field('recipeRating'),
      photos: recipe.attributes('img', 'src').map(photoAt),
    });
  },
};
