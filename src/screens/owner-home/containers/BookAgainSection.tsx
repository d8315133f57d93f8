import type { Booking } from '../../../../domain/booking';
import { listRepeatableBookings } from '../../../../domain/search/ownerHome';
import { Section } from '../../../components/ui/Section';
import { useBookAgain } from '../../../hooks/booking/useBookAgain';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { BookAgainCard } from '../components/BookAgainCard';
import { Carousel } from '../components/Carousel';

export function BookAgainSection({ pastBookings }: { pastBookings: Booking[] }) {
  const bookAgain = useBookAgain();
  const bookings = listRepeatableBookings(pastBookings);
  if (bookings.length === 0) return null;

  return (
    <Section title={ownerHomeText.bookAgain.title}>
      <Carousel
        items={bookings}
        getKey={(booking) => booking.id}
        renderItem={(booking) => (
          <BookAgainCard booking={booking} onPress={() => bookAgain(booking)} />
        )}
      />
    </Section>
  );
}
