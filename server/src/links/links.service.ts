import { Injectable } from '@nestjs/common';
import { withoutPassword } from '../../../shared/links/withoutPassword';
import {
  type CapturedDraft,
  RECIPE_LIMITS,
} from '../../../shared/schemas/recipe';
import { type ModelCall, ModelService } from '../ai/model/model.service';
import { PageReader } from '../ai/reading/page-reader.service';
import { ApiError } from '../common/api-error';
import { Fetcher } from '../fetcher/fetcher';
import { PageThread } from './thread/page-thread';
import type { PageOutcome } from './thread/page-worker';

const NOT_TEXT = /^(?:image|audio|video|font)\/|pdf|zip/i;

@Injectable()
export class LinksService {
  constructor(
    private readonly fetcher: Fetcher,
    private readonly thread: PageThread,
    private readonly model: ModelService,
    private readonly pageReader: PageReader,
  ) {}

  /** Null for a page without a recipe. */
  async read(url: string, call: ModelCall): Promise<CapturedDraft | null> {
    const fetched = await this.fetcher.fetch(url, {
      kind: 'page',
      signal: call.signal,
    });
    if (NOT_TEXT.test(fetched.contentType)) return null;

    const reading = await this.thread.read(fetched, call.signal);
    const needsModel =
      !reading.isMarkedUp && reading.text !== '' && this.model.available;
    const draft = needsModel
      ? await this.askModel(reading, call)
      : readByRules(reading);
    return (
      draft && {
        ...draft,
        sourceType: 'link',
        // Where a shortened link led, so that the page is known again by any link to it.
        sourceUrl: withoutPassword(
          fetched.url.length <= RECIPE_LIMITS.sourceUrl ? fetched.url : url,
        ),
        imageUrl: reading.imageUrl,
      }
    );
  }

  private async askModel(reading: PageOutcome, call: ModelCall) {
    try {
      return await this.pageReader.readRecipeFromText(reading.text, call);
    } catch (error) {
      // A model that is down must not do worse than having none.
      const draft = readByRules(reading);
      if (!draft) throw error;
      return draft;
    }
  }
}

function readByRules({ draft, refusal }: PageOutcome) {
  if (refusal) throw new ApiError(422, 'recipe_too_long', refusal);
  return draft;
}
