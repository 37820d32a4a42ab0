import { randomInt } from 'node:crypto';
import { foldText } from '../../../shared/search/foldText';

const MIN_LENGTH = 3;
const MAX_LENGTH = 20;
const MAX_SUFFIX_DIGITS = 12;

/** Usernames to try for a display name: the name itself, then with ever longer random numbers. */
export function* usernamesFor(displayName: string): Generator<string> {
  const words = foldText(displayName).match(/[a-z0-9]+/g);
  const stem = (length: number) =>
    (words ?? ['cook']).join('_').slice(0, length).replace(/_$/, '');

  if (words && stem(MAX_LENGTH).length >= MIN_LENGTH) yield stem(MAX_LENGTH);
  for (let digits = 2; digits <= MAX_SUFFIX_DIGITS; digits++) {
    yield (
      stem(MAX_LENGTH - digits) + randomInt(10 ** (digits - 1), 10 ** digits)
    );
  }
}
