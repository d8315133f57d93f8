import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import { AppError, type ErrorCode } from '../../domain/errors';
import type { ServerContext } from './core/context';
import { dispatchAction } from './dispatch';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  accountMissing: 'permission-denied',
  forbidden: 'permission-denied',
  notFound: 'not-found',
};

export function createCallable(getContext: () => ServerContext, options: CallableOptions = {}) {
  return onCall(options, async (request) => {
    const context = getContext();
    try {
      const output = await dispatchAction(context, request.data, request.auth?.uid ?? null);
      return { output, serverTime: context.clock.now() };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code, details: error.details });
    }
  });
}
