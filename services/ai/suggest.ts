import type { DishRequest, Idea } from '../../shared/schemas/ai';
import type { Page } from '../../shared/schemas/common';
import type { Draft } from '../../shared/schemas/recipe';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import type { Shelves } from '../store/Shelves';
import type { RunOptions } from './AiJobs';

export const SUGGESTIONS = { shelf: 'capture', id: 'suggestions' };

/** The old suggestions stay until new ones have arrived. */
export const suggestRunner =
  (api: ApiClient, shelves: Shelves) =>
  async (_input: null, options: RunOptions) => {
    const shelf = shelves.open<Idea[]>(SUGGESTIONS.shelf);
    const shown = (await shelf.get(SUGGESTIONS.id)) ?? [];
    const request = { seenTitles: shown.map(idea => idea.title) };
    const { items }: Page<Idea> = await api.stream(
      paths.aiSuggest,
      request,
      options,
    );
    await shelf.put(SUGGESTIONS.id, items);
    return items;
  };

export const suggestedRecipeRunner =
  (api: ApiClient) =>
  (
    dish: Pick<DishRequest, 'title' | 'servings'>,
    options: RunOptions,
  ): Promise<Draft> =>
    api.stream(paths.aiRecipe, dish, options);
