import type { StaticScreenProps } from '@react-navigation/native';

import { findServiceTime } from '../../../../domain/tracking/serviceTime';
import { getEffectiveStatus } from '../../../../domain/transitions';
import { InactiveService } from '../../../components/tracking/InactiveService';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { ServicePage } from '../../../components/tracking/ServicePage';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useBooking } from '../../../hooks/booking/useBooking';
import { useServerTime } from '../../../hooks/useServerTime';
import { trackingText } from '../../../i18n/tracking';
import { ServiceReport } from './ServiceReport';

const text = trackingText.report;

export function ServiceReportScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const resource = useBooking(route.params.bookingId);
  const now = useServerTime();

  return (
    <ServicePage title={trackingText.titles.report} resource={resource}>
      {(booking) => {
        const serviceTime = findServiceTime(booking, now);
        if (!serviceTime) {
          return (
            <InactiveService bookingId={booking.id} status={getEffectiveStatus(booking, now)} />
          );
        }

        const { startedAt, endedAt } = serviceTime;
        if (endedAt === null) {
          return (
            <EmptyState icon="document-text" title={text.pendingTitle} text={text.pendingText}>
              <LiveServiceLink booking={booking} />
            </EmptyState>
          );
        }
        return (
          <ServiceReport booking={booking} startedAt={startedAt} endedAt={endedAt} now={now} />
        );
      }}
    </ServicePage>
  );
}
