import { canReviewBooking, POST_SERVICE_ACCESS_MS, type Booking } from '../../../../domain/booking';
import { findParty } from '../../../../domain/party';
import { isStay } from '../../../../domain/schedule';
import type { Instant } from '../../../../domain/time';
import { POINT_RETENTION_MS } from '../../../../domain/tracking/trail';
import { ReviewPrompt } from '../../../components/booking/ReviewPrompt';
import { SupportButton } from '../../../components/SupportButton';
import { ServiceFeed } from '../../../components/tracking/ServiceFeed';
import { Notice } from '../../../components/ui/Notice';
import { useUserId } from '../../../hooks/useCurrentUser';
import { useListener } from '../../../hooks/useListener';
import { trackingText } from '../../../i18n/tracking';
import { createTrailSource } from '../../../services/tracking/sources';
import { ReportSummary } from '../components/ReportSummary';
import { ReportMap } from './ReportMap';

interface ServiceReportProps {
  booking: Booking;
  startedAt: Instant;
  endedAt: Instant;
  now: Instant;
}

export function ServiceReport({ booking, startedAt, endedAt, now }: ServiceReportProps) {
  const party = findParty(booking, useUserId());
  const isWalk = !isStay(booking.service);
  const { data: trail } = useListener(isWalk ? createTrailSource(booking.id) : null);

  const arePointsDeleted = now >= startedAt + POINT_RETENTION_MS;
  const hasPointAccess = isWalk || party === null || now < endedAt + POST_SERVICE_ACCESS_MS;

  return (
    <>
      {hasPointAccess && !arePointsDeleted && <ReportMap booking={booking} />}
      <ReportSummary
        booking={booking}
        startedAt={startedAt}
        endedAt={endedAt}
        distanceM={trail?.distanceM ?? 0}
      />
      {isWalk && arePointsDeleted && (
        <Notice tone="neutral" icon="lock-closed" text={trackingText.report.routeDeleted} />
      )}
      <ServiceFeed booking={booking} />
      {party && canReviewBooking(booking, party, now) && <ReviewPrompt booking={booking} />}
      {party && <SupportButton booking={booking} />}
    </>
  );
}
