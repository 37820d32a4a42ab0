import { randomUUID } from 'node:crypto';
import { seededRandom, shuffled } from '../../../dev/model/random';
import { StandInModel } from '../../../dev/model/stand-in-model';
import { startSampleSite } from '../../../dev/site/startSampleSite';
import { errorBodySchema } from '../../../shared/schemas/common';
import { WEEK } from '../../../test/menuFixtures';
import { pathsIn, sampleOf, withValueAt } from '../../test/open-api-samples';
import { picture, uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';
import { encodeCursor } from './paging';

/** `FUZZ=all` tries every value in every field, which takes some minutes. */
const OTHER_VALUES_PER_FIELD = process.env.FUZZ === 'all' ? Infinity : 3;
const TIME_LIMIT_MS = 1_200_000;

/** Each is tried in every field of its type. */
const HARDEST_VALUES = ['a\0b', 'a\ud83d', 1e308, 5e-324];

const OTHER_VALUES = [
  ...[
    undefined,
    null,
    true,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    JSON.parse('{"__proto__": {"a": 1}}'),
  ],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -1e308, '1e999', 'NaN'],
  ...[
    '',
    ' ',
    '\u200b',
    '\u202e',
    'İß',
    '😀'.repeat(30),
    'ﷺ'.repeat(40),
    'x'.repeat(5000),
  ],
  ...[
    "'; DROP TABLE recipes; --",
    '$1 :name %_ \\',
    '(a|[',
    'a\r\nBcc: b',
    '{"a",',
    'constructor',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    `2024-01-01T00:00:00.${'1'.repeat(200)}Z`,
  ],
  ...['00000000-0000-0000-0000-000000000000', `/media/${randomUUID()}`],
  ...[
    'a\0b',
    [2 ** 53 - 1, randomUUID()],
    ['2024-01-01T00:00:00+23:59', randomUUID()],
    [true, `2024-01-01T00:00:00.${'1'.repeat(200)}Z`, randomUUID()],
  ].map(encodeCursor),
];

let server, site, document, operations;
beforeAll(async () => {
  site = await startSampleSite();
  server = await startTestServer({
    model: new StandInModel({ tokensPerSecond: Infinity }),
  });
  document = (await server.signedOut.get('/openapi.json').expect(200)).body;
  operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method,
      ...operation,
    })),
  );
});
afterAll(() => Promise.all([server.close(), site.close()]));

/** A new cook, and a request of theirs that passes validation, so that a bad value gets as far as it can. */
async function goodRequest({ path, parameters, requestBody }) {
  const cook = await server.signUp();
  const [recipe, photo] = [await cook.saveRecipe(), await uploadPhoto(cook)];
  await cook.put(`/menus/${recipe.id}`).send(WEEK).expect(200);
  const { email, password, refreshToken, username } = cook;
  const known = {
    ...{
      email,
      password,
      currentPassword: password,
      newPassword: password,
      refreshToken,
      username,
    },
    ...{
      id: recipe.id,
      recipeId: recipe.id,
      itemId: randomUUID(),
      versionId: randomUUID(),
    },
    ...{
      mediaId: photo.id,
      photoUrl: photo.url,
      sourceImageUrl: photo.url,
      avatarUrl: photo.url,
    },
    ...{
      url: site.links[0],
      sourceUrl: site.links[0],
      code: '12345678',
      currency: 'EUR',
      cursor: '',
    },
  };
  const sample = (schema, name?) =>
    schema && sampleOf(schema, document, known, name);
  const fieldsOf = list =>
    Object.fromEntries(
      list.map(({ name, schema = {} }) => [name, sample(schema, name)]),
    );
  const request = {
    params: fieldsOf(
      [...path.matchAll(/{(\w+)}/g)].map(([, name]) => ({ name })),
    ),
    query: fieldsOf(parameters.filter(parameter => parameter.in === 'query')),
    body: sample(requestBody?.content['application/json']?.schema),
  };
  return { cook, request };
}

function send(cook, { method, path }, { params, query, body }) {
  const inUrl = value => {
    const text =
      typeof value === 'string' ? value : String(JSON.stringify(value));
    return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%BD';
  };
  const search = Object.entries(query).map(
    ([name, value]) => `${name}=${inUrl(value)}`,
  );
  return cook[method](
    `${path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]))}?${search.join('&')}`,
  )
    .type('json')
    .send(JSON.stringify(body));
}

const isProper = ({ status, body }) =>
  status < 400 || (status < 500 && errorBodySchema.safeParse(body).success);

test(
  'no bad value in any field of any route gives a server error',
  async () => {
    const random = seededRandom('bad input');
    const faults = [];
    for (const operation of operations) {
      const route = `${operation.method} ${operation.path}`;
      const { cook, request } = await goodRequest(operation);
      const fields = pathsIn(request).filter(
        path => path.length > 1 || (path[0] === 'body' && request.body),
      );

      for (const path of fields) {
        const good = path.reduce((value, key) => value[key], request);
        const values = [
          ...HARDEST_VALUES.filter(value => typeof value === typeof good),
          ...shuffled(OTHER_VALUES, random).slice(0, OTHER_VALUES_PER_FIELD),
        ];
        for (const value of values) {
          const reply = await send(
            cook,
            operation,
            withValueAt(request, path, value),
          );
          if (!isProper(reply))
            faults.push(
              `${route}: ${reply.status} for ${path.join('.')} = ${JSON.stringify(value)}`,
            );
        }
      }
      const { status, body } = await send(cook, operation, request);
      if (status >= 500)
        faults.push(`${route}: ${status} for the good request`);
      if (request.body && body.code === 'invalid_input')
        faults.push(`${route}: the good request needs a known ${body.field}`);
    }
    expect(operations.length).toBeGreaterThan(40);
    expect(faults).toEqual([]);
  },
  TIME_LIMIT_MS,
);

describe.each(['/media', '/imports'])(
  'an upload to %s is refused, not failed,',
  path => {
    const multipart = (call, text) =>
      call.type('multipart/form-data; boundary=b').send(text);
    const fileHead =
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

    test.each([
      ['without a body', call => call],
      ['as JSON', call => call.send({ file: 'a' })],
      [
        'without a boundary',
        call => call.type('multipart/form-data').send('a'),
      ],
      ['when cut short', call => multipart(call, `${fileHead}abc`)],
      [
        'with a broken header',
        call => multipart(call, '--b\r\n\0\r\n\r\n\r\n--b--'),
      ],
      ['when empty', call => call.attach('file', Buffer.alloc(0), 'a.zip')],
      [
        'when random',
        call =>
          call.attach(
            'file',
            Buffer.from('PK\x03\x04\0\xff', 'latin1'),
            "../'a.zip",
          ),
      ],
      [
        'under another name',
        (call, jpeg) => call.attach('photo', jpeg, 'a.jpg'),
      ],
      [
        'with two files',
        (call, jpeg) =>
          call.attach('file', jpeg, 'a.jpg').attach('file', jpeg, 'b.jpg'),
      ],
    ])('%s', async (_, upload) => {
      const cook = await server.signUp();
      const reply = await upload(
        cook.post(path),
        await picture().jpeg().toBuffer(),
      );
      expect(String(errorBodySchema.parse(reply.body).statusCode)).toMatch(
        /^4/,
      );
    });
  },
);
