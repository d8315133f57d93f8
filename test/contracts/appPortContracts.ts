import { expect, test } from '@jest/globals';

/** `createSubject` returns `{ presentSheet(request), approve(), dismiss() }`. */
export function testWalletSheetContract(createSubject) {
  const request = { amountCents: 3135_00, description: 'Hospedaje' };

  test('returns a token when the user approves', async () => {
    const { presentSheet, approve } = await createSubject();
    const token = presentSheet(request);
    await approve();
    await expect(token).resolves.toMatch(/\S/);
  });

  test('returns null when the user closes it', async () => {
    const { presentSheet, dismiss } = await createSubject();
    const token = presentSheet(request);
    await dismiss();
    await expect(token).resolves.toBeNull();
  });
}

/** `createSubject` returns `{ crashReporter, countReports() }`. */
export function testCrashReporterContract(createSubject) {
  test.each([new Error('Failure'), 'text', undefined])(
    'records the thrown value %p',
    async (value) => {
      const { crashReporter, countReports } = await createSubject();
      crashReporter.record(value);
      expect(await countReports()).toBe(1);
    },
  );
}
