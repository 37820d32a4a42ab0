import { list } from './patterns';

// Each row runs: English, German, French, Spanish, Italian, Dutch, Portuguese.
// Words that are also foods or common words in another of the seven are left out.
const ROWS: [value: number, words: string][] = [
  [
    1 / 4,
    'quarter, a quarter, one quarter, one-quarter, a quarter of a, a quarter of an, quarter of a, quarter of an, ein viertel, eine viertel, un quart, un cuarto, un quarto, een kwart, um quarto',
  ],
  [
    1 / 3,
    'a third, one third, one-third, a third of a, ein drittel, un tiers, un tercio, un terzo, um terço',
  ],
  [
    1 / 2,
    `half, a half, half a, half an, half of a, half of an, one half, one-half,
    halbe, halber, halbes, eine halbe, ein halber, ein halbes, einen halben,
    demi, un demi, une demi, une demie, medio, media, mezzo, mezza, mezz',
    halve, een halve, een half, meio, meia`,
  ],
  [
    2 / 3,
    'two thirds, two-thirds, zwei drittel, deux tiers, dos tercios, due terzi, dois terços',
  ],
  [
    3 / 4,
    `three quarters, three-quarters, three quarters of a, three quarters of an,
    drei viertel, dreiviertel, trois quarts, tres cuartos, tre quarti, driekwart, três quartos`,
  ],
  [1, 'one'],
  [1.5, 'one and a half, anderthalb, eineinhalb, anderhalf, anderhalve'],
  [2, 'two, zwei, deux, dos, due, twee, dois, duas'],
  [2.5, 'two and a half, zweieinhalb'],
  [3, 'three, drei, trois, tres, tre, drie, três'],
  [4, 'four, vier, quatre, cuatro, quattro, quatro'],
  [5, 'five, fünf, cinq, cinco, cinque, vijf'],
  [6, 'six, half a dozen, half dozen, a half dozen, sechs, seis, sei, zes'],
  [7, 'seven, sieben, sept, siete, sette, zeven, sete'],
  [8, 'eight, acht, huit, ocho, otto, oito'],
  [9, 'nine, neun, neuf, nueve, nove, negen'],
  [10, 'ten, zehn, dix, diez, dieci, tien, dez'],
  [11, 'eleven'],
  [12, 'twelve, dozen, a dozen, one dozen, zwölf, douze, dodici, twaalf, doze'],
  [15, 'fifteen, fünfzehn, quinze, quindici, vijftien'],
  [20, 'twenty, zwanzig, vingt, veinte, venti, twintig, vinte'],
  [25, 'twenty-five, twenty five'],
  [30, 'thirty, dreißig, trente, treinta, trenta, dertig, trinta'],
  [40, 'forty'],
  [45, 'forty-five, forty five'],
];

/** They mean 1 only before a unit: "a pinch of salt", but not "a little salt". */
export const ARTICLES = list(
  "a, an, ein, eine, einen, un, une, una, uno, un', een, um, uma",
);

export const NUMBER_WORDS = new Map([
  ...ROWS.flatMap(([value, words]) =>
    list(words).map(word => [word, value] as const),
  ),
  ...ARTICLES.map(word => [word, 1] as const),
]);

/** What stands between the ends of a range, besides a dash. */
export const RANGE_WORDS = list('to, or, bis, oder, à, ou, a, o, tot, of, até');

/** After a unit: "an hour and a half", "una taza y media". */
export const AND_A_HALF = list(
  'and a half, et demie, et demi, y media, y medio, e mezza, e mezzo, e meia, e meio',
);

/** After a number, which they multiply: "2 dozen". */
export const MULTIPLES = new Map([
  ...list(
    'dozen, dutzend, douzaine, douzaines, docena, docenas, dozzina, dozzine, dozijn, dúzia, dúzias',
  ).map(word => [word, 12] as const),
  ['hundred', 100],
]);
