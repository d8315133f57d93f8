import { getErrorCode, type ErrorCode } from '../../../domain/errors';

type Recovery = 'edit' | 'search' | 'bookings';

const RECOVERIES: Partial<Record<ErrorCode, Recovery>> = {
  startTooSoon: 'edit',
  beyondCalendar: 'edit',
  boardingDurationInvalid: 'edit',
  daycareDurationInvalid: 'edit',
  walkDurationInvalid: 'edit',
  serviceNotOffered: 'edit',
  tooManyDogs: 'edit',
  dogNotFound: 'edit',
  datesUnavailable: 'edit',
  noCapacity: 'edit',
  outsideWalkAreas: 'search',
  caregiverUnavailable: 'search',
  selfBooking: 'search',
  dogAlreadyBooked: 'bookings',
  tooManyNewThreads: 'bookings',
  tooManyOpenRequests: 'bookings',
  tooManyOverlappingRequests: 'bookings',
};

/** Returns what the owner can do about a refusal, or undefined if the same request may succeed. */
export function findRecovery(error: Error | null): Recovery | undefined {
  return RECOVERIES[getErrorCode(error)];
}
