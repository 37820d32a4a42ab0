import { list } from '../../text/patterns';

/** Before a number of servings: "Serves 4". */
export const SERVES = list(`
  serves, serve, serving, servings, feeds, for, portions, für, portionen, personen, pour, personnes, μερίδες, para, rinde,
  raciones, porciones, comensales, per, dosi per, porzioni, voor, porties, porções`);

/** After a number of servings: "4 people". */
export const SERVINGS = list(`
  serving, servings, serving(s), serve, serves, portion, portions, portion(s), person, persons, people, adults, guests, pax,
  portionen, portion(en), personen, pers., pers, personne, personnes, part, parts, couverts,
  ración, raciones, porción, porciones, persona, personas, comensales,
  porzione, porzioni, persone, portie, porties, persoon, porção, porções, pessoa, pessoas, doses,
  personer, portioner, porsjoner, porcje, porcji, porce, porcií, порции, порций, μερίδες, kişilik, adag, as a main, as a side, as a starter, 人分, 人份`);

/** Before any yield: "Makes 12 cookies". */
export const MAKES = list(`
  makes, make, yield, yields, ergibt, reicht für, donne, rendement, rendimiento, rende, rendimento, dosi`);
