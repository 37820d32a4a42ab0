import type { CapturedDraft } from '../../shared/schemas/recipe';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import { AppError } from '../AppError';
import type { Recipes } from '../collection/Recipes';
import type { RunOptions } from './AiJobs';

interface Link {
  url: string;
  /** Imports the page even if the collection has it. */
  again?: boolean;
}

/** The page's recipe, or else the id of the saved recipe that came from it. */
interface LinkResult {
  draft?: CapturedDraft;
  duplicateOf?: string;
}

export const linkRunner =
  (api: ApiClient, recipes: Recipes) =>
  async ({ url, again }: Link, options: RunOptions): Promise<LinkResult> => {
    const findDuplicate = async (link: string | null) => {
      const saved = link && !again && (await recipes.withSourceLink(link));
      return saved ? { duplicateOf: saved.id } : null;
    };
    const duplicate = await findDuplicate(url);
    if (duplicate) return duplicate;

    const draft: CapturedDraft | { none: true } = await api.stream(
      paths.aiLink,
      { url },
      options,
    );
    if ('none' in draft) {
      throw new AppError('no_recipe', 'No recipe found on this page');
    }
    // A shortened link shows where it leads only now.
    return (await findDuplicate(draft.sourceUrl)) ?? { draft };
  };
