import { list } from '../../text/patterns';

/** The headings of a recipe's three parts. */
export const PART_HEADINGS = {
  ingredients: list(`
    ingredients, ingredient, ingredient list, ingredients list, you need, you will need, you'll need, what you need,
    what you'll need, what you will need, shopping list, zutaten, du brauchst, ingrédients, il vous faut, ingredientes, ingredienti,
    ingrediënten, ingredienten, benodigdheden`),
  steps: list(`
    steps, method, instructions, directions, preparation, procedure, what to do, how to make it, how to make,
    cooking instructions, cooking directions, step by step, zubereitung, anleitung, so geht's, und so wird's gemacht,
    préparation, étapes, preparación, elaboración, instrucciones, pasos, preparazione, procedimento, istruzioni,
    bereiding, bereidingswijze, werkwijze, instructies, modo de preparo, modo de fazer, modo de preparação, preparo, preparação, instruções`),
  tips: list(`
    tips, tip, notes, note, recipe notes, cook's notes, cook's note, variations, tipps, tipp, hinweis, hinweise, notizen,
    astuce, astuces, conseil, conseils, remarques, consejo, consejos, nota, notas, consigli, consiglio, opmerkingen, notities, dica, dicas`),
};

/** What a section's heading begins with: "For the pastry". */
export const FOR_THE = list(`
  for the, to make the, für den, für die, für das, pour le, pour la, pour les, pour l', para el, para la, para los, para las,
  per il, per la, per lo, per i, per le, per gli, per l', voor de, voor het, para o, para a, para os, para as`);

/** Whole lines that head a section of ingredients, even with no colon. */
export const SECTION_NAMES = list(`
  to serve, for serving, to garnish, for garnish, to decorate, to finish, to assemble,
  filling, topping, toppings, garnish, garnishes,
  dry ingredients, wet ingredients, main ingredients, other ingredients, remaining ingredients,
  außerdem, füllung, belag`);

/** These head a section too, but may also be a food that is bought ready-made. */
export const SECTIONS_OR_FOODS = list('dough, batter, sauce, marinade, teig');

export const STEP_WORDS = list(
  'step, schritt, étape, etape, paso, passo, passaggio, stap, krok, steg, шаг',
);

/** Labels of the times that a recipe states. */
export const TIME_LABELS = {
  prepTime: list(`
    prep, prep time, preparation, preparation time, active time, hands-on time, vorbereitung, vorbereitungszeit, arbeitszeit,
    zubereitungszeit, préparation, temps de préparation, preparación, tiempo de preparación, preparazione,
    tempo di preparazione, voorbereiding, voorbereidingstijd, preparo, tempo de preparo, tempo de preparação`),
  cookTime: list(`
    cook, cook time, cooking, cooking time, bake time, baking time, kochzeit, backzeit, garzeit, cuisson, temps de cuisson,
    cocción, tiempo de cocción, cottura, tempo di cottura, kooktijd, baktijd, oventijd, bereidingstijd, cozimento, tempo de cozimento`),
  totalTime: list(`
    total, total time, time, ready in, takes, gesamtzeit, temps total, tiempo total, tempo totale, totale tijd, tempo total`),
};

export const SOURCE_LABELS = list(
  'source, from, link, quelle, fuente, fonte, bron',
);

/** What a web page goes on with once its recipe has ended. */
export const AFTER_THE_RECIPE = list(`
  nutrition, nutritional, comments, comment, reviews, leave a comment, leave a reply, leave a review,
  leave a rating, rate this, did you make, tried this, related, you may also,
  you might also, more recipes, share this, subscribe, sign up, about the author, copyright, ©, tags, filed under, video, keyword,
  nährwerte, kommentare, commentaires, comentarios, commenti, reacties, comentários`);
