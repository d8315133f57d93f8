import { dropExpiredHolds, toPublicCaregiver } from '../../../domain/availability';
import { isActiveCaregiver } from '../../../domain/caregiver';
import { AppError } from '../../../domain/errors';
import { toDay } from '../../../domain/time';
import { readDocument } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { readPublicReviews } from '../reviews/publicReviews';
import { readCaregiver } from './store';

const REVIEW_PAGE_SIZE = 5;

export const getPublicProfile: Handler<'caregivers.getPublicProfile'> = async (
  { db, clock },
  { caregiverId },
) => {
  const caregiver = await readCaregiver(db, caregiverId);
  // One refusal for every cause, so that it does not reveal a rejection or a suspension.
  if (!caregiver || !isActiveCaregiver(caregiver.profile)) {
    throw new AppError('caregiverUnavailable');
  }
  const now = clock.now();
  return toPublicCaregiver(dropExpiredHolds(caregiver, now), toDay(now));
};

export const listReviews: Handler<'caregivers.listReviews'> = async (
  { db },
  { caregiverId, cursor },
  caller,
) => {
  const profile = await readDocument(db, 'caregiverProfiles', caregiverId);
  const isVisible = profile && (isActiveCaregiver(profile) || caller.id === caregiverId);
  if (!isVisible) throw new AppError('caregiverUnavailable');

  // The extra document shows whether another page follows.
  const reviews = await readPublicReviews(db, caregiverId, REVIEW_PAGE_SIZE + 1, cursor);

  const items = reviews.slice(0, REVIEW_PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && reviews.length > items.length;
  return {
    items,
    nextCursor: hasNextPage ? { instant: lastItem.createdAt, id: lastItem.id } : null,
  };
};
