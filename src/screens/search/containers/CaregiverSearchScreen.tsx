import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { Service } from '../../../../domain/schedule';
import { BookingDraftSheet } from '../../../components/booking/BookingDraftSheet';
import { SearchLocationSheet } from '../../../components/places/SearchLocationSheet';
import { ServiceTiles } from '../../../components/search/ServiceTiles';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { useBookingDraft } from '../../../hooks/booking/useBookingDraft';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { commonText } from '../../../i18n/common';
import { searchText } from '../../../i18n/search';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { searchUpdated } from '../../../store/search/slice';
import { ComparisonBar } from '../components/ComparisonBar';
import { SearchSummary } from '../components/SearchSummary';
import { ViewSwitch } from '../components/ViewSwitch';
import { SearchResultsPanel } from './SearchResultsPanel';

export function CaregiverSearchScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const { view, candidates } = useAppSelector((state) => state.search);
  const { service, schedule, dogs } = useBookingDraft();
  const { location, isHome } = useSearchLocation();
  const [editedService, setEditedService] = useState<Service | null>(null);
  const [isEditingLocation, setIsEditingLocation] = useState(false);

  const editDraft = () => setEditedService(service);
  const editLocation = () => setIsEditingLocation(true);

  function openComparison() {
    const caregiverIds = candidates.map((candidate) => candidate.caregiverId);
    navigation.navigate('Compare', { caregiverIds });
  }

  return (
    <Page
      wide
      layout="fill"
      title={commonText.tabs.Search}
      actions={
        schedule &&
        !isWide && (
          <ViewSwitch value={view} onChange={(value) => dispatch(searchUpdated({ view: value }))} />
        )
      }
      headerContent={
        <SearchSummary
          service={service}
          schedule={schedule}
          dogNames={dogs.map((dog) => dog.name)}
          locationLabel={location.label}
          isHome={isHome}
          onEditDraft={editDraft}
          onEditLocation={editLocation}
        />
      }
      footer={
        schedule &&
        candidates.length > 0 && (
          <ComparisonBar
            candidates={candidates}
            onCompare={openComparison}
            onClear={() => dispatch(searchUpdated({ candidates: [] }))}
          />
        )
      }
    >
      {schedule ? (
        <SearchResultsPanel
          schedule={schedule}
          onEditDraft={editDraft}
          onEditLocation={editLocation}
        />
      ) : (
        <ScrollView>
          <View className="p-5">
            <EmptyState icon="calendar" {...searchText.start}>
              <ServiceTiles onSelect={setEditedService} />
            </EmptyState>
          </View>
        </ScrollView>
      )}

      {editedService && (
        <BookingDraftSheet
          initialService={editedService}
          confirmLabel={searchText.submit}
          onClose={() => setEditedService(null)}
        />
      )}
      {isEditingLocation && <SearchLocationSheet onClose={() => setIsEditingLocation(false)} />}
    </Page>
  );
}
