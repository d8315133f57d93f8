import type { StaticScreenProps } from '@react-navigation/native';

import { SECOND_MS } from '../../../../domain/time';
import { findServiceTime } from '../../../../domain/tracking/serviceTime';
import { getEffectiveStatus } from '../../../../domain/transitions';
import { InactiveService } from '../../../components/tracking/InactiveService';
import { ServicePage } from '../../../components/tracking/ServicePage';
import { useBooking } from '../../../hooks/booking/useBooking';
import { useServerTime } from '../../../hooks/useServerTime';
import { trackingText } from '../../../i18n/tracking';
import { LiveTrail } from './LiveTrail';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function LiveMapScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const resource = useBooking(route.params.bookingId);
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const serviceTime = resource.data && findServiceTime(resource.data, now);
  const isActive = serviceTime?.endedAt === null;

  return (
    <ServicePage
      title={trackingText.titles.liveMap}
      resource={resource}
      layout={isActive ? 'fill' : 'scroll'}
      wide={isActive}
    >
      {(booking) =>
        isActive ? (
          <LiveTrail booking={booking} serviceTime={serviceTime} now={now} />
        ) : (
          <InactiveService bookingId={booking.id} status={getEffectiveStatus(booking, now)} />
        )
      }
    </ServicePage>
  );
}
