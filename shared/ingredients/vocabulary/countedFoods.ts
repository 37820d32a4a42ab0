import { wordForms } from './wordForms';

/**
 * Foods that are counted, so that "1 egg" doubles to "2 eggs". A rule would
 * also make "2 broccolis" and "2 Zwiebels"; a name not listed stays as written.
 */
export const COUNTED_FOODS = wordForms(`
  anchovy/anchovies, apple(s), apricot(s), artichoke(s), aubergine(s), avocado(s), bagel(s), baguette(s),
  banana(s), bean(s), beet(s), berry/berries, biscuit(s), bone(s), breast(s), bulb(s), bun(s), cabbage(s),
  cake(s), carrot(s), cauliflower(s), chicken(s), chile(s), chili(es), chilli(es), chop(s), clementine(s),
  clove(s), cookie(s), courgette(s), crust(s), cube(s), cucumber(s), cutlet(s), date(s), drumstick(s),
  duck(s), egg(s), eggplant(s), fig(s), fillet(s), grapefruit(s), half/halves, head(s), heart(s),
  jalapeño(s), jalapeno(s), kiwi(s), leaf/leaves, leek(s), leg(s), lemon(s), lettuce(s), lime(s),
  loaf/loaves, lobster(s), mango(es), melon(s), muffin(s), mushroom(s), nectarine(s), olive(s), onion(s),
  orange(s), pancake(s), parsnip(s), peach(es), pear(s), pepper(s), pie(s), pineapple(s), pita(s), pizza(s),
  plantain(s), plum(s), pod(s), pomegranate(s), potato(es), prawn(s), pumpkin(s), radish(es), rib(s),
  roll(s), sandwich(es), sausage(s), scallion(s), scallop(s), serving(s), shallot(s), shank(s), sheet(s), shell(s),
  slice(s), sprig(s), stalk(s), steak(s), stick(s), strawberry/strawberries, tart(s), tenderloin(s),
  thigh(s), tomato(es), tortilla(s), turnip(s), wedge(s), white(s), wing(s), wrap(s), yolk(s),

  Ei(er), Zwiebel(n), Knoblauchzehe(n), Kartoffel(n), Möhre(n), Karotte(n), Zitrone(n), Apfel/Äpfel,
  Gurke(n), Tomate(n), Schalotte(n), Paprikaschote(n), Frühlingszwiebel(n), Lorbeerblatt/Lorbeerblätter,
  œuf(s), oeuf(s), oignon(s), citron(s), carotte(s), pomme(s), échalote(s), poireau(x), poivron(s), tomate(s),
  huevo(s), cebolla(s), limón/limones, zanahoria(s), patata(s), manzana(s), pimiento(s), yema(s),
  uovo/uova, cipolla/cipolle, limone/limoni, carota/carote, pomodoro/pomodori, tuorlo/tuorli, mela/mele,
  ei(eren), ui(en), citroen(en), wortel(s), tomaat/tomaten, aardappel(en), appel(s),
  ovo(s), cebola(s), limão/limões, cenoura(s), batata(s), gema(s)`);
