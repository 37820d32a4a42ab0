import { useState } from 'react';
import { withPastedRecipe } from '../../services/editor/withPastedRecipe';
import { RecipeTooLongError } from '../../shared/recipes/tidyRecipe';
import type { RecipeForm } from './useRecipeForm';

/** Fills the form from a whole recipe's text. `paste` tells whether it could. */
export function usePasteRecipe(form: RecipeForm) {
  const [error, setError] = useState<string>();

  function paste(text: string, typed = form.getValues()) {
    try {
      form.reset(withPastedRecipe(typed, text), { keepDefaultValues: true });
      setError(undefined);
      return true;
    } catch (failure) {
      if (!(failure instanceof RecipeTooLongError)) throw failure;
      setError(failure.message);
      return false;
    }
  }

  return { paste, error };
}
