import { findSignInCode, type DevRequest, type DevState } from '../../../dev/devActions';
import { callOverHttp } from '../../../dev/tools/httpCallable';

function callDevTools(request: DevRequest) {
  return callOverHttp<DevState>('devTools', request, null);
}

/** Returns the mail and notifications that the emulated functions have sent. */
export function getDevState() {
  return callDevTools({ action: 'getState' });
}

export async function readSignInCode(address: string) {
  return findSignInCode((await getDevState()).mailbox, address);
}

/** Moves the server's clock and runs the sweeps. An open app learns the time from its next call. */
export async function advanceClock(durationMs: number) {
  await callDevTools({ action: 'advanceClock', durationMs });
}
