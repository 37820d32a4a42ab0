import { createTransport } from 'nodemailer';
import { type Mail, Mailer } from './mailer';

export class SmtpMailer extends Mailer {
  private readonly transport;

  constructor(
    url: string,
    private readonly from: string,
  ) {
    super();
    this.transport = createTransport(url);
  }

  async send({ to, subject, text }: Mail) {
    await this.transport.sendMail({
      from: this.from,
      // As a string, the address would be parsed as a list of recipients.
      to: { name: '', address: to },
      subject,
      text,
    });
  }
}
