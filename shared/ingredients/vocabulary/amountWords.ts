import { list } from '../../text/patterns';

/** Before a number: "about 2 cups". */
export const HEDGES = list(`
  about, approximately, approx., approx, around, roughly, up to, at least, ~, ±,
  ca., ca, circa, etwa, ungefähr, knapp, environ, env., aprox., aproximadamente, unos, unas,
  ongeveer, cerca de`);

/** Before a unit: "1 heaped tbsp", "2 large handfuls". */
export const SIZES = list(`
  small, medium, large, big, little, tiny, huge, jumbo, mini, sm, md, med, lg, lge,
  thin, thick, long, short, wide, fat, plump, whole, full, good, generous, liberal, hefty,
  scant, heaped, heaping, level, rounded, packed, loosely packed, lightly packed, firmly packed,
  klein, kleine, kleiner, kleines, kl., groß, große, großer, großes, dünne, dicke,
  gehäufte, gehäufter, geh., gestrichene, gestrichener, gestr., gute, guter,
  petit, petite, petits, petites, gros, grosse, grosses, grand, grande, grands, grandes,
  bonne, bonnes, belle, belles, fines,
  pequeño, pequeña, pequeños, pequeñas, buen, buena, gran,
  piccolo, piccola, piccoli, piccole, grosso, grossa, bel, bella,
  grote, groot, flinke, flink, dunne, dikke, afgestreken, volle, pequeno, pequena`);

/** In place of a number: "a few sprigs". */
export const VAGUE_COUNTS = list(`
  a few, few, several, a couple of, a couple, couple of, some,
  einige, ein paar, quelques, unas, unos, qualche, alcune, alcuni, een paar, enkele, algumas, alguns`);

/** After an article, they take its meaning of one away. */
export const A_LITTLE = list(
  'little, few, couple, wenig, bisschen, paar, beetje, poco',
);

/** What is taken from a counted fruit: "juice of 2 lemons". */
export const FRUIT_PARTS = list(`
  juice, zest, rind, peel, seeds, leaves, stems, kernels, pulp, flesh, yolk, yolks, white, whites,
  saft, schale, abrieb, jus, zeste, zumo, jugo, ralladura, succo, scorza, sap, rasp, suco, sumo, raspas`);

export const FROM = list("of, from, von, de, d', di, van");

/** Between a unit and its food. */
export const LINKS = list("of, de, d', di");

/** Between two amounts that add up: "1 cup plus 2 tbsp". */
export const PLUS = list('plus, and, +, und, et, más, più, mais');

/** Before the same amount in other terms: "1 can or 400 g". */
export const OR = list('or, oder, ou, o');

/** Before an amount that is taken off: "1 cup minus 2 tbsp". */
export const MINUS = list('minus, less, moins, menos, meno');

/** Before the weight of one item: "4 Schnitzel à 150 g". */
export const WEIGHING = list('à, de, da, van');

/** The amount is that of one item, however many there are. */
export const EACH = list(`
  each, apiece, per, je, jeweils, pro, chacun, chacune, chaque, cada, ciascuno, ciascuna, elk`);

/** The amount is that of all items together. */
export const IN_TOTAL = list(`
  total, in all, altogether, combined, insgesamt, totale, totaal`);

/** Foods whose names only look as if they began with a number or a unit. */
export const NOT_AMOUNTS = list(`
  half and half, half-and-half, half & half, half-fat, half fat, five spice, five-spice, 5 spice, 5-spice,
  seven spice, 7 up, 7-up, four cheese, three cheese, quatre épices, quatre-épices, tres leches, demi-glace, demi glace,
  pak choi, pak choy, rib eye, rib-eye, rib roast, rib steak, rib chop, strip steak, strip loin, cube steak,
  stem ginger, leaf lettuce, glass noodle, pot roast, pot barley, bottle gourd, bouquet garni,
  1000 island, l eggs, l. eggs, tube pasta, pot cheese, square wonton, chunk light, gocce di cioccolato`);

/** After a number in a note, they show that it counts no food: "37 Grad", "24 months". */
export const NOT_THINGS = list(`
  f, deg, degree, degrees, grad, degrés, grados, gradi, graden, graus, percent, prozent, procent, proof, vol, bloom,
  count, ct, times, by, kcal, calories, week, weeks, month, months, year, years,
  wochen, monate, jahre, mois, ans, meses, años, anos, mesi, anni, weken, maanden, jaar`);
