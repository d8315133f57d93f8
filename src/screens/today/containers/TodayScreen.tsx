import { useNavigation } from '@react-navigation/native';

import { buildAgenda } from '../../../../domain/agenda';
import { getSearchVisibility } from '../../../../domain/onboarding';
import { toDay } from '../../../../domain/time';
import type { CaregiverDocuments } from '../../../../domain/verification';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { RunningOutNotice } from '../../../components/caregiver/RunningOutNotice';
import { SetupStatusCard } from '../../../components/caregiver/SetupStatusCard';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import { useServerTime } from '../../../hooks/useServerTime';
import { getFirstName } from '../../../i18n/bookingStatus';
import { setupText } from '../../../i18n/caregiverSetup';
import { commonText } from '../../../i18n/common';
import { todayText as text } from '../../../i18n/today';
import { AgendaSections } from './AgendaSections';
import { MonthFigures } from './MonthFigures';
import { PendingReviews } from './PendingReviews';

const title = commonText.tabs.Today;

function TodayPage({ documents }: { documents: CaregiverDocuments }) {
  const { profile, verification } = documents;
  const navigation = useNavigation();
  const now = useServerTime();
  const today = toDay(now);
  const openBookings = useOpenBookings('caregiver');
  const { level } = getSearchVisibility(documents, today);

  const openSetup = (): void => navigation.navigate('CaregiverSetup');
  const openCalendar = (): void => navigation.navigate('Tabs', { screen: 'Calendar' });

  return (
    <Page
      title={title}
      subtitle={text.greeting(getFirstName(profile), today)}
      actions={
        <IconButton
          variant="header"
          icon="settings-outline"
          label={setupText.title}
          onPress={openSetup}
        />
      }
      headerContent={
        // The key makes it fetch again when a booking completes or the date changes.
        <MonthFigures
          key={`${today}:${profile.completedBookingCount}`}
          rating={profile}
          today={today}
        />
      }
    >
      {(level !== 'visible' || verification.status !== 'approved') && (
        <SetupStatusCard documents={documents} today={today}>
          <Button
            size="compact"
            label={verification.status === 'pending' ? setupText.open : setupText.complete}
            onPress={openSetup}
          />
        </SetupStatusCard>
      )}
      <ResourceView resource={openBookings}>
        {(bookings) => {
          const agenda = buildAgenda(bookings, now);
          const isEmpty = Object.values(agenda).every((entries) => entries.length === 0);
          if (!isEmpty) return <AgendaSections agenda={agenda} now={now} />;
          return (
            <EmptyState icon="sunny" title={text.emptyTitle} text={text.emptyText}>
              <Button variant="secondary" label={text.openCalendar} onPress={openCalendar} />
            </EmptyState>
          );
        }}
      </ResourceView>
      {openBookings.hasMore && (
        <Button
          variant="secondary"
          size="compact"
          label={commonText.showMore}
          isLoading={openBookings.isLoadingMore}
          onPress={openBookings.loadMore}
        />
      )}
      <RunningOutNotice caregiver={documents} today={today} onOpenDates={openCalendar} />
      <PendingReviews now={now} />
    </Page>
  );
}

export function TodayScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {(documents) => <TodayPage documents={documents} />}
    </OwnCaregiverLoader>
  );
}
