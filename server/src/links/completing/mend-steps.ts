import { countWords } from '../../../../shared/text/cleanText';
import type { Entry } from '../page/page-recipe';

/** Fewer are a heading, or an item of a list. */
const FEWEST_WORDS = 4;
const LONGEST_PIECE = 1000;

/** Joins the pieces of a sentence that a site cut at a line break or an abbreviation. */
export function mendSteps(pieces: Entry[]): Entry[] {
  const steps: Entry[] = [];
  for (const [at, piece] of pieces.entries()) {
    if (!/[\p{L}\p{N}]/u.test(piece.text)) continue;
    const last = steps.at(-1);
    const isListed = [pieces[at - 1], pieces[at + 1]].some(
      other => other && openingOf(other) === openingOf(piece),
    );
    if (
      last?.section === piece.section &&
      !isListed &&
      runsOn(last.text, piece.text)
    )
      last.text += ` ${piece.text}`;
    else steps.push({ ...piece });
  }
  return steps;
}

const openingOf = ({ text }: Entry) => text.split(' ', 2).join();

function runsOn(text: string, next: string) {
  if (text.length > LONGEST_PIECE) return false;
  const isInBracket =
    text.lastIndexOf('(') > text.lastIndexOf(')') &&
    /^(?!\d+\) \p{Lu})[^(]*\)/u.test(next);
  const isInSentence =
    /^\p{Lu}.*[\p{L}\d,]$/u.test(text) &&
    /^[\p{Ll}°º]/u.test(next) &&
    countWords(text) >= FEWEST_WORDS;
  return isInBracket || isInSentence;
}
