import { foldText } from '../../../../shared/search/foldText';
import { estimateDataTokens } from '../model/tokens';

const HEADING =
  /^\W*(ingredi|zutaten|skladniki|hozzaval|suroviny|malzeme|ингредиент|材料|食材|재료|method|instruc|direction|prepara|zubereitung|procedimento|bereiding|modo de|przygotowan|elkeszit|postup|приготовлен|作り方|做法)/;
const AMOUNT =
  /^\W*\d[\d\s.,/⁄–-]*\p{L}|\d ?(k?g|[mcd]l|oz|lb|cups?|tb?sp|[et]l|г|мл)(?!\p{L})/u;
const COOKING =
  /\d ?(min|°|мин|分)|\b(preheat|stir|whisk|simmer|bake|boil|fry|chop|drain|season|oven|\w*ofen|\w*ruhren|\w*braten|melang|cuire|horno|mezcl|forno|mescol|roer|mistur)/;

/**
 * Where the stretch of `room` tokens starts that looks most like a recipe. On
 * a blog that is after a long story and before the comments.
 */
export function recipeStart(lines: string[], room: number): number {
  const weighed = lines.map(line => ({
    tokens: estimateDataTokens(line) + 1,
    score: scoreOf(line),
  }));

  let best = { start: 0, score: 0 };
  let [start, tokens, score] = [0, 0, 0];
  for (const line of weighed) {
    tokens += line.tokens;
    score += line.score;
    for (; tokens > room; start += 1) {
      tokens -= weighed[start]!.tokens;
      score -= weighed[start]!.score;
    }
    if (score > 0 && score >= best.score) best = { start, score };
  }
  return best.start;
}

/** Looser than our recipe readers, since the model gets the pages that they can't read. */
function scoreOf(line: string): number {
  const text = foldText(line);
  if (text.length <= 40 && HEADING.test(text)) return 6;
  if (text.length <= 120 && AMOUNT.test(text)) return 2;
  return COOKING.test(text) ? 1 : 0;
}
