import type { AccountErrorCode } from './contract/accounts';
import type { BookingErrorCode } from './contract/bookings';
import type { CaregiverErrorCode } from './contract/caregivers';
import type { ChatErrorCode } from './contract/chat';
import type { PlaceErrorCode } from './contract/places';
import type { TrackingErrorCode } from './contract/tracking';

export type GeneralErrorCode =
  | 'invalidInput'
  | 'unauthenticated'
  | 'accountMissing'
  | 'profileRequired'
  | 'forbidden'
  | 'notFound'
  | 'mediaUnavailable'
  | 'mediaUrlInvalid'
  | 'uploadTooLarge'
  | 'pickedFileTooLarge'
  | 'fileNotImage'
  | 'heicUnsupported'
  | 'cameraDenied'
  | 'storageFailed'
  | 'supportUnavailable'
  | 'offline'
  | 'unreachable'
  | 'internal';

export type ErrorCode =
  | GeneralErrorCode
  | AccountErrorCode
  | PlaceErrorCode
  | CaregiverErrorCode
  | BookingErrorCode
  | ChatErrorCode
  | TrackingErrorCode;

/** Values that a message needs, such as the rejected `field` or a new `totalCents`. */
export type ErrorDetails = Record<string, string | number>;

/** An expected failure. The code crosses the wire, and the app words it in Spanish. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(`Failed with code=${code}, details=${JSON.stringify(details)}`);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

const TRANSIENT_CODES: readonly ErrorCode[] = [
  'offline',
  'unreachable',
  'unauthenticated',
  'internal',
];

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

/** Returns true if the same call may succeed later, and false if the server refused it. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}
