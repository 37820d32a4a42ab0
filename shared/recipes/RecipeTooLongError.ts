/** Many times what the longest recipe has. */
const MOST_LINES = 5000;

export class RecipeTooLongError extends Error {
  constructor() {
    super('This is more text than one recipe can hold');
  }
}

/** Refuses a book at once, and not after reading every line of it. */
export function fewEnoughLines<Line>(lines: Line[]) {
  if (lines.length > MOST_LINES) throw new RecipeTooLongError();
  return lines;
}
