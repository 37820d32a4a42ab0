import type { HtmlFormat } from './html-export';
import { tidyImport } from './tidy-import';
import { photoAt } from './values';

export const copyMeThat: HtmlFormat = {
  opening: /<div class\s*=\s*["']recipe["']\s*>/,

  read: recipe =>
    tidyImport({
      title: recipe.value('#name'),
      ingredients: recipe.lines(
        '.recipeIngredient, .recipeIngredient_subheader, .recipeIngredient_note',
      ),
      steps: recipe.lines(
        '.instruction, .instruction_subheader, .instruction_next',
      ),
      servings: recipe.value('#recipeYield'),
      tips: recipe.values('#description, .recipeNote'),
      sourceUrl: recipe.attributes('#original_link', 'href')[0],
      categories: [
        recipe.values('.recipeCategory'),
        recipe.value('#made_this') && 'I made this',
      ],
      favorite: recipe.values('#starred').length > 0,
      rating: recipe.value('#ratingValue'),
      photos: recipe.attributes('img.recipeImage', 'src').map(photoAt),
    }),
};
