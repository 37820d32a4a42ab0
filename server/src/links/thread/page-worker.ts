import { parentPort } from 'node:worker_threads';
import { RecipeTooLongError } from '../../../../shared/recipes/RecipeTooLongError';
import type { CapturedDraft } from '../../../../shared/schemas/recipe';
import type { Fetched } from '../../fetcher/fetcher';
import { openPage } from '../page/page';
import { draftWithoutModel, type Reading, readPage } from '../page/read-page';

export interface PageOutcome extends Reading {
  /** What the rules make of the page. */
  draft: CapturedDraft | null;
  /** Why the recipe that they found can't be a draft. */
  refusal?: string;
}

function outcomeOf(fetched: Fetched): PageOutcome {
  const reading = readPage(openPage(fetched));
  try {
    return { ...reading, draft: draftWithoutModel(reading) };
  } catch (error) {
    if (!(error instanceof RecipeTooLongError)) throw error;
    return { ...reading, draft: null, refusal: error.message };
  }
}

parentPort?.on('message', (fetched: Fetched) => {
  // A Buffer arrives as a plain Uint8Array.
  const bytes = Buffer.from(fetched.bytes);
  parentPort?.postMessage(outcomeOf({ ...fetched, bytes }));
});
