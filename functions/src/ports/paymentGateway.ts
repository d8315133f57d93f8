import type { Cents } from '../../../domain/money';

export interface ChargeRequest {
  idempotencyKey: string;
  amountCents: Cents;
  /** What the app's WalletSheet returned. */
  walletToken: string;
}

export type ChargeResult = { status: 'captured'; providerRef: string } | { status: 'declined' };

export interface RefundRequest {
  idempotencyKey: string;
  /** The `providerRef` of the captured charge. */
  chargeRef: string;
  amountCents: Cents;
}

/**
 * A call repeated with the same `idempotencyKey` moves no money and returns the first result, even
 * with another `walletToken`. A rejected promise means that the outcome is unknown: the money may
 * or may not have moved. A charge must reach the gateway within an hour of the call, or never.
 */
export interface PaymentGateway {
  charge(request: ChargeRequest): Promise<ChargeResult>;
  /** Returns null if no charge with this key ever reached the gateway. */
  findCharge(idempotencyKey: string): Promise<ChargeResult | null>;
  refund(request: RefundRequest): Promise<{ providerRef: string }>;
}
