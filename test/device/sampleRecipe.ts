import { randomUUID } from 'node:crypto';
import { recipeSchema } from '../../shared/schemas/recipe';

/** A recipe as the server would send it. */
export const sampleRecipe = (
  title: string,
  foods: string[] = [],
  fields = {},
) =>
  recipeSchema.parse({
    id: randomUUID(),
    ownerId: randomUUID(),
    title,
    servings: 4,
    ingredients: foods.map(name => ({ name })),
    steps: [],
    visibility: 'private',
    status: 'saved',
    categoryIds: [],
    copiedFromId: null,
    createdAt: '2025-01-01T00:00:00.000Z',
    updatedAt: '2025-01-01T00:00:00.000Z',
    revision: 1,
    favorite: false,
    rating: { mine: null, average: null, count: 0 },
    lostVersions: [],
    ...fields,
  });
