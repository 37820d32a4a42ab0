const WEB_LINK = /https?:\/\/[^\s<>"“”«»「」、。，]+/i;
/** An address typed without its scheme, such as `example.org/soup`. */
const BARE_LINK = /^(?:[a-z0-9-]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?$/i;
const WWW_LINK = /(?:^|[\s(])(www\.[a-z0-9-]+\.[^\s<>"]+)/i;
const HAS_HOST = /^https?:\/\/[^/?#:.]/i;

const SENTENCE_MARKS = ".,;:!?'’…*";
const OPENERS: Record<string, string> = { ')': '(', ']': '[' };

/** The first web link in typed, pasted or shared text, or null if it has none. */
export function pickLink(text: string): string | null {
  const schemeless =
    BARE_LINK.exec(text.trim())?.[0] ?? WWW_LINK.exec(text)?.[1];
  const found =
    WEB_LINK.exec(text)?.[0] ?? (schemeless && `https://${schemeless}`);
  const link = withoutTrailingMarks(found ?? '');
  return HAS_HOST.test(link) ? link : null;
}

/** Drops what belongs to the sentence around the link. */
function withoutTrailingMarks(link: string): string {
  const belongsOutside = (mark: string) => {
    const opener = OPENERS[mark];
    return opener ? !link.includes(opener) : SENTENCE_MARKS.includes(mark);
  };
  let end = link.length;
  while (end > 0 && belongsOutside(link.charAt(end - 1))) end--;
  return link.slice(0, end);
}
