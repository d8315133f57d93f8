import { randomUUID } from 'node:crypto';

import { isInFeedbackWindow } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { getOtherParty, getPartyId } from '../../../domain/party';
import { addStarsToRating, buildReviewId, type Review } from '../../../domain/review';
import { toDisplayName } from '../../../domain/user';
import { runPartyCommand } from '../bookings/commands';
import { notifyOfReview } from '../bookings/notifications';
import { saveBooking } from '../bookings/store';
import {
  loadCaregiver,
  loadDocument,
  saveCaregiver,
  saveDocument,
  type UnitOfWork,
} from '../bookings/unitOfWork';
import type { Handler } from '../core/handlers';

/** A target whose account has been deleted has no rating to update. */
async function updateTargetRating(unit: UnitOfWork, review: Review): Promise<void> {
  if (review.targetRole === 'caregiver') {
    const caregiver = await loadCaregiver(unit, review.targetId);
    if (!caregiver) return;
    const rating = addStarsToRating(caregiver.profile, review.stars);
    saveCaregiver(unit, caregiver, { profile: { ...caregiver.profile, ...rating } });
  } else {
    const owner = await loadDocument(unit, 'users', review.targetId);
    if (!owner) return;
    const ownerRating = addStarsToRating(owner.ownerRating, review.stars);
    saveDocument(unit, 'users', owner.id, { ...owner, ownerRating });
  }
}

export const submitReview: Handler<'bookings.submitReview'> = (
  context,
  { bookingId, stars, comment },
  caller,
) =>
  runPartyCommand(context, bookingId, caller, async (unit, booking, party) => {
    if (booking.status !== 'completed') throw new AppError('statusConflict');
    if (booking.reviewedBy.includes(party)) throw new AppError('alreadyReviewed');
    if (!isInFeedbackWindow(booking, unit.now)) throw new AppError('feedbackWindowClosed');

    const targetRole = getOtherParty(party);
    const targetId = getPartyId(booking, targetRole);
    // Comments about a user are erased with their account, so none is stored afterwards.
    const hasTarget = (await loadDocument(unit, 'users', targetId)) !== null;
    const review: Review = {
      id: buildReviewId(bookingId, caller.id),
      publicId: randomUUID(),
      bookingId,
      service: booking.service,
      authorId: caller.id,
      authorName: toDisplayName(caller.name),
      targetId,
      targetRole,
      stars,
      comment: hasTarget && comment ? comment : null,
      createdAt: unit.now,
    };
    saveDocument(unit, 'reviews', review.id, review);
    saveBooking(unit, { ...booking, reviewedBy: [...booking.reviewedBy, party] });
    await updateTargetRating(unit, review);
    notifyOfReview(unit, booking, party);
  });
