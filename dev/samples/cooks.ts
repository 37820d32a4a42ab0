import { mayasRecipes } from './mayasRecipes';
import type { SampleRecipe } from './SampleRecipe';
import { noorsRecipes, theosRecipes } from './otherRecipes';

export const SAMPLE_PASSWORD = 'ladle-and-spoon';

export interface SampleCook {
  email: string;
  displayName: string;
  recipes: SampleRecipe[];
}

export const sampleCooks = {
  maya: {
    email: 'maya@example.com',
    displayName: 'Maya Lindqvist',
    recipes: mayasRecipes,
  },
  theo: {
    email: 'theo@example.com',
    displayName: 'Theo Brandt',
    recipes: theosRecipes,
  },
  noor: {
    email: 'noor@example.com',
    displayName: 'Noor Haddad',
    recipes: noorsRecipes,
  },
} satisfies Record<string, SampleCook>;
