import { sumCents, type Cents } from './money';
import type { Instant } from './time';

/** `refunded` means that the whole amount went back. A partly refunded payment is `captured`. */
export type PaymentStatus = 'pending' | 'captured' | 'refunded' | 'failed';

export interface Refund {
  /** Also the gateway's idempotency key. */
  id: string;
  amountCents: Cents;
  cause: 'cancellation' | 'lateCapture' | 'operator';
  /** `owed` until the gateway confirms it. */
  status: 'owed' | 'settled';
  providerRef: string | null;
  createdAt: Instant;
}

/** One attempt to charge a booking. */
export interface Payment {
  /** Also the gateway's idempotency key. */
  id: string;
  bookingId: string;
  ownerId: string;
  amountCents: Cents;
  status: PaymentStatus;
  providerRef: string | null;
  refunds: Refund[];
  /** When the sweep must resolve a pending charge or retry an owed refund. Otherwise null. */
  dueAt: Instant | null;
  /** When the charge was last sent to the gateway. */
  attemptedAt: Instant;
  createdAt: Instant;
}

export function sumRefunds(refunds: readonly Refund[]): Cents {
  return sumCents(refunds.map((refund) => refund.amountCents));
}
