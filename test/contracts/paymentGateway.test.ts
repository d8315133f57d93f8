import { createLedgerGateway } from '../../dev/server/ledgerGateway';
import { createMemoryRecordStore } from '../../dev/server/recordStore';
import { WALLET_TOKENS } from '../../dev/walletTokens';
import { sumCents } from '../../domain/money';
import { describePaymentGatewayContract } from './paymentGatewayContract';

const SIGNS = { capture: 1, decline: 0, refund: -1 };
const ledger = createMemoryRecordStore();

describePaymentGatewayContract('ledger', {
  gateway: createLedgerGateway(ledger),
  createWalletToken: async (outcome) => WALLET_TOKENS[outcome],
  async readBalanceCents(chargeRef) {
    const entries = (await ledger.list()).filter((entry) => entry.chargeRef === chargeRef);
    return sumCents(entries.map(({ kind, amountCents }) => SIGNS[kind] * amountCents));
  },
});
