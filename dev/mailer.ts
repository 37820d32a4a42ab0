import { type Mail, Mailer } from '../server/src/mail/mailer';

/** Prints mail in the terminal, so that a reset code can be read without a mail server. */
export class ConsoleMailer extends Mailer {
  async send({ to, subject, text }: Mail) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  }
}
