import type { UnitSystem } from '../schemas/profile';
import type { Draft } from '../schemas/recipe';
import { joinPresent } from '../text/cleanText';
import { displayRecipe, type Section } from './displayRecipe';
import { formatMinutes } from './durations';

function listAsText(
  heading: string,
  sections: Section<{ text: string }>[],
  marker: (index: number) => string,
) {
  const blocks = sections.map(({ title, items }, at) =>
    joinPresent(
      [
        // Repeating the heading ends the section before it.
        (at === 0 || !title) && heading,
        title && `${title}:`,
        ...items.map(
          ({ index, text }) =>
            `${marker(index)} ${text.replace(/\n/g, '\n   ')}`,
        ),
      ],
      '\n',
    ),
  );
  return blocks.join('\n\n');
}

/** The recipe as a message to send, which `readPastedRecipe` reads back. */
export function recipeAsText(
  recipe: Draft,
  servings = recipe.servings,
  unitSystem?: UnitSystem,
) {
  const { yieldText, ingredients, steps } = displayRecipe(recipe, {
    servings,
    unitSystem,
  });
  const facts = [
    `Servings: ${servings}`,
    yieldText && `Yield: ${yieldText}`,
    recipe.prepMin !== null && `Prep: ${formatMinutes(recipe.prepMin)}`,
    recipe.cookMin !== null && `Cook: ${formatMinutes(recipe.cookMin)}`,
  ];
  return joinPresent(
    [
      recipe.title,
      joinPresent(facts, '\n'),
      listAsText('Ingredients', ingredients, () => '•'),
      listAsText('Steps', steps, index => `${index + 1}.`),
      recipe.tips && `Tips\n${recipe.tips}`,
      recipe.sourceUrl && `Source: ${recipe.sourceUrl}`,
    ],
    '\n\n',
  );
}
