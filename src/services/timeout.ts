import { AppError } from '../../domain/errors';

/** Rejects with `unreachable` after `timeoutMs`. The underlying request may still complete. */
export function raceTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('unreachable')), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
