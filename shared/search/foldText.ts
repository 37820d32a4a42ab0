// Only the accents of Latin, Greek and Cyrillic: other scripts spell with their marks.
const ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode doesn't split into a plain letter and an accent. */
const PLAIN_SPELLING: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_SPELLING).join('')}]`,
  'g',
);

/** Removes the differences that search ignores: letter case, accents and width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_SPELLING[letter] ?? letter)
    .normalize('NFC');
}
