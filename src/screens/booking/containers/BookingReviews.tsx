import type { Booking } from '../../../../domain/booking';
import { getPartyId, type Party } from '../../../../domain/party';
import { ReviewCard } from '../../../components/caregiver/ReviewCard';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useListener } from '../../../hooks/useListener';
import { reviewText } from '../../../i18n/bookingFeedback';
import { createReviewSource } from '../../../services/bookings';

function PartyReview({ booking, author }: { booking: Booking; author: Party }) {
  const resource = useListener(createReviewSource(booking.id, getPartyId(booking, author)));
  return (
    <ResourceView resource={resource} skeleton={<Skeleton rowCount={1} />}>
      {(review) => review && <ReviewCard review={review} />}
    </ResourceView>
  );
}

export function BookingReviews({ booking }: { booking: Booking }) {
  return (
    <Section title={reviewText.sectionTitle}>
      {booking.reviewedBy.map((author) => (
        <PartyReview key={author} booking={booking} author={author} />
      ))}
    </Section>
  );
}
