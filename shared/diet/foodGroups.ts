/**
 * Lists are comma-separated and without accents. A `*` stands for the rest of
 * a word. English is covered well, and the commonest words of
 * German, French, Spanish, Italian, Dutch and Portuguese.
 */
interface FoodGroup {
  /** What a cook who avoids the whole group calls it. */
  names: string;
  foods: string;
  /** Words that clear the food after them, as in "vegan cheese". */
  substitutes?: string;
}

const PLANT_BASED = 'vegan*, plant based';
const MEATLESS = `${PLANT_BASED}, vegetari*, veggie, meatless, meat free`;

const PORK = `pork, bacon, ham, gammon, lard, lardon, pancetta, guanciale,
  prosciutto, chorizo, salami, pepperoni, mortadella, sausage*, schwein*,
  speck*, *schinken*, porc, jambon, cerdo, jamon, maiale, varken*, spek*,
  porco, presunto`;
const BEEF = `beef, veal, steak, sirloin, brisket, oxtail, rinder*,
  rindfleisch, kalb*, boeuf, veau, ternera, manzo, vitello, rund*`;
const POULTRY = `poultry, chicken, turkey, duck, goose, quail, pheasant,
  poussin, *hahnchen*, *huhn*, pute*, poulet, dinde, canard, pollo, pavo,
  tacchino, kip, kipfilet, frango`;
const RED_MEAT = `${PORK}, ${BEEF}, lamb, mutton, merguez, venison, lamm*,
  agneau, cordero, agnello`;
const FISH = `*fish, salmon, tuna, cod, haddock, hake, pollock, halibut,
  mackerel, sardine, anchovy, herring, trout, bass, bream, tilapia, snapper,
  sole, bonito, caviar, dashi, worcestershire, *fisch*, *lachs, lachs*,
  sardelle*, poisson, saumon, thon, cabillaud, pescado, atun, bacalao, pesce,
  tonno, salmone, acciughe, zalm*, tonijn, peixe, atum, bacalhau`;
const SHELLFISH = `shrimp, prawn, crab*, lobster, crayfish, scampi, mussel,
  clam, oyster, scallop, squid, calamar*, octopus, garnele*, crevette, moule,
  gamba, gamber*, vongole, cozze, garnalen, camarao`;
const CHEESE = `cheese, parmesan, parmigiano, pecorino, cheddar, mozzarella,
  feta, ricotta, mascarpone, gruyere, emmental*, gouda, brie, camembert,
  gorgonzola, halloumi, paneer, burrata, stilton, fontina, manchego, *kase,
  fromage, queso, formaggio, *kaas, queijo`;

export const FOOD_GROUPS: FoodGroup[] = [
  {
    names: 'meat, fleisch, viande, carne, vlees',
    foods: `${RED_MEAT}, ${POULTRY}, meatball, rabbit, liver, gelatin*, suet,
      *fleisch*, *wurst*, gehakt`,
    substitutes: MEATLESS,
  },
  { names: 'red meat', foods: RED_MEAT, substitutes: MEATLESS },
  {
    names: 'pork, schwein*, porc, cerdo, maiale, varken*, porco',
    foods: PORK,
    substitutes: `${MEATLESS}, halal, kosher, beef, lamb, chicken, turkey`,
  },
  { names: 'beef, rindfleisch, boeuf', foods: BEEF, substitutes: MEATLESS },
  { names: 'poultry, geflugel', foods: POULTRY, substitutes: MEATLESS },
  {
    names: 'fish, seafood, fisch, poisson, pescado, pesce, peixe',
    foods: FISH,
    substitutes: MEATLESS,
  },
  {
    names: 'shellfish, seafood, meeresfruchte, fruits de mer, marisco',
    foods: SHELLFISH,
    substitutes: MEATLESS,
  },
  {
    names: 'dairy, milk, lactose, milch, laktose, lait, leche, latte, melk',
    foods: `${CHEESE}, butter, buttermilk, ghee, cream, creme, yogurt,
      yoghurt, kefir, whey, custard, half and half, *milch, *sahne, *joghurt,
      *quark, schmand, beurre, yaourt, mantequilla, nata, burro, panna,
      *boter, slagroom, leite, manteiga`,
    substitutes: `${PLANT_BASED}, non dairy, dairy free`,
  },
  {
    names: 'cheese, kase, fromage, queso, formaggio, queijo',
    foods: CHEESE,
    substitutes: PLANT_BASED,
  },
  {
    names: 'egg, ei, eier, oeuf, huevo, uovo, uova, eieren, ovo',
    foods: 'yolk, mayonnaise, mayo, aioli, meringue, custard, eigelb*',
    substitutes: `${PLANT_BASED}, flax, egg free`,
  },
  { names: 'honey, honig, miel, miele, honing, mel', foods: 'honeycomb' },
  {
    names: 'gluten, wheat, weizen',
    foods: `flour, bread, breadcrumb, panko, flatbread, baguette, ciabatta,
      pita, pitta, naan, tortilla, sourdough, toast, bun, bagel, brioche,
      focaccia, croissant, biscuit, cracker, dough, filo, phyllo, pizza,
      crouton, pastry, pasta, spaghetti, penne, fusilli, rigatoni, macaroni,
      linguine, fettuccine, ravioli, tortellini, tagliatelle, lasagn*, orzo,
      gnocchi, noodle, udon, ramen, couscous, bulgur, semolina, barley, rye,
      spelt, farro, seitan, soy sauce, beer, mehl, weizen*, dinkel*, *nudeln,
      *brot, farine, harina, farina, farinha`,
    substitutes: 'gluten free, glutenfrei*',
  },
  {
    names: 'nut, tree nut, nuss, nusse, noix, noten',
    foods: `almond, walnut, hazelnut, cashew, pecan, pistachio, macadamia,
      peanut, marzipan, praline, pesto, mandel*, walnuss*, haselnuss*,
      erdnuss*, amande, noisette, almendra, nuez, nuece, mandorl*, noci,
      nocciol*, amendoa`,
    substitutes: 'nut free',
  },
  {
    names: 'peanut, groundnut, erdnuss*, cacahuete, arachid*, pinda*, amendoim',
    foods: 'satay',
  },
  { names: 'soy, soya, soja*', foods: 'tofu, tempeh, miso, edamame, tamari' },
  { names: 'sesam*', foods: 'tahini, hummus' },
  {
    names: 'mushroom, pilz*, champignon*, funghi',
    foods: 'shiitake, porcini, chanterelle, portobello, cremini, *pilz*',
  },
  {
    names: 'alcohol, alkohol, alcool',
    foods: `wine, beer, ale, stout, cider, sherry, port, marsala, vermouth,
      brandy, cognac, calvados, champagne, madeira, bourbon, gin, tequila,
      kirsch, rum, vodka, whisky, whiskey, liqueur, sake, mirin, rotwein,
      weisswein, bier, vin, vino, wijn, vinho`,
    substitutes: 'alcohol free, non alcoholic',
  },
  { names: 'onion', foods: 'shallot, scallion' },
  { names: 'tomato', foods: 'passata, marinara, ketchup' },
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

/** Names that sound like another food. The captured part is what they are. */
export const LOOKALIKES = [
  /(coconut|almond|oat|soya?|rice|cashew|nut|cocoa|apple) (?:milk|cream|butter|yogh?urt)/g,
  /(kokos|mandel|hafer|soja|reis|erdnuss)(?:milch|sahne|butter|joghurt)/g,
  /(?:lait|leche|latte|leite|creme|noix) (?:de|di|d) (cocc?o|amande|soja|muscade)/g,
  /(rice|corn|almond|chickpea|coconut|buckwheat|potato|chestnut|glass) (?:flour|noodle|pasta|tortilla)/g,
  /(?:oyster|chestnut) (mushroom)/g,
  /(?:butter|beef|lamb s?) ?(bean|tomato|lettuce)/g,
  /(?:wine|sherry|cider) (vinegar)/g,
  /(tuna|salmon|cod|fish|cauliflower|tofu|pork|lamb) steak/g,
  /(crab|lobster|coconut) meat/g,
  /(masa) harina/g,
  /(ginger) (?:beer|ale)/g,
  /cream of (tartar)/g,
  /butternut (squash)/g,
  /(buck)wheat/g,
  /(pine)apple/g,
  /(pepper)corn/g,
  /(\S+) paste\b/g,
  /(frucht)fleisch/g,
  /fleisch(tomate)/g,
];
