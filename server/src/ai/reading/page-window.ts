import { foldText } from '../../../../shared/search/foldText';
import { estimateDataTokens, takeWithin } from '../model/tokens';

// Long enough for a step, short enough that no line outgrows the window.
const LINE = /\S.{0,400}(?=\s|$)|\S{1,400}/gu;
// A megabyte of one-letter lines would take a second to weigh.
const MOST_LINES = 20_000;

const HEADING =
  /^\W*(ingredi|zutaten|ingredienser|skladniki|ингредиент|材料|食材|method|instruc|direction|prepara|zubereitung|procedimento|bereiding|modo de|приготовлен|作り方|做法)/;
const AMOUNT =
  /^\W*\d[\d\s.,/⁄–-]*\p{L}|\d ?(k?g|[mcd]l|oz|lb|cups?|tb?sp|[et]l|г|мл)(?!\p{L})/u;
const COOKING =
  /\d ?(min|°|мин|分)|\b(preheat|stir|whisk|simmer|bake|boil|fry|chop|drain|season|oven|\w*ofen|\w*ruhren|\w*braten|melang|cuire|horno|mezcl|forno|mescol|roer|mistur)/;

// Shares of the room. Most goes forward, since steps are harder to spot than ingredients.
const CORE_SHARE = 0.2;
const FORWARD_SHARE = 0.9;

interface Line {
  tokens: number;
  score: number;
}

/**
 * The page's lines that fit into `room` tokens: its first line, which is its
 * title, and the stretch that looks most like a recipe. On a blog that comes
 * after a long story and before the comments.
 */
export function recipeWindow(pageText: string, room: number): string[] {
  const [title = '', ...lines] =
    pageText.match(LINE)?.slice(0, MOST_LINES) ?? [];
  const left = room - estimateDataTokens(title);
  const core = densestStart(lines.map(weigh), left * CORE_SHARE);
  const after = takeWithin(lines.slice(core), left * FORWARD_SHARE);
  const before = takeWithin(
    lines.slice(0, core).reverse(),
    left - estimateDataTokens(after),
  );
  return [title, ...before.reverse(), ...after];
}

function weigh(text: string): Line {
  return { tokens: estimateDataTokens(text) + 1, score: scoreOf(text) };
}

function scoreOf(line: string): number {
  const text = foldText(line);
  if (text.length <= 40 && HEADING.test(text)) return 6;
  if (text.length <= 120 && AMOUNT.test(text)) return 2;
  return COOKING.test(text) ? 1 : 0;
}

/** Where the stretch of `room` tokens with the highest score starts. */
function densestStart(lines: Line[], room: number): number {
  let best = { start: 0, score: 0 };
  let [start, tokens, score] = [0, 0, 0];
  for (const line of lines) {
    tokens += line.tokens;
    score += line.score;
    for (; tokens > room; start += 1) {
      tokens -= lines[start]!.tokens;
      score -= lines[start]!.score;
    }
    if (score > 0 && score >= best.score) best = { start, score };
  }
  return best.start;
}
