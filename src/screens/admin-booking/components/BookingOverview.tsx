import type { Booking } from '../../../../domain/booking';
import { BookingStatusChip } from '../../../components/booking/BookingStatusChip';
import { ScheduleFacts } from '../../../components/booking/ScheduleFacts';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/FactRow';
import { adminBookingText } from '../../../i18n/admin';
import { bookingText } from '../../../i18n/booking';
import { formatDogNames } from '../../../i18n/bookingTitles';
import { formatArea } from '../../../i18n/format';

export function BookingOverview({ booking }: { booking: Booking }) {
  return (
    <Card className="gap-3">
      <BookingStatusChip booking={booking} />
      <ScheduleFacts schedule={booking} />
      <FactRow
        icon="paw"
        label={bookingText.dogs(booking.dogs.length)}
        value={formatDogNames(booking)}
      />
      <FactRow icon="location" label={adminBookingText.area} value={formatArea(booking.area)} />
    </Card>
  );
}
