import { FunctionsError, httpsCallable } from 'firebase/functions';

import type {
  ActionInput,
  ActionName,
  ActionOutput,
  ActionRequest,
  ActionResponse,
} from '../../domain/contract';
import { getCallableName } from '../../domain/contract/endpoint';
import { AppError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';
import { assertOnline } from './connectivity';
import { getFirebaseClients } from './firebase';
import { syncServerClock } from './serverClock';
import { raceTimeout } from './timeout';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

function toAppError(error: unknown): unknown {
  if (!(error instanceof FunctionsError)) return error;
  const refusal = error.details as Pick<AppError, 'code' | 'details'> | undefined;
  return refusal ? new AppError(refusal.code, refusal.details) : new AppError('unreachable');
}

/** Calls a server action. Rejects with an `AppError` if it is refused or cannot be delivered. */
export async function callAction<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<ActionOutput<Name>> {
  assertOnline();
  const callable = httpsCallable<ActionRequest<Name>, ActionResponse<Name>>(
    getFirebaseClients().functions,
    getCallableName(action),
  );

  try {
    // The SDK's own timeout starts only after the ID token has been refreshed.
    const { data } = await raceTimeout(callable({ action, input }), timeoutMs);
    syncServerClock(data.serverTime);
    return data.output;
  } catch (error) {
    throw toAppError(error);
  }
}
