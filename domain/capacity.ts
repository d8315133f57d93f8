import { isStay, type Schedule } from './schedule';
import { hasOverlap, type Instant, type Period } from './time';

/** The capacity that an accepted, paid or active booking takes from its caregiver. */
export interface Hold extends Schedule {
  dogCount: number;
  /** The payment deadline. Absent once the booking is paid. */
  expiresAt?: Instant;
}

export function isHoldExpired({ expiresAt }: Hold, now: Instant): boolean {
  return expiresAt !== undefined && expiresAt <= now;
}

/** Returns the highest number of guest dogs in the home at any moment of `period`. */
export function countPeakGuestDogs(holds: readonly Hold[], period: Period): number {
  const stays = holds.filter((hold) => isStay(hold.service) && hasOverlap(hold, period));

  // Occupancy rises only when a stay starts, so the peak is at one of those instants.
  const countsAtArrivals = stays.map((arrival) => {
    const instant = Math.max(arrival.startAt, period.startAt);
    return stays
      .filter((stay) => stay.startAt <= instant && instant < stay.endAt)
      .reduce((dogCount, stay) => dogCount + stay.dogCount, 0);
  });
  return Math.max(0, ...countsAtArrivals);
}

/** A home takes up to `homeCapacity` guest dogs at once. A walker takes one walk at a time. */
export function canAddHold(holds: readonly Hold[], newHold: Hold, homeCapacity: number): boolean {
  if (isStay(newHold.service)) {
    return countPeakGuestDogs(holds, newHold) + newHold.dogCount <= homeCapacity;
  }
  return !holds.some((hold) => hold.service === 'walk' && hasOverlap(hold, newHold));
}
