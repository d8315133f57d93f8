import { AppError } from '../../domain/errors';
import type { WalletRequest } from '../ports/walletSheet';
import { callAction } from './actions';
import { getConfiguration } from './configuration';

export function isWalletAvailable(): boolean {
  return getConfiguration().walletSheet !== null;
}

/** Presents the wallet sheet and charges its token. Rejects unless paid or dismissed. */
export async function payWithWallet(
  bookingId: string,
  request: WalletRequest,
): Promise<'paid' | 'dismissed'> {
  const { walletSheet } = getConfiguration();
  if (!walletSheet) throw new AppError('paymentsUnavailable');

  const walletToken = await walletSheet.present(request);
  if (walletToken === null) return 'dismissed';

  await callAction('bookings.pay', { bookingId, walletToken });
  return 'paid';
}
