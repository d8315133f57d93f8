import { createHash } from 'node:crypto';

import type { Cents } from '../../domain/money';
import type { ChargeResult, PaymentGateway } from '../../functions/src/ports/paymentGateway';
import { WALLET_TOKENS } from '../walletTokens';
import type { RecordStore } from './recordStore';

export interface LedgerEntry {
  kind: 'capture' | 'decline' | 'refund';
  idempotencyKey: string;
  chargeRef: string;
  amountCents: Cents;
}

const CAPTURING_TOKENS: string[] = [WALLET_TOKENS.approve, WALLET_TOKENS.loseReply];

function toChargeResult({ kind, chargeRef }: LedgerEntry): ChargeResult {
  return kind === 'capture'
    ? { status: 'captured', providerRef: chargeRef }
    : { status: 'declined' };
}

function buildProviderRef(prefix: string, idempotencyKey: string): string {
  const digest = createHash('sha256').update(idempotencyKey).digest('hex');
  return `${prefix}-${digest.slice(0, 12).toUpperCase()}`;
}

/** A payment gateway that moves no money and records each movement by idempotency key. */
export function createLedgerGateway(ledger: RecordStore<LedgerEntry>): PaymentGateway {
  let previousWrite: Promise<unknown> = Promise.resolve();

  async function writeIfAbsent(entry: LedgerEntry): Promise<LedgerEntry> {
    const existingEntry = await ledger.get(entry.idempotencyKey);
    if (existingEntry) return existingEntry;
    await ledger.set(entry.idempotencyKey, entry);
    return entry;
  }

  /** Writes run in turn, so that simultaneous calls with one key agree on the result. */
  function recordOnce(entry: LedgerEntry): Promise<LedgerEntry> {
    const write = previousWrite.then(() => writeIfAbsent(entry));
    previousWrite = write.catch(() => null);
    return write;
  }

  return {
    async charge({ idempotencyKey, amountCents, walletToken }) {
      if (walletToken === WALLET_TOKENS.timeOut) {
        throw new Error(`Charge timed out for idempotencyKey=${idempotencyKey}`);
      }
      const entry = await recordOnce({
        kind: CAPTURING_TOKENS.includes(walletToken) ? 'capture' : 'decline',
        idempotencyKey,
        chargeRef: buildProviderRef('CH', idempotencyKey),
        amountCents,
      });
      if (walletToken === WALLET_TOKENS.loseReply) {
        throw new Error(`Charge reply lost for idempotencyKey=${idempotencyKey}`);
      }
      return toChargeResult(entry);
    },

    async findCharge(idempotencyKey) {
      const entry = await ledger.get(idempotencyKey);
      return entry ? toChargeResult(entry) : null;
    },

    async refund(request) {
      await recordOnce({ kind: 'refund', ...request });
      return { providerRef: buildProviderRef('RE', request.idempotencyKey) };
    },
  };
}
