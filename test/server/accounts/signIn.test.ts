import { describe, expect, it, vi } from 'vitest';

import { findSignInCode } from '../../../dev/devActions';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import {
  getQuotaShardRef,
  HOURLY_SENDING_CAPS,
  QUOTA_SHARD_COUNT,
} from '../../../functions/src/accounts/sendingQuota';
import type { ServerAdapters } from '../../../functions/src/core/context';
import { runSweeps } from '../../../functions/src/sweeps';
import { createTestServer } from '../../support/server';
import { readAllDocuments } from './databaseScan';

const EMAIL = 'ana@example.com';

function createSignInFixture(adapters: Partial<ServerAdapters> = {}) {
  const server = createTestServer(adapters);

  /** Returns the code that was sent. */
  async function requestCode(typedAddress = EMAIL) {
    const reply = await server.callAction(null, 'accounts.requestCode', { address: typedAddress });
    return findSignInCode(await server.mailbox.list(), reply.address);
  }

  function verifyCode(code: string, address = EMAIL) {
    return server.callAction(null, 'accounts.verifyCode', { address, code });
  }

  /** Returns the error code of the refusal. */
  function submitWrongCode(correctCode: string) {
    return verifyCode(correctCode === '000000' ? '111111' : '000000').catch((error) => error.code);
  }

  return { server, requestCode, verifyCode, submitWrongCode };
}

describe('signing in', () => {
  it('mints a token for a new UUID, with no claims', async () => {
    const { requestCode, verifyCode } = createSignInFixture();
    const { userId, customToken } = await verifyCode(await requestCode());

    const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
    expect(userId).toMatch(/^[0-9a-f-]{36}$/);
    expect(payload.uid).toBe(userId);
    expect(payload.claims).toBeUndefined();
  });

  it.each([
    [' Ana@Example.COM ', EMAIL],
    ['(55) 1234-5678', '+52 1 55 1234 5678'],
  ])('opens the same account for %j and %j', async (firstAddress, secondAddress) => {
    const { server, requestCode, verifyCode } = createSignInFixture();
    const first = await verifyCode(await requestCode(firstAddress), firstAddress);
    server.clock.advanceTime(MINUTE_MS);
    const second = await verifyCode(await requestCode(secondAddress), secondAddress);
    expect(second.userId).toBe(first.userId);
  });

  it('replies the same for known and unknown addresses', async () => {
    const { server, requestCode, verifyCode } = createSignInFixture();
    await verifyCode(await requestCode());
    server.clock.advanceTime(MINUTE_MS);

    const address = 'luis@example.com';
    const knownReply = await server.callAction(null, 'accounts.requestCode', { address: EMAIL });
    const unknownReply = await server.callAction(null, 'accounts.requestCode', { address });
    expect(unknownReply).toEqual({ ...knownReply, address });
  });
});

describe('a code', () => {
  it('is stored without its digits or its address', async () => {
    const { server, requestCode } = createSignInFixture();
    const code = await requestCode();
    const storedText = JSON.stringify(await readAllDocuments(server.db));
    expect(storedText).toContain('signInCodes');
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
  });

  it('works once', async () => {
    const { requestCode, verifyCode } = createSignInFixture();
    const code = await requestCode();
    await verifyCode(code);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('works only for its own address', async () => {
    const { requestCode, verifyCode } = createSignInFixture();
    const code = await requestCode('luis@example.com');
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('expires after exactly 10 minutes', async () => {
    const { server, requestCode, verifyCode, submitWrongCode } = createSignInFixture();
    const code = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS - 1);
    expect(await submitWrongCode(code)).toBe('codeIncorrect');
    server.clock.advanceTime(1);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('is accepted on the fifth attempt, not counting an incomplete one', async () => {
    const { requestCode, verifyCode, submitWrongCode } = createSignInFixture();
    const code = await requestCode();
    for (let attempt = 0; attempt < 4; attempt++) await submitWrongCode(code);
    await expect(verifyCode('123')).rejects.toMatchObject({ code: 'codeMalformed' });
    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  it('allows 5 attempts in total when they are simultaneous', async () => {
    const { requestCode, verifyCode, submitWrongCode } = createSignInFixture();
    const code = await requestCode();
    const errorCodes = await Promise.all(Array.from({ length: 7 }, () => submitWrongCode(code)));

    expect(errorCodes.filter((errorCode) => errorCode === 'codeIncorrect')).toHaveLength(4);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'codeAttemptsExhausted' });
  });
});

describe('rate limits', () => {
  it('sends one code per 30 s', async () => {
    const { server, requestCode } = createSignInFixture();
    await requestCode();
    server.clock.advanceTime(30 * SECOND_MS - 1);
    await expect(requestCode(' ANA@example.com')).rejects.toMatchObject({
      code: 'codeResendTooSoon',
      details: { retryDelayMs: 1 },
    });
    server.clock.advanceTime(1);
    await requestCode();
    expect(await server.mailbox.list()).toHaveLength(2);
  });

  it('sends 5 codes per hour', async () => {
    const { server, requestCode } = createSignInFixture();
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      await requestCode();
      server.clock.advanceTime(MINUTE_MS);
    }
    await expect(requestCode()).rejects.toMatchObject({ code: 'codeHourlyLimit' });
    server.clock.advanceTime(55 * MINUTE_MS);
    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  it('locks an address for a day after 20 wrong attempts', async () => {
    const { server, requestCode, verifyCode, submitWrongCode } = createSignInFixture();
    let code = '';
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      server.clock.advanceTime(HOUR_MS);
      code = await requestCode();
      for (let attempt = 0; attempt < 4; attempt++) await submitWrongCode(code);
    }
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'signInLocked' });

    server.clock.advanceTime(20 * HOUR_MS - 1);
    await runSweeps(server.context);
    await expect(requestCode()).rejects.toMatchObject({ code: 'signInLocked' });
    server.clock.advanceTime(1);
    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('customToken');
  });

  it('pauses a channel for the rest of the hour at its overall cap', async () => {
    const { server, requestCode } = createSignInFixture();
    const count = HOURLY_SENDING_CAPS.sms / QUOTA_SHARD_COUNT;
    for (let shardIndex = 0; shardIndex < QUOTA_SHARD_COUNT; shardIndex++) {
      await getQuotaShardRef(server.context, 'sms', shardIndex).set({ count, deleteAt: 0 });
    }

    await expect(requestCode('55 1234 5678')).rejects.toMatchObject({ code: 'codeSendingPaused' });
    expect(await server.mailbox.list()).toEqual([]);
    await expect(requestCode(EMAIL)).resolves.toMatch(/^\d{6}$/);
    server.clock.advanceTime(HOUR_MS);
    await expect(requestCode('55 1234 5678')).resolves.toMatch(/^\d{6}$/);
  });

  it('leaves no record after a day', async () => {
    const { server, requestCode } = createSignInFixture();
    await requestCode();
    server.clock.advanceTime(DAY_MS);
    await runSweeps(server.context);
    expect(await readAllDocuments(server.db)).toEqual([]);
  });
});

describe('delivery failures', () => {
  it('reports a failed send, and allows an immediate retry', async () => {
    const { server, requestCode } = createSignInFixture();
    vi.spyOn(server.mailbox, 'set').mockRejectedValueOnce(new Error('Connection refused'));
    await expect(requestCode()).rejects.toMatchObject({ code: 'codeSendFailed' });
    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  it('keeps the previous code valid after a failed resend', async () => {
    const { server, requestCode, verifyCode } = createSignInFixture();
    const code = await requestCode();
    server.clock.advanceTime(MINUTE_MS);
    vi.spyOn(server.mailbox, 'set').mockRejectedValueOnce(new Error('Connection refused'));
    await expect(requestCode()).rejects.toThrow();
    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  it.each([
    { adapter: 'mailer', address: EMAIL, channel: 'email', code: 'emailUnavailable' },
    { adapter: 'smsSender', address: '55 1234 5678', channel: 'sms', code: 'smsUnavailable' },
  ])('reports $channel as unavailable with no $adapter', async (testCase) => {
    const { server, requestCode } = createSignInFixture({ [testCase.adapter]: null });
    const capabilities = await server.callAction(null, 'accounts.getCapabilities', {});
    expect(capabilities).toMatchObject({ [testCase.channel]: false });
    await expect(requestCode(testCase.address)).rejects.toMatchObject({ code: testCase.code });
  });
});
