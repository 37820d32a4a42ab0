/**
 * Names for one food, as `foodKey` writes them: singular, in lower case and
 * without hyphens. The first of each group stands for the others.
 */

/** These mean the same inside any name: baby zucchini are baby courgettes. */
export const SAME_WORDS = `
  aubergine = eggplant, courgette = zucchini, rocket = arugula, swede = rutabaga,
  spring onion = scallion = green onion, beetroot = beet, celeriac = celery root,
  bell pepper = capsicum = sweet pepper, coriander = cilantro, mangetout = snow pea,
  pak choi = bok choy = bok choi = pak choy, broad bean = fava bean,
  green bean = french bean = string bean, chickpea = chick pea = garbanzo bean,
  butter bean = lima bean, haricot bean = navy bean, oeuf = œuf, boeuf = bœuf,
  chili = chilli = chile = chilly = chily = chili pepper = chilli pepper = chile pepper,
  prawn = shrimp, fillet = filet,
  minced beef = ground beef = beef mince, minced pork = ground pork = pork mince,
  minced lamb = ground lamb = lamb mince, minced turkey = ground turkey = turkey mince,
  minced chicken = ground chicken = chicken mince, yogurt = yoghurt,
  double cream = heavy cream = heavy whipping cream, single cream = light cream,
  sour cream = soured cream, parmesan = parmigiano reggiano = parmigiano,
  icing sugar = powdered sugar = confectioner sugar,
  caster sugar = castor sugar = superfine sugar, self raising = self rising,
  wholemeal = whole wheat = wholewheat, cornstarch = corn starch = cornflour,
  baking soda = bicarbonate of soda = bicarb soda, breadcrumb = bread crumb,
  filo = phyllo, pita = pitta, lasagne = lasagna, stock = broth, canned = tinned,
  rapeseed oil = canola oil, soy sauce = soya sauce, flaxseed = flax seed = linseed`;

/** These mean the same only as the whole name: sugar is white, but brown sugar isn't. */
export const SAME_NAMES = `
  flour = plain flour = all purpose flour, sugar = granulated sugar = white sugar,
  salt = table salt = fine salt, pepper = black pepper = ground pepper = ground black pepper,
  white pepper = ground white pepper, cayenne = cayenne pepper,
  chili flake = red chili flake = dried chili flake = red pepper flake = crushed red pepper
    = crushed red pepper flake,
  red pepper = red bell pepper, green pepper = green bell pepper,
  yellow pepper = yellow bell pepper, onion = yellow onion = brown onion,
  fennel = fennel bulb, ginger = ginger root = root ginger, egg yolk = yolk,
  ketchup = tomato ketchup, parsley = parsley leaf = flat leaf parsley = italian parsley,
  basil = basil leaf, coriander = coriander leaf, mint = mint leaf, rosemary = rosemary leaf,
  sage = sage leaf, spinach = spinach leaf, thyme = thyme leaf, rocket = rocket leaf,
  cheddar = cheddar cheese, feta = feta cheese, gruyere = gruyere cheese,
  mascarpone = mascarpone cheese, mozzarella = mozzarella cheese,
  parmesan = parmesan cheese, ricotta = ricotta cheese`;
