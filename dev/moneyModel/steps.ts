import fc from 'fast-check';

import { PARTIES } from '../../domain/party';
import { SERVICES } from '../../domain/schedule';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { WALLET_TOKENS } from '../walletTokens';

const COMMAND_WEIGHTS = {
  // Takes the booking's next regular step, so that sequences reach the later statuses.
  advance: 16,
  request: 3,
  accept: 1,
  decline: 1,
  pay: 2,
  start: 1,
  end: 1,
  cancel: 5,
  operatorCancel: 1,
  refund: 4,
  toggleSuspension: 1,
  jumpClock: 2,
  sweep: 1,
};

const GATEWAY_FAULT_WEIGHTS = {
  none: 5,
  /** Lookups and refunds time out without reaching the gateway. */
  timeout: 2,
  lostRefundReply: 1,
  /** The charge times out, and reaches the gateway during a later step. */
  delayedCharge: 1,
};

const WALLET_OUTCOME_WEIGHTS = { approve: 4, decline: 1, timeOut: 1, loseReply: 2 };

export type Command = keyof typeof COMMAND_WEIGHTS;
export type GatewayFault = keyof typeof GATEWAY_FAULT_WEIGHTS;

function chooseWeighted<Key extends string>(weights: Record<Key, number>): fc.Arbitrary<Key> {
  const keys = Object.keys(weights) as Key[];
  return fc.oneof(...keys.map((key) => ({ arbitrary: fc.constant(key), weight: weights[key] })));
}

/** Every step carries every parameter, and its command uses those that it needs. */
const stepArbitrary = fc.record({
  command: chooseWeighted(COMMAND_WEIGHTS),
  /** Counts back from the latest booking. */
  bookingOffset: fc.constantFrom(0, 0, 0, 1, 2),
  /** Acceptance moves no money, so most requests do not spend a step on it. */
  isAcceptedAtOnce: fc.constantFrom(true, true, true, false),
  party: fc.constantFrom(...PARTIES),
  service: fc.constantFrom(...SERVICES),
  dogCount: fc.constantFrom(1, 2),
  leadTimeMs: fc.constantFrom(1, 20, 30, 50, 100).map((hours) => hours * HOUR_MS),
  jumpMs: fc.constantFrom(3 * MINUTE_MS, 2 * HOUR_MS, 13 * HOUR_MS, 25 * HOUR_MS),
  refundPercent: fc.constantFrom(1, 33, 50, 100, 101),
  walletToken: chooseWeighted(WALLET_OUTCOME_WEIGHTS).map((outcome) => WALLET_TOKENS[outcome]),
  gatewayFault: chooseWeighted(GATEWAY_FAULT_WEIGHTS),
  /** The process crashes after this many transactions and gateway calls. */
  operationLimit: fc.constantFrom(1, 2, 3, ...Array<number>(5).fill(Infinity)),
  /** The caller sends the same input again, as after a lost reply. */
  isRepeated: fc.constantFrom(true, false, false, false),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function generateSequences(sequenceCount: number, seed: number): Step[][] {
  const sequence = fc.array(stepArbitrary, { minLength: 10, maxLength: 20 });
  return fc.sample(sequence, { numRuns: sequenceCount, seed, unbiased: true });
}
