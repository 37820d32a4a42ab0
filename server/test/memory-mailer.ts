import { EventEmitter, once } from 'node:events';
import { type Mail, Mailer } from '../src/mail/mailer';

export class MemoryMailer extends Mailer {
  readonly sent: Mail[] = [];
  private readonly read = new Set<Mail>();
  private readonly arrivals = new EventEmitter();

  async send(mail: Mail) {
    this.sent.push(mail);
    this.arrivals.emit('mail');
  }

  /** The oldest unread mail to an address, once there is one. */
  async next(to: string): Promise<Mail> {
    const mail = this.sent.find(sent => sent.to === to && !this.read.has(sent));
    if (!mail) {
      await once(this.arrivals, 'mail');
      return this.next(to);
    }
    this.read.add(mail);
    return mail;
  }
}
