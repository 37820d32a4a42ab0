import { type RawRecipe, tidyRecipe } from '../../shared/recipes/tidyRecipe';
import type { CapturedDraft } from '../../shared/schemas/recipe';

type Source = Pick<RawRecipe, 'sourceType' | 'sourceUrl' | 'sourceImageUrl'>;

/** A draft that holds only its source, for the cook to fill in. */
export const blankDraft = (source: Source): CapturedDraft => ({
  ...tidyRecipe(source),
  title: '',
  servingsAssumed: false,
});
