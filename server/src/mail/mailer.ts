export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  /** Resolves once the mail server has taken the mail. */
  abstract send(mail: Mail): Promise<void>;
}
