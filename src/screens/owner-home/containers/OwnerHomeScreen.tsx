import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Service } from '../../../../domain/schedule';
import { buildOwnerAgenda } from '../../../../domain/search/ownerHome';
import { toPublicIdentity } from '../../../../domain/user';
import { BookingDraftSheet } from '../../../components/booking/BookingDraftSheet';
import { BookingRow } from '../../../components/booking/BookingRow';
import { SearchLocationSheet } from '../../../components/places/SearchLocationSheet';
import { ServiceTiles } from '../../../components/search/ServiceTiles';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Logo } from '../../../components/ui/Logo';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import { usePastBookings } from '../../../hooks/booking/usePastBookings';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDogs } from '../../../hooks/useDogs';
import { useServerTime } from '../../../hooks/useServerTime';
import { getFirstName } from '../../../i18n/bookingStatus';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { searchText } from '../../../i18n/search';
import { LocationButton } from '../components/LocationButton';
import { PromiseStrip } from '../components/PromiseStrip';
import { AttentionSection } from './AttentionSection';
import { BookAgainSection } from './BookAgainSection';
import { FavoritesSection } from './FavoritesSection';
import { NearbySection } from './NearbySection';

export function OwnerHomeScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useServerTime();
  const { location } = useSearchLocation();
  const { data: dogs } = useDogs();
  const openBookings = useOpenBookings('owner');
  const { data: pastBookings = [] } = usePastBookings('owner');
  const [editedService, setEditedService] = useState<Service | null>(null);
  const [isEditingLocation, setIsEditingLocation] = useState(false);

  const agenda = buildOwnerAgenda(openBookings.data ?? [], pastBookings, now);
  const { upcoming } = agenda;
  const editLocation = () => setIsEditingLocation(true);

  return (
    <Page
      title={ownerHomeText.greeting(getFirstName(toPublicIdentity(user)))}
      leading={<Logo size={36} />}
      headerContent={<LocationButton label={location.label} onPress={editLocation} />}
    >
      {!openBookings.data && openBookings.error && (
        <LinkRow
          tone="warning"
          icon="alert-circle"
          {...ownerHomeText.bookingsFailed}
          onPress={openBookings.retry}
        />
      )}
      <AttentionSection agenda={agenda} needsFirstDog={dogs?.length === 0} now={now} />
      <Section title={ownerHomeText.question(dogs?.map((dog) => dog.name) ?? [])}>
        <ServiceTiles onSelect={setEditedService} />
      </Section>
      {upcoming && (
        <Section title={ownerHomeText.nextBooking}>
          <BookingRow
            booking={upcoming}
            onPress={() => navigation.navigate('Booking', { bookingId: upcoming.id })}
          />
        </Section>
      )}
      <BookAgainSection pastBookings={pastBookings} />
      <NearbySection onEditLocation={editLocation} />
      <FavoritesSection />
      <PromiseStrip />

      {editedService && (
        <BookingDraftSheet
          initialService={editedService}
          confirmLabel={searchText.submit}
          onConfirm={() => navigation.navigate('Tabs', { screen: 'Search' })}
          onClose={() => setEditedService(null)}
        />
      )}
      {isEditingLocation && <SearchLocationSheet onClose={() => setIsEditingLocation(false)} />}
    </Page>
  );
}
