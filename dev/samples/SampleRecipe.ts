import type { RawRecipe } from '../../shared/recipes/tidyRecipe';
import type { SiteRecipe } from '../site/recipes';

export interface SampleRecipe extends RawRecipe {
  categories?: string[];
  isPublic?: boolean;
  favorite?: boolean;
  stars?: number;
  /** With these, the recipe gets a drawn photo. */
  colors?: SiteRecipe['colors'];
}
