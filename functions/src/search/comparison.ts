import type { Firestore } from 'firebase-admin/firestore';

import { dropExpiredHolds } from '../../../domain/availability';
import { calculateDistanceM } from '../../../domain/geo';
import { buildCareRequest, buildOffer, matchOffer } from '../../../domain/offer';
import type { ComparedCaregiver } from '../../../domain/search/comparison';
import { roundDistanceM } from '../../../domain/search/match';
import type { CareQuery } from '../../../domain/search/search';
import { readCaregiver } from '../caregivers/store';
import type { ServerContext } from '../core/context';
import { readPublicReviews } from '../reviews/publicReviews';

const RECENT_REVIEW_COUNT = 5;

/** Returns the newest review with a comment among the last few, or else the newest. */
async function readRecentReview(
  db: Firestore,
  caregiverId: string,
): Promise<ComparedCaregiver['recentReview']> {
  const reviews = await readPublicReviews(db, caregiverId, RECENT_REVIEW_COUNT);
  const review = reviews.find(({ comment }) => comment) ?? reviews[0];
  if (!review) return null;
  return { authorName: review.authorName, stars: review.stars, comment: review.comment };
}

/** Returns null if the caregiver does not exist or is not active. */
export async function readComparedCaregiver(
  { db, clock }: ServerContext,
  caregiverId: string,
  { schedule, dogSizes, location }: CareQuery,
): Promise<ComparedCaregiver | null> {
  const [caregiver, recentReview] = await Promise.all([
    readCaregiver(db, caregiverId),
    readRecentReview(db, caregiverId),
  ]);
  const offer = caregiver && buildOffer(dropExpiredHolds(caregiver, clock.now()));
  if (!offer) return null;

  return {
    profile: caregiver.profile,
    distanceM: roundDistanceM(calculateDistanceM(location, caregiver.profile.pin)),
    match: matchOffer(offer, buildCareRequest(schedule, dogSizes, location.borough)),
    recentReview,
  };
}
