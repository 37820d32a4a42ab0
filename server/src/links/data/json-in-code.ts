import { jsonrepair } from 'jsonrepair';

// Repair gets slow on long input, and no recipe is this long.
const LONGEST_RECIPE = 50_000;

/** The JSON object, list or string that begins at `start`. Code often carries it inside a string of its own. */
export function jsonInCode(code: string, start: number): string | undefined {
  const written = code.slice(start, start + LONGEST_RECIPE);
  const json = /^[^"]*\\"/.test(written)
    ? written.replace(/\\(["\\])/g, '$1')
    : written;
  let depth = 0;
  for (const { 0: token, index } of json.matchAll(
    /"(?:[^"\\]|\\.)*"?|[{}[\]]/g,
  )) {
    if (token === '{' || token === '[') depth++;
    if (token === '}' || token === ']') depth--;
    if (depth === 0) return json.slice(0, index + token.length);
  }
  return undefined;
}

export function parseStrictly(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

export const parseForgivingly = (json: string) =>
  parseStrictly(json) ?? repaired(json);

function repaired(json: string): unknown {
  try {
    return JSON.parse(jsonrepair(json.slice(0, LONGEST_RECIPE)));
  } catch {
    return null;
  }
}
