/** Places to cut, best first: a line's end, a sentence's, a clause's, a word's. */
const BREAKS = [/\n/g, /[.!?](?= )|[。！？]/g, /[,;](?= )/g, / /g];

function bestBreak(text: string, limit: number) {
  const window = text.slice(0, limit + 1);
  for (const kind of BREAKS) {
    const last = [...window.matchAll(kind)].pop();
    if (last && last.index >= limit / 2) return Math.min(last.index + 1, limit);
  }
  const splitsAnEmoji = /[\ud800-\udbff]/.test(text.charAt(limit - 1));
  return splitsAnEmoji ? limit - 1 : limit;
}

/** Cuts at a natural place, so that `head` has at most `limit` characters. */
export function cutText(text: string, limit: number) {
  if (text.length <= limit) return { head: text, overflow: '' };
  const at = bestBreak(text, limit);
  return { head: text.slice(0, at).trim(), overflow: text.slice(at).trim() };
}

/** All of the text, in pieces of at most `limit` characters. */
export function cutIntoPieces(text: string, limit: number) {
  const pieces: string[] = [];
  for (let rest = text; rest;) {
    const { head, overflow } = cutText(rest, limit);
    pieces.push(head);
    rest = overflow;
  }
  return pieces;
}
