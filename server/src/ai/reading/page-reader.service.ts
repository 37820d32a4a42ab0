import { Injectable } from '@nestjs/common';
import type { CapturedDraft } from '../../../../shared/schemas/recipe';
import { type ModelCall, ModelService } from '../model/model.service';
import { pageQuestion } from './page.question';
import { recipeWindow } from './recipe-window';

// More would hold no more of the recipe, and a CPU reads slowly.
const MOST_PAGE_TOKENS = 6000;

@Injectable()
export class PageReader {
  constructor(private readonly model: ModelService) {}

  /** Takes a page's text, title first and one block a line. Null if it has no recipe. */
  async readRecipeFromText(
    text: string,
    call: ModelCall,
  ): Promise<CapturedDraft | null> {
    const room = this.model.roomLeft(pageQuestion([]));
    const page = recipeWindow(text, Math.min(room, MOST_PAGE_TOKENS));
    const draft = await this.model.ask(pageQuestion(page), call);
    return draft?.ingredients.length && draft.steps.length ? draft : null;
  }
}
