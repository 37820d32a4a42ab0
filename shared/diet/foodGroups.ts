/**
 * Each field is a list for `wordPattern`, in English, German, French, Spanish,
 * Italian, Dutch and Portuguese.
 */
interface FoodGroup {
  /** What a cook who avoids the whole group calls it. */
  names: string;
  foods: string;
  /** Words that clear the food beside them, as in "vegan cheese". */
  substitutes?: string;
}

const PLANT_BASED = 'vegan*, plant based, pflanzlich*, vegetal*, plantaardig*';
const MEATLESS = `${PLANT_BASED}, vegetari*, veggie, vega, meatless, meat free`;

const PORK = `pork, bacon, ham, gammon, lard, lardon, pancetta, guanciale,
  prosciutto, chorizo, salami, pepperoni, mortadella, sausage*, schwein*,
  *speck, speckwurfel, speckscheiben, *schinken*, bratwurst*, kasseler, porc,
  jambon, sauciss*, cerdo, jamon, tocino, panceta, salchich*, maiale, salsicc*,
  salame, lardo, strutto, varken*, *spek, spekjes, spekblokjes, spekreepjes,
  hamblokjes, rookworst, porco, presunto, toucinho, linguica, chourico`;
const BEEF = `beef, veal, steak, sirloin, brisket, oxtail, rind*fleisch,
  rinder*, kalb*, boeuf, veau, ternera, manzo, vitello, bovino, runder*,
  rundvlees, kalf*, biefstuk*, vitela`;
const POULTRY = `poultry, chicken, turkey, duck, goose, quail, pheasant,
  poussin, *hahnchen*, *huhn, huhnchen*, huhnerb*, huhnerf*, geflugel*, pute*,
  ente, entenb*, poulet, volaille, dinde, canard, pollo, pavo, pato, tacchino,
  anatra, kip, kipfilet*, kipdij*, kippen*, kalkoen*, frango, galinha`;
const RED_MEAT = `${PORK}, ${BEEF}, lamb, mutton, merguez, venison, lamm*,
  agneau, cordero, agnello, lamsbout, lamskotelet*, borrego, cordeiro`;
const FISH = `*fish, salmon, tuna, cod, haddock, hake, pollock, halibut,
  mackerel, sardine, anchovy, herring, trout, bass, bream, tilapia, snapper,
  sole, bonito, caviar, dashi, worcestershire, *fisch*, *lachs, lachs*,
  sardelle*, forelle*, kabeljau*, hering*, poisson, saumon, thon, cabillaud,
  anchois, truite, pescado, atun, bacalao, merluza, anchoa, sardina, pesce,
  tonno, salmone, acciug*, alici, merluzzo, baccala, *zalm*, tonijn*, vissaus,
  visfilet*, visbouillon, ansjovi*, peixe, atum, bacalhau, salmao, sardinha`;
const SHELLFISH = `shrimp, prawn, crab*, lobster, crayfish, scampi, mussel,
  clam, oyster, scallop, squid, calamar*, octopus, *garnele*, *muscheln, krabben,
  crevette, moule, saint jacques, gamba, camaron*, langostino, mejillon*, almeja,
  pulpo, gamber*, vongole, cozze, polpo, garnalen, mosselen, camarao, camaroes,
  ameijoa`;
const CHEESE = `cheese, parmesan, parmigiano, pecorino, cheddar, mozzarella,
  feta, ricotta, mascarpone, gruyere, emmental*, gouda, brie, camembert,
  gorgonzola, halloumi, paneer, burrata, stilton, fontina, manchego, grana, provolone,
  comte, *kase,
  fromage, queso, formaggio, *kaas, queijo`;

export const FOOD_GROUPS: FoodGroup[] = [
  {
    names: 'meat, fleisch, viande, carne, vlees',
    foods: `${RED_MEAT}, ${POULTRY}, meatball, rabbit, liver, gelatin*, suet,
      *fleisch*, *wurst*, hack, lapin, conejo, coniglio, *vlees, *worst*, gehaktbal*,
      g gehakt, gram gehakt`,
    substitutes: MEATLESS,
  },
  { names: 'red meat', foods: RED_MEAT, substitutes: MEATLESS },
  {
    names: 'pork, schwein*, porc, cerdo, maiale, varken*, porco',
    foods: PORK,
    substitutes: `${MEATLESS}, halal, kosher, beef, lamb, chicken, turkey`,
  },
  {
    names: 'beef, rindfleisch, boeuf, ternera, manzo, rundvlees',
    foods: BEEF,
    substitutes: MEATLESS,
  },
  { names: 'poultry, geflugel', foods: POULTRY, substitutes: MEATLESS },
  {
    names: 'fish, seafood, fisch, poisson, pescado, pesce, vis, peixe',
    foods: FISH,
    substitutes: MEATLESS,
  },
  {
    names: `shellfish, seafood, meeresfruchte, fruits de mer, crustace, marisco,
      frutti di mare, crostacei, schaaldieren, frutos do mar`,
    foods: SHELLFISH,
    substitutes: MEATLESS,
  },
  {
    names: `dairy, dairy product, milk, lactose, milch, milchprodukte, laktose,
      lait, produits laitiers, leche, lacteo, lactosa, latte, latticini,
      lattosio, melk, zuivel, leite, laticinio`,
    foods: `${CHEESE}, butter, buttermilk, ghee, cream, creme, yogurt,
      yoghurt, kefir, whey, custard, half and half, *milch, *sahne, *joghurt,
      *quark, schmand, *rahm, butterschmalz, beurre, yaourt, mantequilla, nata,
      yogur, burro, panna, *boter, karnemelk, slagroom, kookroom, zure room,
      manteiga, iogurte`,
    substitutes: `${PLANT_BASED}, non dairy, nondairy, dairy free, milchfrei*`,
  },
  {
    names: 'cheese, kase, fromage, queso, formaggio, kaas, queijo',
    foods: CHEESE,
    substitutes: PLANT_BASED,
  },
  {
    names: 'egg, ei, eier, oeuf, huevo, uovo, uova, eieren, ovo',
    foods: `yolk, mayo*, maionese, aioli, meringue, custard, eigelb*, eiweiss,
      eiernudeln, huhnerei*, yema, tuorl*, album*, eidooier*, eiwit*, gema`,
    substitutes: `${PLANT_BASED}, flax, flaxseed, chia, eggless, egg substitute`,
  },
  {
    names: 'honey, honig, miel, miele, honing, mel',
    foods: 'honeycomb, *honig',
    substitutes: PLANT_BASED,
  },
  {
    names: 'gluten, glutine, wheat, weizen, ble, trigo, frumento, tarwe',
    foods: `flour, bread, breadcrumb, panko, flatbread, baguette, ciabatta,
      pita, pitta, naan, tortilla, sourdough, toast, bun, bagel, brioche,
      focaccia, croissant, biscuit, cracker, dough, filo, phyllo, pizza,
      crouton, pastry, pasta, spaghetti, penne, fusilli, rigatoni, macaroni,
      linguine, fettuccine, ravioli, tortellini, tagliatelle, lasagn*, orzo,
      gnocchi, noodle, udon, ramen, couscous, bulgur, semolina, barley, rye,
      spelt, farro, seitan, soy sauce, beer, mehl, weizen*, dinkel*, *nudeln,
      *brot, *brotchen, semmelbrosel, paniermehl, blatterteig, sojasauce, farine,
      pain, chapelure, semoule, harina, pan rallado, espagueti, farina, pane,
      pangrattato, semola, bloem, tarwe*, *brood, paneermeel, bladerdeeg, farinha,
      de pao, macarrao`,
    substitutes: `gluten free, gf, glutenfrei*, sans gluten, sin gluten,
      senza glutine, glutenvrij*, sem gluten`,
  },
  {
    names: `nut, tree nut, nuss, nusse, noix, fruits a coque, nuez, nueces,
      frutos secos, noci, frutta a guscio, noten, nozes`,
    foods: `almond, walnut, hazelnut, pecan, macadamia,
      peanut, marzipan, praline, pesto, mandel*, walnuss*, haselnuss*,
      erdnuss*, cashew*, pistaz*, pinienkern*, amande*, noisette, pistach*,
      cacahuete, almendra, avellana, anacard*, mandorl*, nocciola, nocciole,
      pistacchi*, pinoli, arachid*, walno*, hazelno*, pinda*, amendoa, amendoim,
      avela`,
    substitutes: 'nut free',
  },
  {
    names: 'peanut, groundnut, erdnuss*, cacahuete, arachid*, pinda*, amendoim',
    foods: 'satay',
  },
  { names: 'soy, soya, soja*', foods: 'tofu, tempeh, miso, edamame, tamari' },
  { names: 'sesam*', foods: 'tahini, hummus' },
  {
    names: `mushroom, pilz*, *champignon*, champinon*, seta, hongo, funghi,
      paddenstoel*, cogumelo`,
    foods: 'shiitake, porcini, chanterelle, portobello, cremini, *pilz*',
  },
  {
    names: 'alcohol, alkohol, alcool',
    foods: `wine, beer, ale, stout, cider, sherry, port, marsala, vermouth,
      brandy, cognac, calvados, champagne, madeira, bourbon, gin, tequila,
      kirsch, rum, vodka, whisky, whiskey, liqueur, sake, mirin, rotwein,
      weisswein, wein, bier, vin, biere, rhum, vino, cerveza, birra, wijn, vinho,
      cerveja`,
    substitutes: 'alcohol free, non alcoholic, alkoholfrei*',
  },
  {
    names: 'onion, zwiebel*, oignon, cebolla, cipoll*, ui, uien, cebola',
    foods:
      'shallot, scallion, *zwiebel*, schalotte*, echalote, scalogn*, sjalot*',
  },
  {
    names: 'garlic, knoblauch*, ail, ajo, aglio, knoflook*, alho',
    foods: 'aioli',
  },
  {
    names: 'bell pepper, capsicum',
    foods:
      'red pepper, green pepper, yellow pepper, orange pepper, sweet pepper, mixed pepper',
  },
  {
    names: 'tomato, tomate, tomaten, pomodor*, tomaat',
    foods: '*tomate*, passata, marinara, ketchup',
  },
  {
    names: 'chili, chilli, chillies, chile',
    foods: 'jalapeno, cayenne, sriracha',
  },
  { names: 'citrus', foods: 'lemon, lime, orange, grapefruit, mandarin' },
  { names: 'coriander, cilantro', foods: 'koriander' },
  { names: 'aubergine, eggplant', foods: 'brinjal' },
  { names: 'courgette, zucchini', foods: 'zucchine' },
  { names: 'prawn, shrimp', foods: 'scampi' },
];
