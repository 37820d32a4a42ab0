import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { apiClient } from '../../test/cooks';
import { startTestServer } from '../../test/test-server';
import { SmtpMailer } from '../mail/smtp-mailer';

const NEW_PASSWORD = 'a brand new password';

const inbox = new EventEmitter();
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    inbox.emit(envelope.rcptTo[0].address, await text(stream));
    done();
  },
});

let server, cook;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailer = new SmtpMailer(
    `smtp://127.0.0.1:${smtp.server.address().port}`,
    'kitchen@example.org',
  );
  server = await startTestServer({ mailer });
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterAll(async () => {
  await server.close();
  await new Promise(resolve => smtp.close(resolve));
});

const post = (route, body) =>
  server.signedOut.post(`/auth/${route}`).send({ email: cook.email, ...body });
const signIn = password => post('login', { password });
const reset = code => post('reset', { code, password: NEW_PASSWORD });

async function mailedCode() {
  const [[message]] = await Promise.all([
    once(inbox, cook.email),
    post('forgot').expect(204),
  ]);
  return message.match(/^\d{8}(?=\r?$)/m)[0];
}

describe('changing the password', () => {
  const change = currentPassword =>
    cook
      .post('/auth/password')
      .send({ currentPassword, newPassword: NEW_PASSWORD });

  test('ends the other sign-ins and keeps this one', async () => {
    const { body: otherPhone } = await signIn(cook.password);
    await change(cook.password).expect(204);

    await cook.get('/recipes').expect(200);
    await apiClient(server.url, otherPhone.accessToken)
      .get('/recipes')
      .expect(401);
    await post('refresh', otherPhone).expect(401);
    await signIn(cook.password).expect(401);
    await signIn(NEW_PASSWORD).expect(200);
  });

  test('needs the current one', async () => {
    expect((await change('a guess')).body).toMatchObject({
      statusCode: 403,
      field: 'currentPassword',
    });
    await signIn(cook.password).expect(200);
  });
});

describe('a mailed code', () => {
  test('sets a new password once, and ends every other sign-in', async () => {
    const code = await mailedCode();
    const { body } = await reset(
      ` ${code.slice(0, 4)} ${code.slice(4)}`,
    ).expect(200);

    await apiClient(server.url, body.accessToken).get('/recipes').expect(200);
    await cook.get('/recipes').expect(401);
    await signIn(NEW_PASSWORD).expect(200);
    await reset(code).expect(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %d wrong tries at once answers %d', async (tries, status) => {
    const code = await mailedCode();
    const wrong = code.replace(/^./, digit => (Number(digit) + 1) % 10);
    await Promise.all(
      Array.from({ length: tries }, () => reset(wrong).expect(400)),
    );
    await reset(code).expect(status);
  });

  test('expires', async () => {
    const code = await mailedCode();
    await server.sql('UPDATE reset_codes SET expires_at = $1', [
      new Date(Date.now() - 1000),
    ]);
    await reset(code).expect(400);
  });

  test('is replaced by a newer one', async () => {
    const [older, newer] = [await mailedCode(), await mailedCode()];
    await reset(older).expect(400);
    await reset(newer).expect(200);
  });

  test('gets the same answers for an address without an account', async () => {
    const email = 'nobody@example.org';
    const { body } = await reset('00000000').expect(400);

    await post('forgot', { email }).expect(204);
    await post('reset', {
      email,
      code: '00000000',
      password: NEW_PASSWORD,
    }).expect(400, body);
  });
});

test('a server without mail says so', async () => {
  const mailless = await startTestServer({
    mailer: null,
    database: server.database,
  });
  const { body } = await mailless.signedOut
    .post('/auth/forgot')
    .send({ email: cook.email });
  await mailless.close();

  expect(body).toMatchObject({ statusCode: 503, code: 'no_mail' });
});
