import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../test/cooks';
import { startTestServer } from '../../test/test-server';

// These only stand in a header. Every request goes to loopback.
const [HOME, TRAIN, CAFE] = ['198.51.100.1', '198.51.100.2', '198.51.100.3'];
const strangers = count =>
  Array.from({ length: count }, (_, at) => `192.0.2.${at}`);

let server, email, signedUp;
beforeAll(async () => {
  // A fifth of each limit: 3 sign-ins, 1 code and 2 resets from a network, and four times that in all.
  server = await startTestServer({
    settings: { RATE_LIMIT_SCALE: '0.2', TRUST_PROXY: '1' },
  });
});
beforeEach(async () => {
  email = `${randomUUID()}@example.org`;
  signedUp = (await post(HOME, 'signup', { displayName: 'Ana' }).expect(201))
    .body;
});
afterAll(() => server.close());

const post = (network, route, body = {}) =>
  server.signedOut
    .post(`/auth/${route}`)
    .set('X-Forwarded-For', network)
    .send({ email, password: PASSWORD, ...body });

/** Calls from each network until it is refused, and counts the calls that weren't. */
async function useUp(networks, route, body) {
  let calls = 0;
  for (const network of networks) {
    while ((await post(network, route, body)).status !== 429) calls++;
  }
  return calls;
}
const guess = networks => useUp(networks, 'login', { password: 'a guess' });

test('a stranger who guesses is stopped, and the owner gets in from anywhere else', async () => {
  expect(await guess(Array(20).fill(strangers(1)[0]))).toBe(3);
  await post(CAFE, 'login').expect(200);
});

test('guesses from many networks are bounded, and the owner gets in from any that they have used', async () => {
  await post(TRAIN, 'refresh', signedUp).expect(200);
  await post(TRAIN, 'logout', signedUp).expect(204);

  expect(await guess(strangers(20))).toBe(12);
  await post(HOME, 'login').expect(200);
  await post(TRAIN, 'login').expect(200);
  expect(await guess([HOME])).toBe(2);

  await server.sql('UPDATE known_networks SET expires_at = now()');
  await post(TRAIN, 'login').expect(429);
});

test('strangers can neither use up the owner’s codes nor spoil one', async () => {
  expect(await useUp(strangers(8), 'forgot')).toBe(4);
  for (let mails = 0; mails < 4; mails++) await server.mailer.next(email);

  await post(HOME, 'forgot').expect(204);
  const [code] = (await server.mailer.next(email)).text.match(/\d{8}/);
  const wrong = code.replace(/^./, digit => (Number(digit) + 1) % 10);
  expect(await useUp(strangers(8), 'reset', { code: wrong })).toBe(8);
  await post(HOME, 'reset', { code }).expect(200);
});
