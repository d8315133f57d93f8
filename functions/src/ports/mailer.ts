export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`, and rejects otherwise. */
  send(mail: Mail): Promise<void>;
}
