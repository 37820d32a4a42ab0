import { list } from '../../text/patterns';

/** Further verbs of the kitchen. Too common to mark a recipe on a page, they do tell a step from a food. */
export const EVERYDAY_VERBS = list(`
  air fry, pressure cook, blanch, broil, chuck, coat, crack, cream butter, cream together, crush, dip, dissolve, dump, fill, finish, flip, freeze, garnish with,
  keep, layer, microwave, pop, press, repeat, rest, sear, shape, squeeze in, stick in, sweat, temper, throw, top with, wait, whip, whizz, wrap,

  ajoute, couvrez, couvrir, égoutter, égouttez, enfourne, étaler, étalez, fais, fouette, incorpore, incorporer, incorporez, laisse, mets,
  mixe, mixer, mixez, monter, préchauffe, réserver, saler, salez, verse,

  cuece, dorar, echa, echar, escurrir, incorpora, mete, meter, pon, poner, remover, remueve, sofreír, sofríe, tritura, triturar,

  amalgamare, fai, fate, far, friggere, frulla, frullare, impasta, impastare, incorporare, inforna, lascia, metti, mettere, montare,
  rosolare, scola, scolare, soffriggere, stendere, taglia, unisci, versa,

  breng, doe, kneed,

  adicionar, assar, bater, coloca, colocar, cozer, cozinhar, deixa, deixar, doura, doure, frite, fritar, junta, juntar, levar,
  mexa, mexer, mistura, misturar, polvilhar, polvilhe, põe, refoga, refogar, temperar`);

/** German and Dutch end an instruction on its verb, which may have a prefix: "afgieten". */
export const LAST_VERBS = list(`
  backen, braten, dünsten, erhitzen, füllen, fügen, garen, geben, gießen, hacken, heben, heizen, kneten, kochen, köcheln, lassen, legen,
  mengen, mischen, mixen, pürieren, quirlen, reiben, rösten, schmoren, rollen, rühren, schälen, schlagen, schmecken, schmelzen, schneiden, servieren, stellen,
  streichen, streuen, verteilen, waschen, würfeln, würzen,
  bakken, doen, gieten, kloppen, kneden, koken, pureren, roeren, schillen, serveren, smelten, snijden, stampen, voegen, warmen, zetten`);

/** How a step begins that doesn't begin with its verb. */
export const STEP_OPENERS = list(`
  then, now, first, next, finally, meanwhile, when, once, after, while, just, you, i, in a, in the,
  dann, danach, zuerst, anschließend, nun, jetzt, alles, zum schluss, puis, ensuite, enfin, quand, dans un, dans une, tu, on, vous,
  luego, después, primero, cuando, ahora, mientras, en un, en una, lo, se, poi, quando, infine, intanto, prima, in una, in un, si,
  dan, daarna, eerst, vervolgens, ondertussen, depois, em seguida, primeiro, agora, em uma, numa, por fim`);

/** Prose has these, and a list of foods seldom does. */
export const PROSE_WORDS = list(`
  the, it, them, everything, until, til, till, then, together, into, dazu, erbij, der, die, das, den, dem, alles, bis, le, la, les, tout, el, los, las, todo, hasta,
  il, lo, i, gli, nel, nella, tutto, het, tot, os, tudo, até`);

/** No line ends on one of these, unless it was wrapped. */
export const DANGLING_WORDS = list(`
  and, or, the, a, of, for, into, until, at, without, und, oder, der, die, das, dem, den, einem, einer, einen, eine, zum, im,
  et, ou, de, du, des, le, la, les, à, au, un, une, dans, avec, y, el, los, las, con, del, una, e, di, il, della, nel,
  en, het, een, van, met, os, com, em, uma`);

/** No ingredient begins with one of these, unless it goes on from the line above. */
export const CONTINUING_WORDS = list(`
  and, or, plus, of, in, into, with, from, for, at, cut into, und, oder, mit, zum, et, ou, en, de, pour, y, o, para, con, e, di, per, met, em, com`);

export const PARTS_OF_A_DISH = list(`
  base, cake, crumble, crust, dressing, frosting, glaze, icing, pastry, salad, sponge, syrup, boden, guss, soße, streusel,
  appareil, garniture, glaçage, pâte, aliño, masa, relleno, farcitura, glassa, impasto, ripieno,
  beslag, bodem, deeg, saus, vulling, calda, cobertura, massa, molho, recheio`);
