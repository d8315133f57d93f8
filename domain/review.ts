import type { Party } from './party';
import type { Service } from './schedule';
import type { Instant } from './time';

export const MAX_STARS = 5;

export interface Review {
  id: string;
  /** Random, because `id` contains the ids of the booking and the author. */
  publicId: string;
  bookingId: string;
  service: Service;
  authorId: string;
  authorName: string;
  targetId: string;
  targetRole: Party;
  stars: number;
  comment: string | null;
  createdAt: Instant;
}

/** What any user may read. Support identifies a caller by a booking's id, so that stays out. */
export type PublicReview = Pick<
  Review,
  'id' | 'service' | 'authorName' | 'stars' | 'comment' | 'createdAt'
>;

export interface Rating {
  ratingAvg: number;
  ratingCount: number;
  /** Review counts for one star (index 0) through five stars (index 4). */
  ratingDistribution: number[];
}

export const EMPTY_RATING: Rating = {
  ratingAvg: 0,
  ratingCount: 0,
  ratingDistribution: [0, 0, 0, 0, 0],
};

/** The id is derived, so that one author can store only one review per booking. */
export function buildReviewId(bookingId: string, authorId: string): string {
  return `${bookingId}_${authorId}`;
}

export function toPublicReview(review: Review): PublicReview {
  const { publicId: id, service, authorName, stars, comment, createdAt } = review;
  return { id, service, authorName, stars, comment, createdAt };
}

export function addStarsToRating(rating: Rating, stars: number): Rating {
  const ratingDistribution = rating.ratingDistribution.map((count, index) =>
    index + 1 === stars ? count + 1 : count,
  );
  const starTotal = ratingDistribution.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const ratingCount = rating.ratingCount + 1;
  return { ratingAvg: starTotal / ratingCount, ratingCount, ratingDistribution };
}
