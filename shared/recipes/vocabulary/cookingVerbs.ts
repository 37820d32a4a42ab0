import { list } from '../../text/patterns';

/** Verbs that tell an instruction from an ingredient, in the forms that recipes use. */
export const COOKING_VERBS = list(`
  add, arrange, bake, beat, blend, blitz, boil, bring, brush, chill, chop, combine, cook, cool, cover, cut, dice, divide,
  drain, fold, fry, grate, grease, grill, heat, knead, leave, let, marinate, mash, melt, mix, peel, place, pour,
  preheat, put, reduce, refrigerate, remove, rinse, roast, roll, rub, sauté, saute, season, serve, shake, sift, simmer, soak,
  soften, spread, sprinkle, steam, stir, strain, toss, transfer, wash, whisk,
  drizzle, drop, pack, pat, pound, scoop, slice, spoon, line, make, prepare, set, take, toast, turn, use, using,

  backen, braten, anbraten, erhitzen, geben, dazugeben, hinzufügen, kneten, kochen, aufkochen, köcheln, lassen, mischen,
  vermischen, rühren, verrühren, unterheben, schälen, schneiden, servieren, vorheizen, würzen, pürieren,

  ajouter, ajoutez, battre, battez, chauffer, couper, coupez, cuire, enfourner, enfournez, éplucher, épluchez, faire, faites,
  fouetter, fouettez, laisser, laissez, mélanger, mélangez, mettre, mettez, préchauffer, préchauffez, servir, servez, verser, versez,

  agregar, agrega, añadir, añade, batir, bate, calentar, calienta, cocer, cocinar, cocina, cortar, corta, dejar, deja,
  freír, fríe, hervir, hornear, hornea, mezclar, mezcla, pelar, pela, picar, precalentar, precalienta, sirve,

  aggiungere, aggiungete, aggiungi, cuocere, cuocete, cuoci, infornare, infornate, lasciare, lasciate, mescolare, mescolate,
  mescola, scaldare, scaldate, servire, servite, tagliare, unire, unite, versare, versate,

  bak, giet, klop, kook, laat, meng, roer, schil, serveer, snijd, snij, verhit, verwarm, voeg,

  acrescente, adicione, asse, bata, coloque, corte, cozinhe, deixe, despeje, junte, leve, misture, refogue, sirva, tempere`);
