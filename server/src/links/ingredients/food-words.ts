import {
  anyOf,
  list,
  pattern,
  WORD_END,
  WORD_START,
} from '../../../../shared/text/patterns';

/** What nearly every recipe takes, and no list of tools or allergens does. */
const STAPLE = pattern`${WORD_START}${anyOf(
  list(`
    salt, pepper, oil, vinegar, butter, flour, sugar, salz, pfeffer, öl, olivenöl, essig, mehl, zucker,
    sel, poivre, huile, vinaigre, beurre, farine, sucre, sal, pimienta, aceite, harina, azúcar,
    pepe, olio, burro, farina, zucchero, zout, peper, olie, olijfolie, boter, suiker,
    pimenta, azeite, óleo, farinha, açúcar, peber, peppar, smør, smör, sól, pieprz, sůl, só, tuz, соль`),
)}${WORD_END}`;

/** A row that says little more than "salt". */
export const isStaple = (text: string) =>
  /^[^\d ]+(?: [^\d ]+){0,3}$/.test(text) && STAPLE.test(text);

export const isSeasoning = (text: string) =>
  STAPLE.test(text) &&
  /(?:to taste|as needed|to serve|optional\)?)\.$/.test(text);

/** A meal kit's heading over what the cook must have at home. */
export const AT_HOME = pattern`${anyOf(
  list(`
    from your pantry, from the pantry, pantry items, pantry staples, cupboard, at home, your kitchen,
    not included, vorrat, eigenen küche, zu hause, zuhause, du brauchst,
    placard, votre cuisine, chez soi, chez vous, thuis, eigen keuken, zelf toevoegen, despensa, dispensa`),
)}`;

export const NUTRIENT = pattern`^[\d.,]* ?g? ?${anyOf(
  list(`
    kcal, calor, kalor, energ, énerg, protein, protéin, proteín, eiweiß, eiwit, carb, kohlenhydr, koolhydr,
    glucid, lipid, fibre, fiber, sodium, saturate`),
)}`;
