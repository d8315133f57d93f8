import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { Booking } from '../../../domain/booking';
import { getErrorCode, type ErrorCode } from '../../../domain/errors';
import { findParty, type Party } from '../../../domain/party';
import type { Instant } from '../../../domain/time';
import { useBooking } from '../../hooks/booking/useBooking';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { bookingText } from '../../i18n/booking';
import { Button } from '../ui/Button';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Skeleton } from '../ui/Skeleton';

const NOT_FOUND_CODES: readonly ErrorCode[] = ['notFound', 'forbidden'];

/** A booking as one of its parties sees it at `now`. */
export interface BookingViewProps {
  booking: Booking;
  party: Party;
  now: Instant;
}

export interface BookingPageProps extends BookingViewProps {
  /** When `booking` was last known to be current. Null while it is live. */
  staleSince: Instant | null;
}

interface BookingLoaderProps {
  bookingId: string;
  title: string;
  page: ComponentType<BookingPageProps>;
}

/** Shows a loading or error page until the user's booking is available, and then `page`. */
export function BookingLoader({ bookingId, title, page: LoadedPage }: BookingLoaderProps) {
  const navigation = useNavigation();
  const { data: booking, error, updatedAt, retry } = useBooking(bookingId);
  const userId = useUserId();
  const now = useServerTime();
  const party = booking && findParty(booking, userId);

  if (booking && party) {
    const staleSince = error ? updatedAt : null;
    return (
      <LoadedPage
        key={bookingId}
        booking={booking}
        party={party}
        now={now}
        staleSince={staleSince}
      />
    );
  }

  // An operator can read a booking without being one of its parties.
  if (booking || NOT_FOUND_CODES.includes(getErrorCode(error))) {
    return (
      <Page title={title}>
        <EmptyState
          icon="calendar"
          title={bookingText.notFoundTitle}
          text={bookingText.notFoundText}
        >
          <Button
            label={bookingText.openList}
            onPress={() => navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true })}
          />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page title={title}>{error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />}</Page>
  );
}
