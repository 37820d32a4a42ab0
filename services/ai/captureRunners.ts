import type { DishRequest } from '../../shared/schemas/ai';
import type { Draft } from '../../shared/schemas/recipe';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import type { Recipes } from '../collection/Recipes';
import type { Photos } from '../photos/Photos';
import type { Shelves } from '../store/Shelves';
import type { AiJob, RunOptions } from './AiJobs';
import { fridgeRunner } from './fridge';
import { linkRunner } from './link';
import { scanRunner } from './scan';
import { suggestRunner } from './suggest';

interface Parts {
  api: ApiClient;
  photos: Photos;
  recipes: Recipes;
  shelves: Shelves;
}

export const captureRunners = ({ api, photos, recipes, shelves }: Parts) => ({
  scan: scanRunner(api, photos),
  link: linkRunner(api, recipes),
  fridge: fridgeRunner(api, shelves),
  suggest: suggestRunner(api, shelves),
  suggestedRecipe: (
    dish: Pick<DishRequest, 'title' | 'servings'>,
    options: RunOptions,
  ): Promise<Draft> => api.stream(paths.aiRecipe, dish, options),
});

type Runners = ReturnType<typeof captureRunners>;

export type CaptureKind = keyof Runners;

export type CaptureJob<Kind extends CaptureKind> = {
  [Each in Kind]: AiJob<
    Each,
    Parameters<Runners[Each]>[0],
    Awaited<ReturnType<Runners[Each]>>
  >;
}[Kind];
