import type { Day } from './time';

export const DOG_SIZES = ['small', 'medium', 'large'] as const;
export type DogSize = (typeof DOG_SIZES)[number];

/** The dog editor adds none past this. Archived dogs do not count. */
export const MAX_DOGS_PER_OWNER = 50;

/** Written by its owner, under `firestore.rules`. An empty string is an unanswered text field. */
export interface Dog {
  id: string;
  ownerId: string;
  name: string;
  breed: string;
  birthDate: Day | null;
  size: DogSize;
  weightKg: number | null;
  photoUrl: string | null;
  medication: string;
  diet: string;
  routine: string;
  vaccines: string;
  temperament: string;
  vet: string;
  emergencyContact: string;
  /** A removed dog is archived, so that its bookings keep it. */
  archived: boolean;
}

/** Counts the whole months from `birthDate` to `today`. */
export function getAgeInMonths(birthDate: Day, today: Day): number {
  const start = new Date(birthDate);
  const end = new Date(today);
  const calendarMonths =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return Math.max(0, end.getUTCDate() < start.getUTCDate() ? calendarMonths - 1 : calendarMonths);
}
