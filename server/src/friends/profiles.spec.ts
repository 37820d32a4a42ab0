import { startTestServer } from '../../test/test-server';

let server, ana, ben;
beforeAll(async () => {
  server = await startTestServer({ settings: { RATE_LIMIT_SCALE: '0.1' } });
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
});
afterAll(() => server.close());

test('a cook who keeps guessing usernames is refused, right guesses too', async () => {
  for (let guess = 0; guess < 30; guess++)
    await ana.get(`/profiles/guess_${guess}`).expect(404);

  await ana.get('/profiles/ben').expect(429);
  await ben.get('/profiles/ana').expect(200);
});

test("a collection doesn't tell a stranger whether its username is taken", async () => {
  for (const username of ['ben', 'nobody']) {
    await ana
      .get(`/profiles/${username}/recipes`)
      .expect(200, { items: [], nextCursor: null });
  }
});
