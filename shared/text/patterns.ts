/** Latin, Greek and Cyrillic letters, for use inside a character class. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏΆ-ӿḀ-ỿ';

// `\b` knows only ASCII, so it would see a word's end inside "cuillère".
export const WORD_START = `(?<![${LETTERS}])`;
export const WORD_END = `(?![${LETTERS}])`;

/** Vocabulary is written as comma-separated text, which may span lines. */
export const list = (entries: string) =>
  entries
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean);

/** A pattern for any one of the phrases, preferring the longest. */
export function anyOf(phrases: readonly string[]) {
  const escaped = [...phrases]
    .sort((a, b) => b.length - a.length)
    .map(phrase =>
      phrase.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/'/g, "['’]"),
    );
  return `(?:${escaped.join('|')})`;
}

/** Builds a case-blind regular expression from a template of patterns. */
export const pattern = (source: TemplateStringsArray, ...parts: string[]) =>
  new RegExp(String.raw(source, ...parts), 'i');

/** The same expression, set to find every match. */
export const everywhere = ({ source, flags }: RegExp) =>
  new RegExp(source, `${flags}g`);

/** A function that finds every match. `matchAll` would compile the expression again each time. */
export function finderOf(expression: RegExp) {
  const search = everywhere(expression);
  return function* (text: string) {
    for (let from = 0; ;) {
      search.lastIndex = from;
      const match = search.exec(text);
      if (!match) return;
      from = match.index + (match[0].length || 1);
      yield match;
    }
  };
}
