import { hash } from 'node:crypto';
import { formatIngredient } from '../../../shared/ingredients/formatIngredient';
import type { Draft } from '../../../shared/schemas/recipe';

/** Equal for recipes whose title, ingredients and steps read the same, however they are divided. */
export function fingerprint({ title, ingredients, steps }: Draft): string {
  const parts = [
    [title],
    ingredients.map(row => formatIngredient(row)),
    steps.map(step => step.text),
  ];
  const plain = parts.map(lines =>
    lines.join(' ').toLowerCase().replace(/,?\s+/g, ' '),
  );
  return hash('sha256', JSON.stringify(plain), 'base64');
}
