import type { Incident } from '../../../../domain/incident';
import { findParty } from '../../../../domain/party';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { contactText, incidentText as text } from '../../../i18n/admin';
import { formatDateTime } from '../../../i18n/format';

export function IncidentCard({ incident }: { incident: Incident }) {
  const { kind, status, reporterId, description, createdAt, closedAt } = incident;
  const reporter = reporterId && findParty(incident, reporterId);
  const origin = reporter ? text.reportedBy(contactText.roles[reporter]) : text.automatic;

  return (
    <Card className="gap-3">
      <Chip label={text.statuses[status]} tone={status === 'open' ? 'warning' : 'neutral'} />
      <AppText role="heading" aria-level={2} variant="title">
        {text.kinds[kind]}
      </AppText>
      <AppText variant="small" color="secondary" className="-mt-2">
        {`${origin} · ${formatDateTime(createdAt)}`}
      </AppText>
      {description !== '' && <AppText selectable>{description}</AppText>}
      {closedAt === null ? (
        <Notice tone="neutral" icon="bulb" title={text.guidanceTitle} text={text.guidance[kind]} />
      ) : (
        <Notice icon="checkmark-circle" text={text.closedAt(formatDateTime(closedAt))} />
      )}
    </Card>
  );
}
