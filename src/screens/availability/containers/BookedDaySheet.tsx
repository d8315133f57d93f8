import { useNavigation } from '@react-navigation/native';

import { countFreeCapacity } from '../../../../domain/availability';
import { isOfferingStays, type Caregiver } from '../../../../domain/caregiver';
import { listTouchedDays } from '../../../../domain/schedule';
import type { Day } from '../../../../domain/time';
import { BookingRow } from '../../../components/booking/BookingRow';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Sheet } from '../../../components/ui/Sheet';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import { availabilityText as text } from '../../../i18n/availability';

interface BookedDaySheetProps {
  caregiver: Caregiver;
  day: Day;
  /** False for an unmarked day, which only a walk can have booked. */
  isMarkedAvailable: boolean;
  onMarkAvailable: () => void;
  onClose: () => void;
}

export function BookedDaySheet({
  caregiver: { profile, availability },
  day,
  isMarkedAvailable,
  onMarkAvailable,
  onClose,
}: BookedDaySheetProps) {
  const navigation = useNavigation();
  const openBookings = useOpenBookings('caregiver');
  const isHost = isOfferingStays(profile);
  const freeCount = countFreeCapacity(Object.values(availability.holds), profile.homeCapacity, day);

  function openBooking(bookingId: string): void {
    onClose();
    navigation.navigate('Booking', { bookingId });
  }

  return (
    <Sheet title={text.bookedDayTitle(day)} onClose={onClose}>
      <Notice
        icon="lock-closed"
        title={isHost && isMarkedAvailable ? text.freeCapacity(freeCount) : undefined}
        text={text.bookedDayText}
      />
      <ResourceView resource={openBookings}>
        {(bookings) =>
          bookings
            .filter((booking) => booking.id in availability.holds)
            .filter((booking) => listTouchedDays(booking).includes(day))
            .map((booking) => (
              <BookingRow
                key={booking.id}
                booking={booking}
                onPress={() => openBooking(booking.id)}
              />
            ))
        }
      </ResourceView>
      {isHost && !isMarkedAvailable && (
        <Button
          variant="secondary"
          size="compact"
          label={text.openForStays}
          onPress={onMarkAvailable}
        />
      )}
    </Sheet>
  );
}
