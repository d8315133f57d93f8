import type { Firestore } from 'firebase-admin/firestore';

import type { Cursor } from '../../../domain/contract/action';
import { toPublicReview, type PublicReview } from '../../../domain/review';
import { getCollection, readQuery } from '../core/firestore';

/** Reads up to `maxCount` reviews of a caregiver, newest first, starting after `cursor`. */
export async function readPublicReviews(
  db: Firestore,
  caregiverId: string,
  maxCount: number,
  cursor: Cursor = null,
): Promise<PublicReview[]> {
  const query = getCollection(db, 'reviews')
    .where('targetId', '==', caregiverId)
    .where('targetRole', '==', 'caregiver')
    .orderBy('createdAt', 'desc')
    .orderBy('publicId', 'desc')
    .limit(maxCount);
  const reviews = await readQuery(cursor ? query.startAfter(cursor.instant, cursor.id) : query);
  return reviews.map(toPublicReview);
}
