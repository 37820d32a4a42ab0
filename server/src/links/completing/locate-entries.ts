import type { Line } from '../html/text-lines';
import type { Entry } from '../page/page-recipe';
import { wordsIn, wordsOf } from '../page/words';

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
  private readonly wordCounts: number[];
  private readonly linesWithWord = new Map<string, number[]>();

  /** `entries` are all that it will be asked to find. */
  constructor(
    private readonly lines: Line[],
    entries: Entry[],
  ) {
    for (const word of wordsIn(entries)) this.linesWithWord.set(word, []);
    this.wordCounts = lines.map(({ text }, line) => {
      const words = wordsOf(text);
      for (const word of words) {
        const known = this.linesWithWord.get(word);
        if (known && known.length < MAX_LINES_PER_WORD) known.push(line);
      }
      return words.size;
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
    return [...shared]
      .map(([line, count]) => ({
        line,
        likeness: Math.max(
          // Words that the line lacks count for more than words that it adds.
          (4 * count) / (3 * words.size + (this.wordCounts[line] ?? 0)),
          // However long the remark that follows.
          /\p{N}/u.test(text) && this.lines[line]?.text.startsWith(text)
            ? MIN_LIKENESS
            : 0,
        ),
      }))
      .filter(({ likeness }) => likeness >= MIN_LIKENESS)
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, MATCHES_PER_ENTRY);
  }
}
