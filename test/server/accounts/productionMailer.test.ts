import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { build } from 'esbuild';
import execa from 'execa';
import { beforeAll, expect, it } from 'vitest';

import { getTestStack } from '../../../dev/tools/stack';
import { prepareFunctionsBundle } from '../../../scripts/bundleFunctions';
import { startSmtpServer } from '../../support/smtpServer';

const BUNDLE_DIRECTORY = path.resolve(getTestStack().stateDirectory, 'production-mailer');
const EMAIL = 'ana@example.com';

const REQUEST_CODE_SCRIPT = `
  const data = { action: 'accounts.requestCode', input: { address: '${EMAIL}' } };
  require('./index.js').accounts.run({ data });
`;

/** Requests a code from the production bundle, in a process of its own. */
function requestCode(settings: Record<string, string | undefined>) {
  const env = { GCLOUD_PROJECT: `demo-${randomUUID().slice(0, 13)}`, ...settings };
  return execa(process.execPath, ['--eval', REQUEST_CODE_SCRIPT], { cwd: BUNDLE_DIRECTORY, env });
}

beforeAll(async () => {
  await build(await prepareFunctionsBundle('functions/src/index.ts', BUNDLE_DIRECTORY));
});

it('sends the code through SMTP_URL', async () => {
  const { url, mails } = await startSmtpServer();
  await requestCode({ SMTP_URL: url, MAIL_FROM: 'Apapacho <hola@example.com>' });
  expect(mails).toMatchObject([{ recipients: [EMAIL], text: expect.stringMatching(/\b\d{6}\b/) }]);
});

it('starts without SMTP_URL, and reports e-mail as unavailable', async () => {
  await expect(requestCode({ SMTP_URL: undefined })).rejects.toMatchObject({
    stderr: expect.stringContaining('code=emailUnavailable'),
  });
});
