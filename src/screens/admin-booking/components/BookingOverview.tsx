import type { Booking } from '../../../../domain/booking';
import { BookingStatusChip } from '../../../components/booking/BookingStatusChip';
import { ScheduleFacts } from '../../../components/booking/ScheduleFacts';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/FactRow';
import { adminBookingText } from '../../../i18n/admin';
import { bookingText } from '../../../i18n/booking';
import { formatArea, formatList } from '../../../i18n/format';

export function BookingOverview({ booking }: { booking: Booking }) {
  const dogNames = booking.dogs.map((dog) => dog.name);
  return (
    <Card className="gap-3">
      <BookingStatusChip booking={booking} />
      <ScheduleFacts schedule={booking} />
      <FactRow icon="paw" label={bookingText.dogs(dogNames.length)} value={formatList(dogNames)} />
      <FactRow icon="location" label={adminBookingText.area} value={formatArea(booking.area)} />
    </Card>
  );
}
