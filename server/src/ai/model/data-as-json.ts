// The starts of `<|im_end|>`, `<start_of_turn>`, `</s>`, `[INST]` and their kin.
const CONTROL_TOKEN_START = /<(?=[|｜/a-z])|\[(?=\/?[A-Z_]+\])/giu;
const JSON_STRING = /"(?:[^"\\]|\\.)*"/g;

const escape = (character: string) =>
  `\\u00${character.charCodeAt(0).toString(16)}`;

/**
 * Model servers read control tokens even inside a message, where they could
 * end the user's turn. Escaped, they are the same JSON but plain text.
 */
export function dataAsJson(data: unknown): string {
  return JSON.stringify(data).replace(JSON_STRING, text =>
    text.replace(CONTROL_TOKEN_START, escape),
  );
}
