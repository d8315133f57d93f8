import { defineSecret, defineString } from 'firebase-functions/params';

import { DEFAULT_ADAPTERS } from './adapters/defaultAdapters';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createContextProvider, createFunctions } from './createFunctions';
import type { Mailer } from './ports/mailer';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  default: '',
  description: 'The sender of sign-in codes, such as: Apapacho <hola@example.com>',
});

function createMailer(): Mailer | null {
  const url = smtpUrl.value().trim();
  const from = mailFrom.value();
  return url && from ? createSmtpMailer({ url, from }) : null;
}

const getContext = createContextProvider(() => ({ ...DEFAULT_ADAPTERS, mailer: createMailer() }));

module.exports = createFunctions(getContext, { secrets: [smtpUrl] });
