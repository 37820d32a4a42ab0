import fc from 'fast-check';
import { findForbidden } from './findForbidden';
import { FOOD_GROUPS } from './foodGroups';

const avoiding = (food, line) =>
  findForbidden([line], { diet: null, avoidFoods: [food] });
const eating = (diet, line) => findForbidden([line], { diet, avoidFoods: [] });

describe('the avoid list', () => {
  test.each([
    ['Mushrooms', '200 g mushroom, sliced'],
    ['tomato', '2 Tomatoes'],
    ['anchovies', '1 anchovy fillet'],
    ['creme fraiche', '2 tbsp crème fraîche'],
    ['nuts', '50 g flaked almonds'],
    ['nuts', '2 tbsp peanut butter'],
    ['nuts', '200 ml almond milk'],
    ['shellfish', '12 king prawns'],
    ['seafood', '2 cod fillets'],
    ['dairy', 'a knob of butter'],
    ['dairy', 'butter (or vegan spread)'],
    ['gluten', '300 g spaghetti'],
    ['eggs', '3 tbsp mayonnaise'],
    ['cilantro', 'fresh coriander'],
    ['chillies', '1 red chili'],
    ['berries', '100 g raspberries'],
    ['peanut butter', '1 tbsp peanut butter'],
    ['olives, capers', '1 tbsp capers'],
    ['Zwiebeln', '1 Bund Frühlingszwiebeln'],
    ['Erdnüsse', '2 EL Erdnussbutter'],
    ['Pilze', '20 g getrocknete Steinpilze'],
    ['грибы', '200 г грибов'],
    ['豆腐', '木綿豆腐 1丁'],
    ['peppers', '2 peppers, sliced'],
    ['peppers', '1 red pepper'],
    ['olive oil', '2 tbsp olive oil'],
    ['nuts', '1 gluten-free walnut loaf'],
    ['nuts', 'for the topping: walnuts'],
    ['dairy', '200 g cooked rice, butter stirred in'],
    ['dairy', '1 cup half and half'],
    ['dairy', '200 ml lactose-free milk'],
    ['meat', 'vegan mayo and bacon'],
    ['eggs', '2 eggs free-range'],
    ['lattosio', '50 g di burro'],
    ['frutos secos', '30 g de avellanas'],
    ['zuivel', '200 ml kookroom'],
    ['ovos', '2 gemas'],
    ['garlic', '2 gousses d’ail'],
  ])('%s rules out %s', (food, line) => {
    expect(avoiding(food, line)?.text).toBe(line);
  });

  test.each([
    ['egg', '1 eggplant'],
    ['nuts', 'a pinch of nutmeg'],
    ['nuts', '1 butternut squash'],
    ['nuts', '400 ml coconut milk'],
    ['butter', '1 butternut squash'],
    ['peas', '2 peaches'],
    ['ham', '250 g champignons'],
    ['apples', '1 pineapple'],
    ['corn', '6 black peppercorns'],
    ['rice', '1 liquorice stick'],
    ['pasta', '1 tbsp tomato paste'],
    ['dairy', '400 ml coconut milk'],
    ['dairy', '1 tin butter beans'],
    ['lactose', '200 ml lactose-free milk'],
    ['gluten', '300 g gluten-free pasta'],
    ['gluten', '200 g rice noodles'],
    ['shellfish', '150 g oyster mushrooms'],
    ['peanut butter', '30 g butter'],
    ['(.*)', '1 leek'],
    ['olives', '2 tbsp olive oil'],
    ['olives', '2 c. à s. d’huile d’olive'],
    ['peppers', 'salt and black pepper'],
    ['sugar', '100 g sugar snap peas'],
    ['dairy', '200 ml plant milk'],
    ['dairy', '2 tbsp nutritional yeast (instead of parmesan)'],
    ['dairy', '20 cl de lait d’avoine'],
    ['dairy', '80 g de queso vegano'],
    ['dairy', '2 cucchiai di burro di arachidi'],
    ['Laktose', '200 ml laktosefreie Milch'],
    ['eggs', '1 tbsp egg replacer'],
    ['gluten', '300 g penne (gluten-free)'],
    ['gluten', '200 g gluten-free all-purpose flour'],
    ['gluten', 'salt, for the pasta'],
    ['gluten', '200 g di farina senza glutine'],
    ['gluten', '2 cucharadas de pasta de tomate'],
    ['nuts', 'une noix de beurre'],
    ['nuts', 'una pizca de nuez moscada'],
    ['shellfish', 'beurre pour le moule'],
    ['fish', '2 tbsp curry paste (without fish sauce)'],
  ])('%s allows %s', (food, line) => {
    expect(avoiding(food, line)).toBeUndefined();
  });

  test('every listed food is found under its group’s name', () => {
    const items = list => list.replaceAll('*', '').split(/,\s*/);
    const missed = FOOD_GROUPS.flatMap(({ names, foods }) =>
      items(`${names}, ${foods}`).filter(
        food => !avoiding(items(names)[0], `100 g ${food}`),
      ),
    );
    expect(missed).toEqual([]);
  });

  test('a food is found as the cook spelled it, and no text throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        const food = `kale ${text}`;
        expect(avoiding(food, `2 cups ${food}`)).toBeDefined();
      }),
      { seed: 3 },
    );
  });
});

describe('a diet', () => {
  test.each([
    ['Vegetarian', '500 ml chicken stock', 'meat'],
    ['vegetarian', '1 tbsp fish sauce', 'seafood'],
    ['vegetarisch', '300 g Hackfleisch', 'meat'],
    ['végétarien', '100 g de lardons', 'meat'],
    ['vegan', '1 tsp honey', 'honey'],
    ['halal', '100 ml white wine', 'alcohol'],
    ['low carb, gluten-free', '2 tbsp flour', 'gluten'],
    ['no pork', '4 rashers bacon', 'pork'],
    ['no nuts or olives please', '10 green olives', 'olives'],
    ['vegetarian and not spicy', '80 g ham', 'meat'],
    ['vegetarian, but fish is fine', '80 g ham', 'meat'],
    ['vegan but no tofu', '200 g tofu', 'tofu'],
    ['vegetarisch', '500 ml kippenbouillon', 'meat'],
    ['vegetariano', '200 g di salsiccia', 'meat'],
    ['laktosefrei', '200 ml Sahne', 'laktose'],
    ['sans gluten et sans lactose', '20 g de beurre', 'lactose'],
  ])('%s rules out %s', (diet, text, food) => {
    expect(eating(diet, text)).toEqual({ text, food });
  });

  test.each([
    ['vegetarian', '4 vegetarian sausages'],
    ['vegetarian', '2 beef tomatoes'],
    ['vegetarian', "50 g lamb's lettuce"],
    ['vegetarisch', '3 Fleischtomaten'],
    ['vegan', '100 g vegan cream cheese'],
    ['pescatarian', '2 tuna steaks'],
    ['pescatarian', '200 g crab meat'],
    ['halal', '1 tbsp red wine vinegar'],
    ['non-vegetarian', '1 chicken'],
    ['vegetarian, but fish is fine', '2 salmon fillets'],
    ['low carb', '300 g beef'],
    ['mostly vegan', '2 eggs'],
    ['vegetarian or fish', '2 cod fillets'],
    ['no more than 30 minutes', 'salt, plus more to taste'],
    ['no fresh herbs', '20 g fresh ginger'],
    ['eggs free-range please', '2 eggs'],
    ['vegetarisch', '250 g Rundkornreis'],
    ['vegetarisch', '2 Hühnereier'],
    ['vegetarisch', '1 ui, fijn gehakt'],
    ['vegetarian', '1 tsp poultry seasoning'],
  ])('%s allows %s', (diet, line) => {
    expect(eating(diet, line)).toBeUndefined();
  });

  test('counts when it is only in the note of a request', () => {
    const wishes = { diet: null, avoidFoods: [], note: 'quick, vegetarian' };
    expect(findForbidden(['1 leek', '80 g ham'], wishes)?.text).toBe(
      '80 g ham',
    );
  });
});
