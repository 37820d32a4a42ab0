import type { Line } from '../html/line';
import type { Entry } from '../page/page-recipe';
import { everyWordOf, wordsIn, wordsOf } from '../page/words';

export interface Place {
  entry: number;
  line: number;
}

interface Match extends Place {
  /** Of the best chain of matches that ends here. */
  score: number;
  previous?: Match;
}

const MIN_LIKENESS = 0.45;
const MATCHES_PER_ENTRY = 10;
const MAX_LINES_PER_WORD = 500;
const MAX_LINES_APART = 12;
const COST_OF_A_LINE_BETWEEN = 0.02;

/**
 * Finds where a page shows the entries that its data lists. An ingredient may be
 * named all over a page, so this picks the likest lines that are close and in order.
 */
export class EntryLocator {
  private readonly wordCounts: number[] = [];
  private readonly linesWithWord = new Map<string, number[]>();

  /** `entries` are all that it will be asked to find. */
  constructor(
    private readonly lines: Line[],
    entries: Entry[],
  ) {
    for (const word of wordsIn(entries)) this.linesWithWord.set(word, []);
    lines.forEach(({ text }, line) => {
      for (const word of everyWordOf(text)) {
        const known = this.linesWithWord.get(word);
        if (known && known.length < MAX_LINES_PER_WORD && known.at(-1) !== line)
          known.push(line);
      }
    });
  }

  locate(entries: Entry[]): Place[] {
    const matches: Match[] = [];
    entries.forEach(({ text }, entry) => {
      const chained = this.linesLike(text).map(({ line, likeness }) => {
        const match: Match = { entry, line, score: likeness };
        for (const previous of matches) {
          const between = line - previous.line - 1;
          const score =
            previous.score + likeness - between * COST_OF_A_LINE_BETWEEN;
          if (
            between >= 0 &&
            between < MAX_LINES_APART &&
            score > match.score
          ) {
            Object.assign(match, { score, previous });
          }
        }
        return match;
      });
      matches.push(...chained);
    });

    const chain: Place[] = [];
    let match = matches.sort((a, b) => a.score - b.score).at(-1);
    for (; match; match = match.previous) chain.unshift(match);
    return chain;
  }

  private linesLike(text: string) {
    const words = wordsOf(text);
    const shared = new Map<number, number>();
    for (const word of words) {
      for (const line of this.linesWithWord.get(word) ?? []) {
        shared.set(line, (shared.get(line) ?? 0) + 1);
      }
    }
    // Words that the line lacks count for more than words that it adds.
    const likenessOf = (count: number, wordsInLine: number) =>
      (4 * count) / (3 * words.size + wordsInLine);
    const hasAmount = /\p{N}/u.test(text);
    return [...shared]
      .filter(([, count]) => likenessOf(count, count) >= MIN_LIKENESS)
      .map(([line, count]) => {
        const shown = this.lines[line]?.text ?? '';
        const likeness = likenessOf(
          count,
          (this.wordCounts[line] ??= wordsOf(shown).size),
        );
        // However long the remark that follows.
        const least = hasAmount && shown.startsWith(text) ? MIN_LIKENESS : 0;
        return { line, likeness: Math.max(likeness, least) };
      })
      .filter(({ likeness }) => likeness >= MIN_LIKENESS)
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, MATCHES_PER_ENTRY);
  }
}
