import { formatIngredient } from '../ingredients/formatIngredient';
import type { Idea } from '../schemas/ai';
import type { Draft } from '../schemas/recipe';
import { type Diet, findForbidden } from './findForbidden';

export const ideaSuits = ({ title, mainIngredients }: Idea, diet: Diet) =>
  !findForbidden([title, ...mainIngredients], diet);

export const recipeSuits = ({ ingredients }: Draft, diet: Diet) =>
  !findForbidden(ingredients.map(formatIngredient), diet);
