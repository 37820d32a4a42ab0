import { JwtService } from '@nestjs/jwt';
import { apiClient, PASSWORD } from '../../test/cooks';
import { startTestServer } from '../../test/test-server';
import { ExpirySweep } from '../database/expiry.sweep';

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterAll(() => server.close());

const post = (route, body) =>
  server.signedOut.post(`/auth/${route}`).send(body);
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await apiClient(server.url, accessToken).get('/recipes')).status;

describe('signing up and in', () => {
  test('an address ignores letter case and outer spaces', async () => {
    const email = ` ${cook.email.toUpperCase()} `;
    const signedIn = await post('login', { email, password: PASSWORD }).expect(
      200,
    );
    const again = await post('signup', {
      email,
      password: PASSWORD,
      displayName: 'Twin',
    });

    expect(signedIn.body.profile).toEqual(cook.profile);
    expect(again.body).toMatchObject({ statusCode: 409, code: 'email_taken' });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await post('login', {
      email: cook.email,
      password: 'something else',
    }).expect(401);
    await post('login', {
      email: 'nobody@example.org',
      password: PASSWORD,
    }).expect(401, wrong.body);
  });

  test.each(['short', 'é'.repeat(37)])(
    'the password %s is refused',
    async password => {
      const { body } = await post('signup', {
        email: 'new@example.org',
        password,
        displayName: 'New',
      });
      expect(body).toMatchObject({ statusCode: 400, field: 'password' });
    },
  );

  test.each([
    ['Søren Groß', /^soren_gross$/],
    ['Søren Groß', /^soren_gross\d\d$/],
    ['Al', /^al\d\d$/],
    ['山田', /^cook\d\d$/],
    ['Maximiliane Kunigunde von Hohenberg', /^maximiliane_kunigund$/],
  ])('%s gets a username like %s', async (displayName, username) => {
    expect((await server.signUp(displayName)).username).toMatch(username);
  });
});

describe('tokens', () => {
  test('a refresh token works until its successor is used', async () => {
    await refresh(cook).expect(200);
    // That reply was lost, so the phone tries again with the old token.
    const { body: second } = await refresh(cook).expect(200);
    const { body: third } = await refresh(second).expect(200);

    expect(await statusWith(third)).toBe(200);
    expect((await refresh(cook)).body).toMatchObject({
      statusCode: 401,
      code: 'session_ended',
    });
    await refresh(third).expect(200);
  });

  test("a duplicate of a refresh doesn't void the reply that the phone kept", async () => {
    const { body: kept } = await refresh(cook);
    await refresh(cook);
    await refresh(kept).expect(200);
  });

  test('the database holds neither a token nor a password', async () => {
    const stored = JSON.stringify(
      await server.sql('SELECT * FROM refresh_tokens, accounts WHERE id = $1', [
        cook.id,
      ]),
    );
    expect(stored).toContain(cook.email);
    expect(stored).not.toContain(cook.refreshToken);
    expect(stored).not.toContain(PASSWORD);
  });

  test('neither kind passes for the other', async () => {
    expect(await statusWith({ accessToken: cook.refreshToken })).toBe(401);
    await refresh({ refreshToken: cook.accessToken }).expect(401);
  });

  test('an access token that has expired, or is from another server, is refused', async () => {
    const jwt = server.app.get(JwtService);
    const { sub, sid } = jwt.decode(cook.accessToken);
    const statusOf = options =>
      statusWith({ accessToken: jwt.sign({ sub, sid }, options) });

    expect(await statusOf({})).toBe(200);
    expect(await statusOf({ expiresIn: -1 })).toBe(401);
    expect(await statusOf({ secret: 'another secret' })).toBe(401);
  });

  test('a sign-in that has been idle too long ends, and is swept', async () => {
    await server.sql('UPDATE sessions SET expires_at = $2 WHERE user_id = $1', [
      cook.id,
      new Date(0),
    ]);
    await refresh(cook).expect(401);

    await server.app.get(ExpirySweep).run();
    const remaining = await server.sql('SELECT user_id FROM sessions');
    expect(remaining).not.toEqual([]);
    expect(remaining).not.toContainEqual({ user_id: cook.id });
  });
});

test.each([
  ['the access token', () => cook.post('/auth/logout')],
  [
    'the refresh token',
    () => post('logout', { refreshToken: cook.refreshToken }),
  ],
])(
  'signing out with %s ends both at once, on that phone alone',
  async (_, signOut) => {
    const { body: otherPhone } = await post('login', {
      email: cook.email,
      password: PASSWORD,
    });
    await signOut().expect(204);
    await signOut().expect(204);

    expect(await statusWith(cook)).toBe(401);
    await refresh(cook).expect(401);
    expect(await statusWith(otherPhone)).toBe(200);
  },
);
