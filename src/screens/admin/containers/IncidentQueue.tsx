import { useState } from 'react';

import type { Incident } from '../../../../domain/incident';
import { IncidentRow } from '../../../components/admin/IncidentRow';
import { PagedList } from '../../../components/admin/PagedList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { UnderlinedTabs } from '../../../components/ui/UnderlinedTabs';
import { incidentText } from '../../../i18n/admin';
import { createIncidentsQuery } from '../../../services/admin';
import { CardGrid } from '../components/CardGrid';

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
        query={createIncidentsQuery(status)}
        emptyState={<EmptyState icon="checkmark-done" {...incidentText.empty[status]} />}
      >
        {(incidents) => (
          <CardGrid
            items={incidents}
            renderItem={(incident) => <IncidentRow incident={incident} />}
          />
        )}
      </PagedList>
    </>
  );
}
