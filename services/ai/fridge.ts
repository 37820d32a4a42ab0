import { type FridgeRequest, SEEN_TITLES_LIMIT } from '../../shared/schemas/ai';
import type { Draft } from '../../shared/schemas/recipe';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import type { Shelves } from '../store/Shelves';
import type { RunOptions } from './AiJobs';

export type Leftovers = Omit<FridgeRequest, 'seenTitles'>;

/** What the cook last had left, and the recipes that came of it, oldest first. */
export interface Fridge {
  leftovers: Leftovers;
  ideas: Draft[];
}

export const FRIDGE = { shelf: 'capture', id: 'fridge' };

export const fridgeRunner =
  (api: ApiClient, shelves: Shelves) =>
  async (leftovers: Leftovers, options: RunOptions) => {
    const shelf = shelves.open<Fridge>(FRIDGE.shelf);
    const earlier = earlierIdeas(await shelf.get(FRIDGE.id), leftovers);
    const seenTitles = earlier.map(idea => idea.title);
    const draft: Draft = await api.stream(
      paths.aiFridge,
      { ...leftovers, seenTitles },
      options,
    );
    const ideas = [...earlier, draft].slice(-SEEN_TITLES_LIMIT);
    await shelf.put(FRIDGE.id, { leftovers, ideas });
    return { draft };
  };

/** Ideas are kept while any of the foods is the same. */
function earlierIdeas(last: Fridge | null, { ingredients }: Leftovers) {
  const sameFridge = last?.leftovers.ingredients.some(food =>
    ingredients.includes(food),
  );
  return last && sameFridge ? last.ideas : [];
}
