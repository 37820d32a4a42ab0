import { Injectable } from '@nestjs/common';
import type { CapturedDraft } from '../../../../shared/schemas/recipe';
import { modelError } from '../model/model-error';
import { type ModelCall, ModelService } from '../model/model.service';
import { PageWindow } from './page-window';
import { pageQuestion } from './page.question';

// More would hold no more of the recipe, and a CPU reads slowly.
const MOST_PAGE_TOKENS = 6000;
const MOST_WINDOWS = 2;

@Injectable()
export class PageReader {
  constructor(private readonly model: ModelService) {}

  /** Takes a page's text, title first and one block a line. Null if it has no recipe. */
  async readRecipeFromText(
    text: string,
    call: ModelCall,
  ): Promise<CapturedDraft | null> {
    const room = this.model.roomLeft(pageQuestion([]));
    let window = PageWindow.onRecipe(text, Math.min(room, MOST_PAGE_TOKENS));

    for (let tries = 0; tries < MOST_WINDOWS; tries += 1) {
      const draft = await this.model.ask(pageQuestion(window.lines), call);
      if (!draft) return null;
      const further = window.towardsRestOf(draft);
      if (!further) {
        return draft.ingredients.length && draft.steps.length ? draft : null;
      }
      window = further;
    }
    // Most of a recipe would pass for all of it.
    throw modelError('too_long_for_model');
  }
}
