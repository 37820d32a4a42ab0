import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { SmtpMailer } from './smtp-mailer';

const FROM = 'Ladlebook <kitchen@ladlebook.test>';
const mail = { to: 'ana@example.test', subject: 'Your code', text: '1234' };

let received;
const smtp = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 's@uce'
      ? done(null, { user: username })
      : done(new Error('Wrong password')),
  onData: (stream, { envelope }, done) =>
    text(stream).then(message => {
      received.push({ to: envelope.rcptTo.map(to => to.address), message });
      done();
    }),
});

const mailerWith = password =>
  new SmtpMailer(
    `smtp://cook:${encodeURIComponent(password)}@127.0.0.1:${smtp.server.address().port}`,
    FROM,
  );

beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  received = [];
});
afterAll(done => {
  smtp.close(done);
});

it('signs in and delivers a mail', async () => {
  await mailerWith('s@uce').send(mail);

  const [{ to, message }] = received;
  expect(to).toEqual([mail.to]);
  expect(message).toContain(`From: ${FROM}`);
  expect(message).toMatch(/Subject: Your code\r\n.*\r\n\r\n1234/s);
});

it('rejects when the mail server refuses', async () => {
  await expect(mailerWith('gravy').send(mail)).rejects.toThrow(
    'Wrong password',
  );
});

it('keeps a line break in the subject out of the headers', async () => {
  await mailerWith('s@uce').send({
    ...mail,
    subject: 'Hello\r\nBcc: ben@example.test',
  });

  const [{ to, message }] = received;
  expect(to).toEqual([mail.to]);
  expect(message).not.toMatch(/^Bcc:/m);
});
