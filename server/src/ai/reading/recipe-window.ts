import { foldText } from '../../../../shared/search/foldText';
import { estimateDataTokens } from '../model/tokens';

// Long enough for a step, short enough that no line outgrows the window.
const LINE = /\S.{0,400}(?=\s|$)|\S{1,400}/gu;

const HEADING =
  /^\W*(ingredi|zutaten|ingredienser|skladniki|ингредиент|材料|食材|method|instruc|direction|prepara|zubereitung|procedimento|bereiding|modo de|приготовлен|作り方|做法)/;
const AMOUNT =
  /^\W*(\d[\d.,/⁄–-]*\s*)+\p{L}|\d ?(k?g|[mcd]l|oz|lb|cups?|tb?sp|[et]l|г|мл)(?!\p{L})/u;
const COOKING =
  /\d ?(min|°|мин|分)|\b(preheat|stir|whisk|simmer|bake|boil|fry|chop|drain|season|oven|\w*ofen|\w*ruhren|\w*braten|melang|cuire|horno|mezcl|forno|mescol|roer|mistur)/;

interface Line {
  text: string;
  tokens: number;
  score: number;
}

/**
 * The page's lines that fit into `room` tokens: its first line, which is its
 * title, and the stretch that looks most like a recipe. On a blog that comes
 * after a long story and before the comments.
 */
export function recipeWindow(pageText: string, room: number): string[] {
  const [title, ...lines] = (pageText.match(LINE) ?? []).map(weigh);
  if (!title || title.tokens > room) return [];
  const stretch = bestStretch(lines, room - title.tokens);
  return [title, ...stretch].map(({ text }) => text);
}

function weigh(text: string): Line {
  return { text, tokens: estimateDataTokens(text) + 1, score: scoreOf(text) };
}

function scoreOf(line: string): number {
  const text = foldText(line);
  if (text.length <= 40 && HEADING.test(text)) return 6;
  if (text.length <= 120 && AMOUNT.test(text)) return 2;
  return COOKING.test(text) ? 1 : 0;
}

function bestStretch(lines: Line[], room: number): Line[] {
  let best: [start: number, end: number][] = [];
  let bestScore = -1;
  let [start, tokens, score] = [0, 0, 0];

  lines.forEach((line, index) => {
    tokens += line.tokens;
    score += line.score;
    for (; tokens > room; start += 1) {
      tokens -= lines[start]!.tokens;
      score -= lines[start]!.score;
    }
    if (score > bestScore) [best, bestScore] = [[], score];
    if (score === bestScore) best.push([start, index + 1]);
  });

  // Of equal stretches take a late one: steps that we can't spot follow the ingredients.
  return lines.slice(...(best[Math.floor(best.length * 0.75)] ?? []));
}
