import fc from 'fast-check';
import { formatMinutes } from '../../../../shared/recipes/durations';
import { draftSchema } from '../../../../shared/schemas/recipe';
import {
  expectTart,
  items,
  LINES,
  read,
  script,
  sectionsOf,
  STEPS,
  stepsOf,
  TART,
  tartWith,
} from '../../../test/tart-page';

describe('JSON-LD', () => {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...TART });

  test.each([
    [
      'after other blocks',
      script({ '@type': 'BreadcrumbList' }) +
        script({ '@type': 'Organization' }) +
        script(TART),
    ],
    [
      'after a block that is beyond repair',
      script('{"a": }} <') + script(TART),
    ],
    ['after a teaser', script([{ '@type': 'Recipe', name: 'Soup' }, TART])],
    [
      'nested in a graph',
      script({
        '@graph': [{ mainEntity: { ...TART, '@type': ['Recipe', 'Article'] } }],
      }),
    ],
    [
      'with a trailing comma and a raw line break',
      script(json.replace('"]', '",]').replace('200 g', '200\ng')),
    ],
    ['inside comment marks', script(`//<![CDATA[\n${json};\n//]]>`)],
    [
      'in a string of JavaScript',
      `<script>chunks.push([1,${JSON.stringify(json)}])</script>`,
    ],
    [
      'with its lists as strings',
      tartWith({
        recipeIngredient: LINES.join('<br>'),
        recipeInstructions: `<ol>${items(STEPS)}</ol>`,
      }),
    ],
  ])('is found %s', (_where, html) => {
    expectTart(html);
  });

  test('steps nested in sections keep their order and headings', () => {
    const section = (name, texts) => ({
      '@type': 'HowToSection',
      name,
      itemListElement: texts.map(text => ({
        '@type': 'HowToStep',
        name: text,
        text,
      })),
    });
    const draft = read(
      tartWith({
        recipeInstructions: [
          section('Pastry', ['Rub.', 'Chill.']),
          section('Custard', ['Whisk.', 'Pour.', 'Bake.']),
        ],
      }),
    );

    expect(stepsOf(draft)).toEqual([
      'Rub.',
      'Chill.',
      'Whisk.',
      'Pour.',
      'Bake.',
    ]);
    expect(sectionsOf(draft.steps)).toEqual([
      'Pastry',
      'Pastry',
      'Custard',
      'Custard',
      'Custard',
    ]);
  });

  test("a step's title is kept, and its number is not", () => {
    const { steps } = expectTart(
      tartWith({
        recipeInstructions: [
          { name: 'Step 1', text: STEPS[0] },
          { name: 'Finish', text: STEPS[1] },
        ],
      }),
    );
    expect(sectionsOf(steps)).toEqual([null, 'Finish']);
  });

  test('entities and tags go, and a less-than sign stays', () => {
    const recipeInstructions = [
      '<p>Saut&eacute; the cook&#39;s leeks</p>',
      'Keep it <70 °C',
      '&lt;b&gt;Salt&lt;/b&gt; &amp;amp; serve',
    ];
    expect(stepsOf(read(tartWith({ recipeInstructions })))).toEqual([
      "Sauté the cook's leeks",
      'Keep it <70 °C',
      'Salt & serve',
    ]);
  });

  test('durations may last for days', () => {
    const { prepMin, cookMin } = read(
      tartWith({ prepTime: 'P2D', cookTime: 'PT95M' }),
    );
    expect([prepMin, cookMin]).toEqual([2880, 95]);
    expect([prepMin, cookMin].map(formatMinutes)).toEqual([
      '2 days',
      '1 h 35 min',
    ]);
  });

  test('a yield that is not servings keeps its words', () => {
    expect(
      read(tartWith({ recipeYield: ['12', '12 tartlets'] })),
    ).toMatchObject({ yieldText: '12 tartlets', servingsAssumed: true });
  });

  test.each([
    ['a relative link', tartWith({ image: [{ url: '/plum.jpg' }] })],
    [
      'a pointer into the graph',
      script([
        { ...TART, image: { '@id': '#p' } },
        { '@id': '#p', url: '/plum.jpg' },
      ]),
    ],
    [
      "the page's own",
      `<meta property="og:image" content="//pies.example/plum.jpg">${script(TART)}`,
    ],
  ])('the picture may be %s', (_kind, html) => {
    expect(read(html).imageUrl).toBe('https://pies.example/plum.jpg');
  });
});

describe('character sets', () => {
  const name = 'Rødgrød med fløde';
  const html = tartWith({ name });

  test.each([
    ['undeclared UTF-8', html, undefined],
    [
      'windows-1252 declared in the page',
      Buffer.from(`<meta charset="windows-1252">${html}`, 'latin1'),
      undefined,
    ],
    [
      'windows-1252 declared below a long script',
      Buffer.from(
        `<script>${'track();'.repeat(500)}</script><meta charset="windows-1252">${html}`,
        'latin1',
      ),
      undefined,
    ],
    [
      'windows-1252 declared in the header',
      Buffer.from(html, 'latin1'),
      'text/html; charset=windows-1252',
    ],
  ])('%s', (_kind, bytes, contentType) => {
    expect(read(bytes, contentType).title).toBe(name);
  });
});

describe('whatever the page holds', () => {
  test('any values in the fields give a valid draft or none', () => {
    const fields = [
      'name',
      'recipeIngredient',
      'recipeInstructions',
      'recipeYield',
      'prepTime',
      'image',
    ];
    fc.assert(
      fc.property(
        fc.dictionary(
          fc.constantFrom(...fields),
          fc.jsonValue({ stringUnit: 'binary' }),
        ),
        values => {
          const draft = read(tartWith(values));
          expect(draft && draftSchema.safeParse(draft).error).toBeFalsy();
        },
      ),
      { seed: 3, numRuns: 300 },
    );
  });

  test.each([
    ['endless nesting', '<div>'.repeat(500_000)],
    ['endless elements', '<p>1</p>'.repeat(500_000)],
    ['endlessly nested data', script('[{"a":'.repeat(50_000))],
  ])('the recipe before %s is still read', (_kind, rest) => {
    expectTart(script(TART) + rest);
  });
});
