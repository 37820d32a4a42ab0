import { list } from '../../../text/patterns';

/** One emoji, or a part of one. */
export const EMOJI = String.raw`(?:[\u231a-\u23ff\u2600-\u27bf\u2934\u2935\u2b05-\u2b55]|\ufe0f|\u200d|[\ud83c-\ud83e][\udc00-\udfff])`;

/** How people head their lists in a message. On a web page these would say too little. */
export const CHATTY_HEADINGS = {
  Ingredients: list(`
    need, all you need, here's what you need, here's what you'll need, what i used, ingreds, ingr,
    ihr braucht, man nehme, das brauchst du, das braucht ihr, was du brauchst, was ihr braucht,
    il te faut, il faut, il vous faudra, tu auras besoin de, ce qu'il te faut, ce qu'il vous faut, les ingrédients,
    necesitas, necesitamos, necesitarás, vas a necesitar, qué necesitas, ti serve, ti servono, cosa serve, cosa ti serve, occorrente,
    nodig, wat heb je nodig, dit heb je nodig, je hebt nodig, wat je nodig hebt, você vai precisar, você vai precisar de, vais precisar de`),
  Method: list(`
    how, how to, here's how, to make, how to make them, how i made it, the how to,
    so gehts, so geht es, so wird's gemacht, so machst du es, les étapes, la préparation, réalisation, comment faire,
    modo de preparación, paso a paso, procedimiento, cómo se hace, cómo hacerlo, preparacion, elaboracion, come si fa, come fare, esecuzione,
    zo maak je het, zo maak je ze, hoe maak je het, zo doe je het, aan de slag, stappen, como fazer, como preparar, passo a passo, confeção`),
};

export const RECIPE = list(
  'recipe, rezept, recette, receta, ricetta, recept, receita',
);

/** Between "recipe" and the dish: "the recipe for the plum cake". */
export const OF_THE_DISH = list(`
  for, for the, for my, for that, for those, für, für den, für die, für das, für meinen, für meine, vom,
  de, du, des, de la, de l', d', de mon, de ma, del, de los, de las, di, della, dello, dei, delle, degli, dell', per il, per la,
  voor, voor de, voor het, van, van de, van het, do, da, dos, das`);

export const GREETINGS = list(`
  hi, hiya, hey, dear, of course, certainly, sorry, hallo, liebe, lieber, servus, huhu, salut, coucou, bonjour, bonsoir, cher, chère,
  hola, buenas, buenos días, querida, querido, claro, ciao, buongiorno, hoi, hé, lieve, olá, bom dia, boa tarde, boa noite`);

/** These greet only with a comma or the like: "Morning smoothie", "Hello Dollies" and "OK sauce" are dishes. */
export const GREETINGS_OR_NAMES = list(
  'hello, morning, good morning, sure, absolutely, ok, okay, yes, moin, guten morgen, klar, cara, caro, beste, oi',
);

export const LEAD_UPS = list(`
  here's, heres, here is, here are, here you go, here it is, as promised, this is the recipe, can you send, could you send,
  hier ist, hier das, hier kommt, hier mein, anbei, wie versprochen, voici, voilà, comme promis,
  aquí tienes, aquí va, aquí está, te paso, te dejo, te mando, ecco, eccoti, ti mando, come promesso,
  hierbij, hier is, zoals beloofd, segue, aqui está, aqui vai`);

export const SIGN_OFFS = list(`
  love, lots of love, much love, best wishes, all the best, regards, kind regards, cheers, hugs, see you, take care, xx, xxx, xoxo,
  liebe grüße, viele grüße, gruß, grüße, lg, vg, bis bald, bisous, gros bisous, bises, à bientôt, cordialement, amitiés,
  un beso, besos, besitos, un abrazo, saludos, un bacio, un abbraccio, saluti, a presto,
  groetjes, groeten, liefs, met vriendelijke groet, beijo, beijos, beijinhos, bjs, abraço, abraços, um abraço`);

/** What a line begins with that is said to the reader, and isn't about cooking. */
export const PLEASANTRIES = list(`
  enjoy your, happy baking, happy cooking, hope you, i hope, let me know, good luck, thanks, thank you,
  follow me, follow us, follow for, save this recipe, save this post, save this for your, save for later, tag a, tag me, tag someone,
  comment below, link in bio, full recipe, recipe below, recipe by, recipe from, recipe inspired, inspired by, adapted from,
  guten appetit, lasst es euch, lass es dir, gutes gelingen, viel spaß, danke, folge mir, folgt mir, speicher dir, speichere dir,
  bon appétit, bonne dégustation, régalez-vous, merci, abonne-toi, abonnez-vous, enregistre, tu me diras,
  buen provecho, que aproveche, a disfrutar, gracias, sígueme, guarda esta receta, guarda la receta, ya me dirás, espero que,
  buon appetito, grazie, seguimi, salva la ricetta, fammi sapere, fatemi sapere,
  eet smakelijk, smakelijk, succes, bedankt, dank je, dankjewel, volg me, volg mij, sla dit recept,
  bom apetite, obrigada, obrigado, gostou, me segue, me siga, já salva, salva essa, salve essa, marca aquela, marca aquele`);

/** Labels of what is worth keeping, but is neither an ingredient nor a step. */
export const ASIDE_LABELS = list(`
  storage, to store, to freeze, equipment, tools, nutrition, nutrition facts, macros, calories, per serving, macros per serving, nutrition per serving,
  aufbewahrung, haltbarkeit, nährwerte, kalorien, pro portion, nährwerte pro portion, conservation, matériel, ustensiles, valeurs nutritionnelles,
  conservación, utensilios, calorías, truco, conservazione, valori nutrizionali, calorie, bewaren, voedingswaarden, voedingswaarde, conservação, calorias`);
