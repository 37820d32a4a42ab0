import { Injectable } from '@nestjs/common';
import { RecipeTooLongError } from '../../../shared/recipes/tidyRecipe';
import {
  type CapturedDraft,
  RECIPE_LIMITS,
} from '../../../shared/schemas/recipe';
import { type ModelCall, ModelService } from '../ai/model/model.service';
import { PageReader } from '../ai/reading/page-reader.service';
import { ApiError } from '../common/api-error';
import { Fetcher } from '../fetcher/fetcher';
import { openPage } from './page/page';
import { draftWithoutModel, type Reading, readPage } from './page/read-page';

const NOT_TEXT = /^(?:image|audio|video|font)\/|pdf|zip/i;

@Injectable()
export class LinksService {
  constructor(
    private readonly fetcher: Fetcher,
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

    const reading = readPage(openPage(fetched));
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
        sourceUrl:
          fetched.url.length <= RECIPE_LIMITS.sourceUrl ? fetched.url : url,
        imageUrl: reading.recipe.imageUrl ?? null,
      }
    );
  }

  private async askModel(reading: Reading, call: ModelCall) {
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

function readByRules(reading: Reading) {
  try {
    return draftWithoutModel(reading);
  } catch (error) {
    if (!(error instanceof RecipeTooLongError)) throw error;
    throw new ApiError(422, 'recipe_too_long', error.message);
  }
}
