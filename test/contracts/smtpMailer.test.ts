import { expect, it } from 'vitest';

import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer';
import { startSmtpServer } from '../support/smtpServer';
import { describeMailerContract } from './messageSenderContract';

const FROM = 'Apapacho <hola@example.com>';
const MAIL = { to: 'ana@example.com', subject: 'Tu código', text: '012345' };

describeMailerContract('SMTP', async () => {
  const { url, mails, setRecipientPolicy } = await startSmtpServer();
  return {
    sender: createSmtpMailer({ url, from: FROM }),
    recipient: MAIL.to,
    listDeliveredTexts: async (recipient) =>
      mails.filter(({ recipients }) => recipients.includes(recipient)).map(({ text }) => text),
    refuseMessages: () => setRecipientPolicy('refuse'),
  };
});

it('sends from the configured address', async () => {
  const { url, mails } = await startSmtpServer();
  await createSmtpMailer({ url, from: FROM }).send(MAIL);
  expect(mails).toMatchObject([{ from: 'hola@example.com', recipients: [MAIL.to] }]);
});

it('rejects when the password is wrong', async () => {
  const url = new URL((await startSmtpServer()).url);
  url.password = 'wrong';
  const mailer = createSmtpMailer({ url: url.href, from: FROM });
  await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'EAUTH' });
});

it('times out when the server stops answering', async () => {
  const { url, setRecipientPolicy } = await startSmtpServer();
  setRecipientPolicy('hang');
  const mailer = createSmtpMailer({ url, from: FROM, timeoutMs: 300 });
  await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
