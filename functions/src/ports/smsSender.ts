export interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the carrier has accepted `sms`, and rejects otherwise. */
  send(sms: Sms): Promise<void>;
}
