import { canReviewBooking } from '../../../../domain/booking';
import type { Instant } from '../../../../domain/time';
import { ReviewPrompt } from '../../../components/booking/ReviewPrompt';
import { Section } from '../../../components/ui/Section';
import { usePastBookings } from '../../../hooks/booking/usePastBookings';
import { todayText } from '../../../i18n/today';

const MAX_PROMPT_COUNT = 3;

export function PendingReviews({ now }: { now: Instant }) {
  const { data: pastBookings = [] } = usePastBookings('caregiver');
  const bookings = pastBookings.filter((booking) => canReviewBooking(booking, 'caregiver', now));
  if (bookings.length === 0) return null;

  return (
    <Section title={todayText.reviews}>
      {bookings.slice(0, MAX_PROMPT_COUNT).map((booking) => (
        <ReviewPrompt key={booking.id} booking={booking} />
      ))}
    </Section>
  );
}
