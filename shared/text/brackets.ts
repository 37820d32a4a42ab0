/** The bracket that the text opens with, nested ones included, and what follows it. */
export function readBracket(text: string) {
  if (!/^[([]/.test(text)) return null;
  let depth = 0;
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at);
    if ('(['.includes(character)) depth++;
    if (')]'.includes(character) && --depth === 0) {
      return {
        inside: text.slice(1, at).trim(),
        rest: text.slice(at + 1).trimStart(),
      };
    }
  }
  return null;
}
