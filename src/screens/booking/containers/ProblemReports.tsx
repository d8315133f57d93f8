import type { Booking } from '../../../../domain/booking';
import { Notice } from '../../../components/ui/Notice';
import { useListener } from '../../../hooks/useListener';
import { problemText } from '../../../i18n/bookingFeedback';
import { formatDateTime } from '../../../i18n/format';
import { createProblemReportsSource } from '../../../services/bookings';

/** The status of each problem that the owner has reported on `booking`. */
export function ProblemReports({ booking }: { booking: Booking }) {
  const { data: reports = [] } = useListener(createProblemReportsSource(booking));
  return reports.map(({ id, status, createdAt }) => (
    <Notice
      key={id}
      icon="flag"
      tone={status === 'open' ? 'warning' : 'neutral'}
      title={problemText.reportStatus[status]}
      text={problemText.reportedAt(formatDateTime(createdAt))}
    />
  ));
}
