import { contentsOf } from './file-contents';
import { withoutHtml } from './leftover-html';

const escaped = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const FORMATS = {
  CSV: ({ title, food, step, note, tag, makes }) =>
    `Title,Ingredients,Steps,Notes,Tags,Yield\n${title},2 ${food}; salt,${step},${note},${tag},${makes}`,
  Paprika: ({ title, food, step, note, tag, makes }) => ({
    name: title,
    ingredients: `2 ${food}\nsalt`,
    directions: step,
    notes: note,
    categories: [tag],
    servings: makes,
  }),
  Mela: ({ title, food, step, note, tag, makes }) => ({
    title,
    ingredients: `2 ${food}\nsalt`,
    instructions: step,
    notes: note,
    categories: [tag],
    yield: makes,
  }),
  Mealie: ({ title, food, step, note, tag, makes }) => ({
    name: title,
    recipe_ingredient: [
      { quantity: 2, food: { name: food } },
      { note: 'salt' },
    ],
    recipe_instructions: [{ text: step }],
    description: note,
    tags: [{ name: tag }],
    recipe_yield: makes,
  }),
  Tandoor: ({ title, food, step, note, tag, makes }) => ({
    name: title,
    steps: [
      {
        instruction: step,
        ingredients: [
          { amount: 2, food: { name: food } },
          { food: { name: 'salt' } },
        ],
      },
    ],
    description: note,
    keywords: [{ name: tag }],
    servings_text: makes,
  }),
  'JSON-LD': ({ title, food, step, note, tag, makes }) => ({
    name: title,
    recipeIngredient: [`2 ${food}`, 'salt'],
    recipeInstructions: step,
    comment: [{ name: 'Author Notes', text: note }],
    recipeCategory: tag,
    recipeYield: makes,
  }),
  'an HTML export': ({
    title,
    food,
    step,
    note,
    tag,
    makes,
  }) => `<div class="recipe">
    <div id="name">${escaped(title)}</div><a id="recipeYield">${escaped(makes)}</a>
    <li class="recipeIngredient">2 ${escaped(food)}</li><li class="recipeIngredient">salt</li>
    <li class="instruction">${escaped(step)}</li><li class="recipeNote">${escaped(note)}</li>
    <span class="recipeCategory">${escaped(tag)}</span></div>`,
};

test.each(Object.keys(FORMATS))(
  '%s loses the tags and entities in every field',
  async format => {
    const file = FORMATS[format]({
      title: '<b>Mac</b> &amp; cheese&nbsp;',
      food: '<a href=/shop>jalape&ntilde;os</a>',
      step: '<p>Boil.</p><p>Keep it <70 &deg;C.</p>',
      note: "It&#39;s from <a href='https://pies.example/?a=1&amp;b=2'>May</a>.",
      tag: 'Quick &amp; easy',
      makes: '2&nbsp;trays',
    });
    const [record] = await contentsOf(
      Buffer.from(typeof file === 'string' ? file : JSON.stringify(file)),
    );
    expect(record.read()).toMatchObject({
      categories: ['Quick & easy'],
      draft: {
        title: 'Mac & cheese',
        yieldText: '2 trays',
        ingredients: [{ quantity: 2, name: 'jalapeños' }, { name: 'salt' }],
        steps: [{ text: 'Boil.' }, { text: 'Keep it <70 °C.' }],
        tips: "It's from May (https://pies.example/?a=1&b=2).",
      },
    });
  },
);

test.each([
  ['salt &amp; pepper &lt;to taste&gt;', 'salt & pepper <to taste>'],
  ['<tr><td>2</td><td>400 g</td><td>tins</td></tr>', '2 400 g tins'],
  ['1<sup>1</sup>/<sub>16</sub> cups', '1 1/16 cups'],
  ['200<sup>0</sup>C', '200°C'],
  ['<s>200</s>150 g sugar', '150 g sugar'],
  ['<style>p { color: red }</style><p>Mix.<o:p></o:p></p>', 'Mix.'],
  ['&amp;lt;b&amp;gt;Mix&amp;lt;/b&amp;gt;<!-- ad -->', 'Mix'],
])('%j reads as its page showed it', (html, shown) => {
  expect(withoutHtml(html)).toBe(shown);
});

test.each([
  'Mac & cheese',
  'keep it <70 °C and >60 °C',
  'salt <a pinch>',
  'nuts <optional>',
  'M&Ms; nuts <optional>',
  'From May <may@pies.example>, <https://pies.example>',
  'https://pies.example/?a=1&copy=2',
  'Good cold <3\n\nFreezes well.',
])('%j stays as it was typed', typed => {
  expect(withoutHtml(typed)).toBe(typed);
  expect(withoutHtml(`<span\nclass="tip">Tip</span>\n\n${typed}`)).toBe(
    `Tip\n\n${typed}`,
  );
});
