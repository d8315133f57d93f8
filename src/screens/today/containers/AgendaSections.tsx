import { useNavigation } from '@react-navigation/native';

import type { Agenda } from '../../../../domain/agenda';
import type { Booking } from '../../../../domain/booking';
import type { Instant } from '../../../../domain/time';
import { BookingRow } from '../../../components/booking/BookingRow';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Section';
import { todayText as text } from '../../../i18n/today';
import { DogRow } from '../components/DogRow';
import { IncomingRequestCard } from './IncomingRequestCard';

const MAX_UPCOMING_COUNT = 3;

export function AgendaSections({ agenda, now }: { agenda: Agenda; now: Instant }) {
  const navigation = useNavigation();
  const { requests, active, events, upcoming } = agenda;

  function openBooking({ id: bookingId }: Booking): void {
    navigation.navigate('Booking', { bookingId });
  }

  return (
    <>
      {active.map((booking) => (
        <LiveServiceLink key={booking.id} booking={booking} />
      ))}
      {events.length > 0 && (
        <Section title={text.agenda}>
          {events.map((event) => (
            <DogRow
              key={`${event.kind}:${event.booking.id}`}
              booking={event.booking}
              headline={text.event(event, now)}
              onPress={() => navigation.navigate('ActiveService', { bookingId: event.booking.id })}
            />
          ))}
        </Section>
      )}
      {requests.length > 0 && (
        <Section title={text.requests(requests.length)}>
          {requests.map((booking) => (
            <IncomingRequestCard key={booking.id} booking={booking} now={now} />
          ))}
        </Section>
      )}
      {active.length > 0 && (
        <Section title={text.inCare}>
          {active.map((booking) => (
            <DogRow
              key={booking.id}
              booking={booking}
              headline={text.until(booking.endAt)}
              onPress={() => openBooking(booking)}
            />
          ))}
        </Section>
      )}
      {upcoming.length > 0 && (
        <Section
          title={text.upcoming}
          action={
            <Button
              variant="text"
              size="compact"
              label={text.allBookings}
              onPress={() => navigation.navigate('Tabs', { screen: 'Bookings' })}
            />
          }
        >
          {upcoming.slice(0, MAX_UPCOMING_COUNT).map((booking) => (
            <BookingRow key={booking.id} booking={booking} onPress={() => openBooking(booking)} />
          ))}
        </Section>
      )}
    </>
  );
}
