import type { Incident } from '../../../../domain/incident';
import { Notice } from '../../../components/ui/Notice';
import { problemText } from '../../../i18n/bookingFeedback';
import { formatDateTime } from '../../../i18n/format';

/** The status of each problem that the owner has reported. */
export function ProblemReports({ reports }: { reports: Incident[] }) {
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
