import type { RawRecipe } from '../../shared/recipes/tidyRecipe';
import type { SiteRecipe } from '../site/recipes';

export interface SampleRecipe extends Omit<RawRecipe, 'ingredients' | 'steps'> {
  /** One a line. */
  ingredients?: string;
  steps?: string;
  categories?: string[];
  isPublic?: boolean;
  favorite?: boolean;
  stars?: number;
  /** With these, the recipe gets a drawn photo. */
  colors?: SiteRecipe['colors'];
}
