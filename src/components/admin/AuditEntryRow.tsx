import { useNavigation } from '@react-navigation/native';

import type { AuditAction, AuditEntry } from '../../../domain/audit';
import { buildBookingReference } from '../../../domain/booking';
import { useListener } from '../../hooks/useListener';
import { auditText } from '../../i18n/admin';
import { formatDateTime, formatMoney } from '../../i18n/format';
import { createOperatorDocumentSource } from '../../services/admin';
import type { IconName } from '../ui/Icon';
import { RecordRow } from './RecordRow';

type SubjectKind = 'caregiver' | 'operator' | 'booking' | 'incident';

const ACTION_DETAILS: Record<AuditAction, { icon: IconName; subjectKind: SubjectKind }> = {
  approveVerification: { icon: 'shield-checkmark', subjectKind: 'caregiver' },
  rejectVerification: { icon: 'shield', subjectKind: 'caregiver' },
  suspendCaregiver: { icon: 'pause-circle', subjectKind: 'caregiver' },
  reinstateCaregiver: { icon: 'play-circle', subjectKind: 'caregiver' },
  cancelBooking: { icon: 'close-circle', subjectKind: 'booking' },
  refundBooking: { icon: 'card', subjectKind: 'booking' },
  closeIncident: { icon: 'checkmark-done', subjectKind: 'incident' },
  grantOperator: { icon: 'key', subjectKind: 'operator' },
  revokeOperator: { icon: 'key', subjectKind: 'operator' },
};

interface AuditEntryRowProps {
  entry: AuditEntry;
  /** Names the subject and links to it, which the subject's own screen does not need. */
  showSubject?: boolean;
}

export function AuditEntryRow({ entry, showSubject = false }: AuditEntryRowProps) {
  const { action, operator, subjectId, amountCents } = entry;
  const { icon, subjectKind } = ACTION_DETAILS[action];
  const navigation = useNavigation();
  const isUserSubject = subjectKind === 'caregiver' || subjectKind === 'operator';
  const user = useListener(
    showSubject && isUserSubject ? createOperatorDocumentSource('users', subjectId) : null,
  );

  const openSubject = {
    caregiver: () => navigation.navigate('AdminCaregiver', { caregiverId: subjectId }),
    booking: () => navigation.navigate('AdminBooking', { bookingId: subjectId }),
    incident: () => navigation.navigate('AdminIncident', { incidentId: subjectId }),
    operator: undefined,
  }[subjectKind];
  const subjectName =
    subjectKind === 'booking' ? buildBookingReference(subjectId) : user.data?.name;
  const details = [
    showSubject && subjectName,
    amountCents && auditText.refund(formatMoney(amountCents)),
    `${operator?.displayName ?? auditText.script} · ${formatDateTime(entry.createdAt)}`,
  ];

  return (
    <RecordRow
      icon={icon}
      tone="neutral"
      title={auditText.actions[action]}
      details={details.filter((detail) => typeof detail === 'string')}
      note={entry.reason}
      onPress={showSubject ? openSubject : undefined}
    />
  );
}
