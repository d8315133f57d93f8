import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import type { CaregiverProfile } from '../../../../domain/caregiver';
import { isTransientError } from '../../../../domain/errors';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useBookingDraft } from '../../../hooks/booking/useBookingDraft';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { useCareQuery } from '../../../hooks/search/useCareQuery';
import { useRefetchOnFocus } from '../../../hooks/search/useRefetchOnFocus';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useUserId } from '../../../hooks/useCurrentUser';
import { commonText } from '../../../i18n/common';
import { compareText } from '../../../i18n/compare';
import { formatSchedule } from '../../../i18n/schedule';
import { searchText } from '../../../i18n/search';
import { ColumnActions } from '../components/ColumnActions';
import { ColumnHeaders } from '../components/ColumnHeaders';
import { buildComparisonRows } from '../components/comparisonRows';
import { ComparisonTable } from '../components/ComparisonTable';

const ACTION = 'search.compareCaregivers';

export function CompareScreen({ route }: StaticScreenProps<{ caregiverIds: string[] }>) {
  const { caregiverIds } = route.params;
  const navigation = useNavigation();
  const ownerId = useUserId();
  const openThread = useOpenThread();
  const { schedule, dogs } = useBookingDraft();
  const careQuery = useCareQuery();
  const comparison = useActionQuery(ACTION, careQuery && { ...careQuery, caregiverIds }, {
    persist: true,
  });
  useRefetchOnFocus(ACTION);
  const caregivers = comparison.data;

  function messageCaregiver({ userId, displayName, photoUrl }: CaregiverProfile) {
    openThread({ ownerId, caregiverId: userId }, { displayName, photoUrl });
  }

  const isRefused = comparison.error !== null && !isTransientError(comparison.error);
  if (!schedule || isRefused || caregivers?.length === 0) {
    const { title, text, action } = compareText.empty;
    return (
      <Page title={compareText.title}>
        <EmptyState icon="people" title={title} text={text}>
          <Button
            label={action}
            onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
          />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page
      title={compareText.title}
      subtitle={`${commonText.services[schedule.service]} · ${formatSchedule(schedule)}`}
      headerContent={
        caregivers && (
          <ColumnHeaders
            caregivers={caregivers}
            onOpenProfile={(caregiverId) => navigation.navigate('Caregiver', { caregiverId })}
          />
        )
      }
      footer={
        caregivers && (
          <ColumnActions
            caregivers={caregivers}
            onMessage={messageCaregiver}
            onBook={(caregiverId) => navigation.navigate('BookingSummary', { caregiverId })}
          />
        )
      }
    >
      <ResourceView resource={comparison}>
        {(columns) => (
          <>
            {columns.length < caregiverIds.length && (
              <Notice
                tone="warning"
                text={compareText.missing(caregiverIds.length - columns.length)}
              />
            )}
            {dogs.length === 0 && <Notice icon="paw" text={searchText.noDogs.text} />}
            <ComparisonTable rows={buildComparisonRows(columns, schedule.service)} />
          </>
        )}
      </ResourceView>
    </Page>
  );
}
