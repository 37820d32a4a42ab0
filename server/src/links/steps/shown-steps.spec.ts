import {
  expectTart,
  INGREDIENTS,
  items,
  LINES,
  linesOf,
  METHOD,
  ol,
  paragraphs,
  read,
  sectionsOf,
  STEPS,
  stepsOf,
  ul,
} from '../../../test/tart-page';

const [RUB, BAKE] = STEPS;
const LIST = `<h1>Tart</h1><h2>Ingredients</h2>${ul(LINES)}`;
const CHAT = 'My aunt brought one to every birthday that I can remember.';
const numbered = mark => STEPS.map((step, at) => mark(at + 1, step));

describe('the whole method is read, and no more,', () => {
  test.each([
    ['with its first step as bare text', `${RUB}<p>${BAKE}</p>`],
    ['with a closing paragraph', `<ul><li>${RUB}</li></ul><p>${BAKE}</p>`],
    [
      'with tips below it',
      `<ul>${items(STEPS)}</ul><h4>Tips</h4><p>Serve it warm with cold cream.</p>`,
    ],
    [
      'with a footnote below it',
      `<ul>${items(STEPS)}</ul><p>* Bake it blind for a crisper base.</p>`,
    ],
    [
      'with each step under its own foods',
      STEPS.map(
        step => `<p class="step__ingredients">3 eggs</p><p>${step}</p>`,
      ).join(''),
    ],
    [
      'around advertisements and credits',
      `<p>${RUB}</p><p>- Anzeige -</p><p>Photo: May Lee</p><p>${BAKE}</p>`,
    ],
    [
      'with a word that opens an explanation',
      `<p>${RUB.replace('butter', '<button>butter</button>')}</p><p>${BAKE}<button>Start timer</button></p>`,
    ],
  ])('%s', (_layout, method) => {
    expectTart(`${INGREDIENTS}<div class="method">${method}</div>`);
  });

  test('under a heading that is repeated for each part', () => {
    expectTart(
      INGREDIENTS +
        STEPS.map(step => `<h2>Method</h2><ol><li>${step}</li></ol>`).join(''),
    );
  });

  test('from several boxes of a kind', () => {
    const steps = [...STEPS, 'Leave it to cool.', 'Serve it in thin slices.'];
    const box = texts => `<div class="text"><p>${texts.join('<p>')}</div>`;
    const draft = read(
      INGREDIENTS +
        box(steps.slice(0, 3)) +
        box([steps[3], 'Thanks for reading this far.']),
    );
    expect(stepsOf(draft)).toEqual(steps);
  });

  test('with a step that begins like a credit', () => {
    const steps = [...STEPS, 'Photo: crimp the edge like this, then chill it.'];
    const draft = read(`${INGREDIENTS}<ol class="method">${items(steps)}</ol>`);
    expect(stepsOf(draft)).toEqual(steps);
  });

  test('in a language whose verbs are unknown, if it uses the ingredients', () => {
    const list = `<h2>Hozzávalók</h2><ul>${items(['3 db tojás', '100 g cukor', '200 g liszt'])}</ul>`;
    const method =
      'A tojásokat a cukorral habosra verjük, aztán beleszitáljuk a lisztet.';
    const chat =
      'Ezt a süteményt még a nagymamámtól tanultam egy hosszú nyári délutánon.';
    expect(stepsOf(read(`${list}<p>${method}</p>`))).toEqual([method]);
    expect(read(`${list}<p>${chat}</p>`)).toBeNull();
  });
});

describe('of several lists, the method is picked', () => {
  const retold = [
    'Rub that cold butter into your flour with a light hand.',
    'Whisk the eggs and the cream while you wait.',
    'Bake it until the kitchen smells wonderful.',
  ];

  test.each([
    [
      'over its retelling in the story',
      `<h2>How to make tart</h2>${ol(retold)}${LIST}<h2>Method</h2>${ul(STEPS)}`,
    ],
    [
      'over advice that names more foods',
      `${LIST}<h2>Method</h2>${ol(STEPS)}<h2>Make it your own</h2>${ul(retold)}`,
    ],
    [
      "over a form's instructions",
      `${LIST}${ol(STEPS)}<form class="instructions">${paragraphs(['Click a folder to add this page to it.'])}</form>`,
    ],
    [
      "over a reader's own way",
      `${LIST}${paragraphs(STEPS)}<h2>Comments</h2><div class="comment">${ol(retold)}</div>`,
    ],
    [
      'over a step-by-step view',
      `${METHOD}<p>Cook along</p><p>Keep awake</p>${INGREDIENTS}<div class="step"><p>${BAKE}</p></div>`,
    ],
    [
      'far below the ingredients, with no heading',
      `${LIST}<h2>Meet the cook today</h2>${ul(Array(20).fill('Menu'))}<div>${ol(STEPS)}</div>`,
    ],
    [
      'below some history',
      `${LIST}<h3>Where does it come from?</h3><p>${CHAT}</p><h3>At the stove</h3>${paragraphs(STEPS)}`,
    ],
  ])('%s', (_rival, html) => {
    expectTart(html);
  });
});

describe('numbers tell where the method begins and ends', () => {
  test.each([
    ['typed', (number, step) => `<p>${number}. ${step}</p>`],
    [
      'as headings',
      (number, step) => `<div><h3>Step ${number}</h3><p>${step}</p></div>`,
    ],
    [
      'in boxes',
      (number, step) =>
        `<div><div class="n">${number}</div><p>${step}</p></div>`,
    ],
  ])('%s', (_how, mark) => {
    expectTart(
      `${LIST}<h2>Method</h2><p>${CHAT}</p>${numbered(mark).join('')}<p>${CHAT}</p>`,
    );
  });

  test('though a step opens with an amount of 1', () => {
    const steps = [
      'Den Ofen vorheizen.',
      '1 EL Butter erhitzen.',
      'Die Eier dazugeben.',
      'Alles gut durchbacken.',
    ];
    const boxes = steps.map((step, at) => `<div>${at + 1}</div><p>${step}</p>`);
    expect(
      stepsOf(read(`${LIST}<h2>Zubereitung</h2>${boxes.join('')}`)),
    ).toEqual(steps);
  });

  test('though a command stands outside them', () => {
    const [first, last] = ['Heat the oven to 180 °C.', 'Serve it warm.'];
    const steps = [
      first,
      ...numbered((number, step) => `${number}. ${step}`),
      last,
    ];
    expect(stepsOf(read(`${LIST}<h2>Method</h2>${paragraphs(steps)}`))).toEqual(
      [first, ...STEPS, last],
    );
  });
});

describe('what stands beside the steps is no step', () => {
  test.each([
    [
      'their foods',
      ol(STEPS.map(step => `<p>${step}</p><div>200 g flour, 3 eggs</div>`)),
    ],
    [
      'a hidden copy of each',
      STEPS.map(step => `<p>${step}</p><p hidden>${step}</p>`).join(''),
    ],
  ])('%s', (_what, method) => {
    expectTart(`${INGREDIENTS}<div class="method">${method}</div>`);
  });

  test.each([
    [
      'in list items',
      ol([`<h3>Rub</h3><p>${RUB}</p>`, `<h3>Bake</h3><p>${BAKE}</p>`]),
    ],
    ['in bold', paragraphs(['<b>Rub</b>', RUB, '<b>Bake</b>', BAKE])],
  ])('their titles, %s', (_how, method) => {
    const { steps } = expectTart(`${LIST}<h2>Method</h2>${method}`);
    expect(sectionsOf(steps)).toEqual(['Rub', 'Bake']);
  });

  test.each([
    ['<p>TOP TIP: Use cold butter.</p>', 'TOP TIP: Use cold butter.'],
    [
      `<h3>Variations</h3>${paragraphs(['Add plums.', 'Use lard.'])}`,
      'Add plums.\nUse lard.',
    ],
  ])('notes, which become the tips: %s', (notes, tips) => {
    const draft = expectTart(
      `${INGREDIENTS}<div class="method">${paragraphs(STEPS)}${notes}</div>`,
    );
    expect(draft.tips).toBe(tips);
  });
});

test('a plea to follow the writer is neither a step nor a tip', () => {
  const plea =
    'Follow me on Instagram for a new idea on every day of the week!';
  expect(expectTart(LIST + paragraphs([...STEPS, plea])).tips).toBeNull();
});

describe('no step is lost', () => {
  test.each([
    ['above a numbered list', `<p>${RUB}</p>${ol([BAKE])}`],
    ['below one', `${ol([RUB])}<p>${BAKE}</p>`],
    ['after a video', `<p>${RUB}</p><h3>Video</h3><p>${BAKE}</p>`],
    [
      'in a second list of another make',
      `${ol([RUB])}<ol class="more">${items([BAKE])}</ol>`,
    ],
  ])('%s', (_where, method) => {
    expectTart(`${INGREDIENTS}<div class="method">${method}</div>`);
  });

  test.each([
    ['paragraphs', tip => `<p>${RUB}</p>${tip}<p>${BAKE}</p>`],
    ['lists', tip => `${ol([RUB])}${tip}<ol start="2">${items([BAKE])}</ol>`],
  ])('around a tip between two %s', (_what, around) => {
    const tip = 'A fork works best for this.';
    const draft = read(
      `${LIST}<h2>Method</h2>${around(`<h4>Tip</h4><p>${tip}</p>`)}`,
    );
    expect(stepsOf(draft)).toEqual([RUB, tip, BAKE]);
  });

  test('that opens like a heading', () => {
    const steps = [
      RUB,
      'Tip in the eggs and 250 ml cream.',
      'Leave a few minutes to cool',
      'Share between bowls',
    ];
    expect(stepsOf(read(`${LIST}<h2>Method</h2>${ol(steps)}`))).toEqual(steps);
  });

  test('in the second of two headed parts', () => {
    expectTart(
      `${LIST}<h2>Make the base</h2>${ol([RUB])}<h2>Make the top</h2>${ol([BAKE])}`,
    );
  });

  test('under a heading above the method', () => {
    const { steps } = expectTart(
      `${LIST}<h2>The day before</h2><p>${RUB}</p><h2>Method</h2><p>${BAKE}</p>`,
    );
    expect(steps[0].section).toBe('The day before');
  });

  test('between the ingredients of two parts', () => {
    const more = ['2 plums', '20 g sugar'];
    const top = [
      'Slice the plums over the top.',
      'Sprinkle them with the sugar.',
    ];
    const part = (foods, steps) =>
      `<div class="part"><ul class="foods">${items(foods)}</ul></div>${paragraphs(steps)}`;
    const draft = read(`<main>${part(LINES, STEPS)}${part(more, top)}</main>`);
    expect([linesOf(draft), stepsOf(draft)]).toEqual([
      [...LINES, ...more],
      [...STEPS, ...top],
    ]);
  });

  test('where a short step echoes the first', () => {
    const steps = [
      'Warm the jars in the oven while you cook the plums in a wide pan.',
      'Stir the plums over a low heat until they fall apart completely.',
      'Warm the jars.',
      'Stir the plums.',
      'Fill the jars with the plums.',
    ];
    expect(
      stepsOf(read(`${INGREDIENTS}<div class="method">${ol(steps)}</div>`)),
    ).toEqual(steps);
  });

  test('whose verbs are known only by their endings', () => {
    const steps = [
      'Sablez la farine avec le beurre bien froid.',
      'Garnissez le moule, puis dorez la tarte au four.',
    ];
    expect(stepsOf(read(ul(LINES) + paragraphs(steps)))).toEqual(steps);
  });
});
