import type { Booking } from '../../../domain/booking';
import { callAction } from '../../../src/services/actions';
import { signInWithToken } from '../../../src/services/auth';
import { getServerTime, syncServerClock } from '../../../src/services/serverClock';
import { findSignInCode, type DevRequest, type DevState } from '../../devActions';
import { playWalk } from '../../walk/playWalk';
import { callableClient } from '../stackAddress';

export async function callDevTools(request: DevRequest): Promise<DevState> {
  const state = await callableClient.callOverHttp<DevState>('devTools', request, null);
  syncServerClock(state.serverTime);
  return state;
}

/** Signs in through the real code flow, reading the code from the dev mailbox. */
export async function signInByMailbox(address: string): Promise<void> {
  await callDevTools({ action: 'clearSignInLimits', address });
  await callAction('accounts.requestCode', { address });
  const { mailbox } = await callDevTools({ action: 'getState' });
  const code = findSignInCode(mailbox, address);
  const { customToken } = await callAction('accounts.verifyCode', { address, code });
  await signInWithToken(customToken);
}

/** Uploads points as the seeded walker's phone would, until `signal` aborts or the walk ends. */
export async function playSeededWalk(signal: AbortSignal): Promise<void> {
  const booking = await callableClient.callOverHttp<Booking>('devWalk', {}, null);
  const callAsCaregiver = callableClient.createActionCaller(booking.caregiverId);
  await playWalk({ callAsCaregiver, booking, getServerTime, signal });
}
