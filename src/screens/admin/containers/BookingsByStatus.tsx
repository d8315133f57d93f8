import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { BOOKING_STATUSES, type BookingStatus } from '../../../../domain/booking';
import { BOOKING_COUNT_LIMIT } from '../../../../domain/contract/adminBookings';
import { OperatorBookingRow } from '../../../components/admin/OperatorBookingRow';
import { PagedList } from '../../../components/admin/PagedList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PillGroup } from '../../../components/ui/Pill';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { formatLabelWithCount, bookingDirectoryText as text } from '../../../i18n/admin';
import { createMatchQuery } from '../../../services/admin';
import { CardGrid } from '../components/CardGrid';
import { PillScroller } from '../components/PillScroller';

export function BookingsByStatus() {
  const [status, setStatus] = useState<BookingStatus>('requested');
  // Disabled while another screen is on top, so that it counts again after a cancellation there.
  const { data: counts } = useActionQuery('admin.countBookings', useIsFocused() ? {} : null);
  const options = BOOKING_STATUSES.map((value) => ({
    value,
    label: formatLabelWithCount(text.statuses[value], counts?.[value], BOOKING_COUNT_LIMIT - 1),
  }));

  return (
    <>
      <PillScroller>
        <PillGroup label={text.filterLabel} options={options} value={status} onChange={setStatus} />
      </PillScroller>
      <PagedList
        query={createMatchQuery('bookings', 'status', status)}
        emptyState={<EmptyState icon="calendar" title={text.emptyTitle} text={text.emptyText} />}
      >
        {(bookings) => (
          <CardGrid
            items={bookings}
            renderItem={(booking) => <OperatorBookingRow booking={booking} />}
          />
        )}
      </PagedList>
    </>
  );
}
