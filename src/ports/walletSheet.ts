import type { Cents } from '../../domain/money';

export interface WalletRequest {
  amountCents: Cents;
  description: string;
}

export interface WalletSheet {
  /** Returns a token for the server's PaymentGateway, or null if the user closes the sheet. */
  present(request: WalletRequest): Promise<string | null>;
}
