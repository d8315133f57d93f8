import type { CaregiverProfile } from '../caregiver';
import type { OfferMatch } from '../offer';
import type { Review } from '../review';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

export interface ComparedCaregiver {
  profile: CaregiverProfile;
  distanceM: number;
  /** The price, or why the caregiver can no longer take the searched booking. */
  match: OfferMatch;
  recentReview: Pick<Review, 'authorName' | 'stars' | 'comment'> | null;
}

/** Marks the highest scores. A null score is unknown, and nothing is marked if all are equal. */
export function markBestScores(scores: readonly (number | null)[]): boolean[] {
  const knownScores = scores.filter((score) => score !== null);
  const bestScore = Math.max(...knownScores);
  const hasDifference = knownScores.some((score) => score !== bestScore);
  return scores.map((score) => hasDifference && score === bestScore);
}
