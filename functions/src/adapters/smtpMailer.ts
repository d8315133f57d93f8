import { createTransport } from 'nodemailer';

import { SECOND_MS } from '../../../domain/time';
import type { Mailer } from '../ports/mailer';

// Nodemailer's defaults are minutes long, and the app stops waiting after 30 s.
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpSettings {
  /** Such as `smtps://user:password@smtp.example.com`. */
  url: string;
  /** Such as `Apapacho <hola@example.com>`. */
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  url,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpSettings): Mailer {
  return {
    async send(mail) {
      // Created for each mail, so that a malformed `url` fails sending and no other feature.
      const transport = createTransport({
        url,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      await transport.sendMail({ ...mail, from });
    },
  };
}
