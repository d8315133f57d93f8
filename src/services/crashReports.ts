import { AppError } from '../../domain/errors';
import { getConfiguration } from './configuration';

/** Reports anything but an `AppError`, which is an expected failure. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError)) getConfiguration().crashReporter?.record(error);
}
