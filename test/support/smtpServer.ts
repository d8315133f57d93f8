import type { AddressInfo } from 'node:net';
import { text as readStreamText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/environment';

const USERNAME = 'apapacho';
const PASSWORD = 'test-password';

interface ReceivedMail {
  from: string | false;
  recipients: string[];
  text: string;
}

/** Decodes the body of a single-part message in 7-bit or quoted-printable encoding. */
function decodeBody(rawMessage: string): string {
  const body = rawMessage.slice(rawMessage.indexOf('\r\n\r\n')).trim();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));
}

/** Starts an SMTP server on loopback that requires a login, for the current test only. */
export async function startSmtpServer() {
  const mails: ReceivedMail[] = [];
  let recipientPolicy: 'accept' | 'refuse' | 'hang' = 'accept';

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    onRcptTo(_address, _session, callback) {
      if (recipientPolicy === 'accept') callback();
      if (recipientPolicy === 'refuse') callback(new Error('Unknown recipient'));
    },
    async onData(stream, { envelope }, callback) {
      mails.push({
        from: envelope.mailFrom && envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        text: decodeBody(await readStreamText(stream)),
      });
      callback();
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, LOOPBACK_HOST, resolve));
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://${USERNAME}:${PASSWORD}@${LOOPBACK_HOST}:${port}`,
    mails,
    setRecipientPolicy(policy: typeof recipientPolicy) {
      recipientPolicy = policy;
    },
  };
}
