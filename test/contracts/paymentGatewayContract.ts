import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import type { Cents } from '../../domain/money';
import type { PaymentGateway } from '../../functions/src/ports/paymentGateway';

interface PaymentGatewayHarness {
  gateway: PaymentGateway;
  /** Returns a new wallet token, which the provider's sandbox captures or declines. */
  createWalletToken(outcome: 'approve' | 'decline'): Promise<string>;
  /** Returns what the provider holds for a charge: captured less refunded. */
  readBalanceCents(chargeRef: string): Promise<Cents>;
}

/** The behavior that the server relies on. Run it against any adapter of PaymentGateway. */
export function describePaymentGatewayContract(name: string, harness: PaymentGatewayHarness) {
  const { gateway, createWalletToken, readBalanceCents } = harness;

  async function sendCharge(outcome, idempotencyKey = randomUUID()) {
    const walletToken = await createWalletToken(outcome);
    return gateway.charge({ idempotencyKey, amountCents: 3135_00, walletToken });
  }

  describe(`PaymentGateway contract: ${name}`, () => {
    test('captures the exact amount', async () => {
      const { providerRef } = await sendCharge('approve');

      expect(await readBalanceCents(providerRef)).toBe(3135_00);
    });

    test('reports a decline as a result, not as a rejection', async () => {
      expect(await sendCharge('decline')).toEqual({ status: 'declined' });
    });

    test.each(['approve', 'decline'])('finds a charge by its key after %s', async (outcome) => {
      const idempotencyKey = randomUUID();
      const result = await sendCharge(outcome, idempotencyKey);

      expect(await gateway.findCharge(idempotencyKey)).toEqual(result);
    });

    test('finds nothing for a key that it never received', async () => {
      expect(await gateway.findCharge(randomUUID())).toBeNull();
    });

    test.each(['approve', 'decline'])(
      'repeats the result of %s for the same key with another token',
      async (outcome) => {
        const idempotencyKey = randomUUID();
        const firstResult = await sendCharge(outcome, idempotencyKey);

        expect(await sendCharge('approve', idempotencyKey)).toEqual(firstResult);
      },
    );

    test('gives one result to simultaneous charges with the same key', async () => {
      const idempotencyKey = randomUUID();

      const outcomes = await Promise.allSettled([
        sendCharge('approve', idempotencyKey),
        sendCharge('decline', idempotencyKey),
      ]);

      const results = outcomes.flatMap((outcome) => outcome.value ?? []);
      expect(new Set(results.map(({ status }) => status)).size).toBe(1);
    });

    test('refunds once for each key', async () => {
      const { providerRef: chargeRef } = await sendCharge('approve');
      const refund = { idempotencyKey: randomUUID(), chargeRef, amountCents: 1000_50 };

      const firstResult = await gateway.refund(refund);
      expect(await gateway.refund(refund)).toEqual(firstResult);
      await gateway.refund({ ...refund, idempotencyKey: randomUUID() });

      expect(await readBalanceCents(chargeRef)).toBe(1134_00);
    });
  });
}
