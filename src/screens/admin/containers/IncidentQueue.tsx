import { useState } from 'react';

import type { Incident } from '../../../../domain/incident';
import { IncidentRow } from '../../../components/admin/IncidentRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { UnderlinedTabs } from '../../../components/ui/UnderlinedTabs';
import { incidentText } from '../../../i18n/admin';
import { createIncidentPageSource } from '../../../services/admin';
import { PagedList } from './PagedList';

const STATUS_OPTIONS = [
  { value: 'open', label: incidentText.filters.open },
  { value: 'closed', label: incidentText.filters.closed },
] as const;

export function IncidentQueue() {
  const [status, setStatus] = useState<Incident['status']>('open');
  return (
    <>
      <UnderlinedTabs
        label={incidentText.filterLabel}
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        key={status}
        createSource={(cursor) => createIncidentPageSource(status, cursor)}
        renderItem={(incident) => <IncidentRow incident={incident} />}
        emptyState={<EmptyState icon="checkmark-done" {...incidentText.empty[status]} />}
      />
    </>
  );
}
