import type { ApiClient } from '../api/ApiClient';
import type { Recipes } from '../collection/Recipes';
import type { Photos } from '../photos/Photos';
import type { Shelves } from '../store/Shelves';
import type { AiJob } from './AiJobs';
import { fridgeRunner } from './fridge';
import { linkRunner } from './link';
import { scanRunner } from './scan';
import { suggestedRecipeRunner, suggestRunner } from './suggest';
import { takingTurns } from './takingTurns';

interface Parts {
  api: ApiClient;
  photos: Photos;
  recipes: Recipes;
  shelves: Shelves;
}

export function captureRunners({ api, photos, recipes, shelves }: Parts) {
  // A phone opens only about five connections to a server, and sync needs one.
  const inTurn = takingTurns();
  return {
    link: linkRunner(api, recipes),
    fridge: fridgeRunner(api, shelves),
    scan: inTurn(scanRunner(api, photos)),
    suggest: inTurn(suggestRunner(api, shelves)),
    suggestedRecipe: inTurn(suggestedRecipeRunner(api)),
  };
}

type Runners = ReturnType<typeof captureRunners>;

export type CaptureKind = keyof Runners;

export type CaptureJob<Kind extends CaptureKind> = {
  [Each in Kind]: AiJob<
    Each,
    Parameters<Runners[Each]>[0],
    Awaited<ReturnType<Runners[Each]>>
  >;
}[Kind];
