import { useNavigation } from '@react-navigation/native';

import { buildBookingReference } from '../../../domain/booking';
import type { Incident, IncidentKind } from '../../../domain/incident';
import { useServerTime } from '../../hooks/useServerTime';
import { incidentText } from '../../i18n/admin';
import { formatAge, formatDateTime } from '../../i18n/format';
import type { IconName } from '../ui/Icon';
import { RecordRow } from './RecordRow';

const INCIDENT_ICONS: Record<IncidentKind, IconName> = {
  cage: 'lock-closed',
  careElsewhere: 'location',
  noShow: 'person-remove',
  other: 'flag',
  notStarted: 'time',
  earlyEnd: 'hourglass',
  refundOwed: 'card',
  chatReport: 'chatbubbles',
};

export function IncidentRow({ incident }: { incident: Incident }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const { id, kind, status, bookingId, reporterId, createdAt, closedAt } = incident;

  const openTone = reporterId ? 'danger' : 'warning';
  const timeText = closedAt
    ? incidentText.closedAt(formatDateTime(closedAt))
    : `${incidentText.statuses.open} ${formatAge(now - createdAt)}`;

  return (
    <RecordRow
      icon={INCIDENT_ICONS[kind]}
      tone={status === 'open' ? openTone : 'neutral'}
      title={incidentText.kinds[kind]}
      details={bookingId ? [buildBookingReference(bookingId), timeText] : [timeText]}
      note={incident.description}
      noteLineLimit={2}
      onPress={() => navigation.navigate('AdminIncident', { incidentId: id }, { pop: true })}
    />
  );
}
