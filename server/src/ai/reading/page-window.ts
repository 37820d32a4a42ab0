import { formatIngredient } from '../../../../shared/ingredients/formatIngredient';
import type { Draft } from '../../../../shared/schemas/recipe';
import { foldText } from '../../../../shared/search/foldText';
import { estimateDataTokens, takeWithin } from '../model/tokens';
import { recipeStart } from './recipe-start';

// Lines are weighed in pieces of at most about 150 tokens: 400 Latin characters, or 100 others.
const PIECE = /.{1,100}(?:\n|$)|[ -ɏ\p{P}\p{N}]{1,400}(?:\s|$)|.{1,100}/gu;
// A megabyte of one-letter lines would take a second to weigh.
const MOST_LINES = 20_000;

// Shares of the room. Most goes forward, since steps are harder to spot than ingredients.
const CORE_SHARE = 0.2;
const FORWARD_SHARE = 0.8;

/** A recipe has ended once this much else follows it: more than a caption or an advert. */
const CLEAR_TOKENS = 120;
/** What a moved window keeps on the recipe's other side, so that this stays clear. */
const KEPT_TOKENS = 2.5 * CLEAR_TOKENS;

interface Page {
  title: string;
  /** Joined, they are the text again. */
  pieces: string[];
  /** The same pieces, trimmed. */
  lines: string[];
  /** The tokens that a window may fill. */
  room: number;
}

/** The stretch of a page's lines that fits into a prompt. */
export class PageWindow {
  /** Opens on what looks most like the recipe. The text's first line is its title. */
  static onRecipe(text: string, tokens: number) {
    const [title = '', ...pieces] =
      text.match(PIECE)?.slice(0, MOST_LINES) ?? [];
    const lines = pieces.map(piece => piece.trim());
    const room = tokens - estimateDataTokens(title);
    const core = recipeStart(lines, room * CORE_SHARE);
    return new PageWindow(
      { title, pieces, lines, room },
      core,
      room * FORWARD_SHARE,
    );
  }

  private readonly start: number;
  private readonly end: number;

  /** Takes `forward` tokens from line `anchor` on, and fills its room from before that. */
  private constructor(
    private readonly page: Page,
    anchor: number,
    forward: number,
  ) {
    const after = takeWithin(page.lines.slice(anchor), forward);
    const before = takeWithin(
      page.lines.slice(0, anchor).reverse(),
      page.room - estimateDataTokens(after),
    );
    this.start = anchor - before.length;
    this.end = anchor + after.length;
  }

  get lines(): string[] {
    const { title, pieces } = this.page;
    const text = `${title}\n${pieces.slice(this.start, this.end).join('')}`;
    return text.split('\n').filter(Boolean);
  }

  /**
   * A recipe that was copied from near a cut may go on beyond it. Gives the
   * window moved that way, or null if the recipe lay clear of the cuts.
   */
  towardsRestOf(recipe: Draft): PageWindow | null {
    const { page, start, end } = this;
    const shown = page.lines.slice(start, end);
    const copied = copiedLines(shown, recipe);
    const [first, last] = [copied.indexOf(true), copied.lastIndexOf(true)];
    if (first < 0) return null;

    const isThin = (lines: string[]) =>
      estimateDataTokens(lines) < CLEAR_TOKENS;
    if (end < page.lines.length && isThin(shown.slice(last + 1))) {
      return new PageWindow(page, start + first, page.room - KEPT_TOKENS);
    }
    if (start > 0 && isThin(shown.slice(0, first))) {
      return new PageWindow(page, start + last + 1, KEPT_TOKENS);
    }
    return null;
  }
}

export const letters = (text: string) => foldText(text).replace(/\P{L}/gu, '');

/** Which of the lines the recipe must have been copied from. */
function copiedLines(lines: string[], { ingredients, steps }: Draft) {
  const copy = letters(
    [
      ...ingredients.map(formatIngredient),
      ...steps.map(({ text }) => text),
    ].join(),
  );
  const texts = lines.map(letters);
  const shown = texts.join();
  // A tag or a story can repeat a recipe's words, so short and repeated ones prove nothing.
  const proves = (words: string) =>
    Buffer.byteLength(words) >= 10 &&
    copy.includes(words) &&
    shown.indexOf(words) === shown.lastIndexOf(words);
  // Either end of a line may have lost a number or a label.
  return texts.map(
    text => proves(text.slice(0, 30)) || proves(text.slice(-30)),
  );
}
