import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getBoroughName } from '../../../../domain/boroughs';
import { calculateDistanceM } from '../../../../domain/geo';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useBookingDraft } from '../../../hooks/booking/useBookingDraft';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { searchText } from '../../../i18n/search';

/** A GPS fix taken at home is within this distance of the saved pin. */
const AT_HOME_TOLERANCE_M = 300;

const { noDogs, walkAwayFromHome } = searchText;

/** Says where the results differ from what the owner could book. */
export function SearchNotices({ onEditDraft }: { onEditDraft: () => void }) {
  const navigation = useNavigation();
  const { service, dogs, ownerDogs } = useBookingDraft();
  const { location, homeLocation, selectLocation } = useSearchLocation();

  const hasSavedDogs = Boolean(ownerDogs.data?.length);
  const isAwayFromHome =
    location.borough !== homeLocation.borough ||
    calculateDistanceM(location, homeLocation) > AT_HOME_TOLERANCE_M;
  const isWalkAwayFromHome = service === 'walk' && isAwayFromHome;
  if (dogs.length > 0 && !isWalkAwayFromHome) return null;

  return (
    <View className="gap-2 pb-1">
      {dogs.length === 0 && (
        <Notice icon="paw" text={noDogs.text}>
          <Button
            variant="secondary"
            size="compact"
            label={hasSavedDogs ? noDogs.chooseDogs : noDogs.addDog}
            onPress={hasSavedDogs ? onEditDraft : () => navigation.navigate('NewDog')}
          />
        </Notice>
      )}
      {isWalkAwayFromHome && (
        <Notice
          tone="warning"
          icon="walk"
          title={walkAwayFromHome.title}
          text={walkAwayFromHome.text(getBoroughName(homeLocation.borough))}
        >
          <Button
            variant="secondary"
            size="compact"
            label={walkAwayFromHome.searchNearHome}
            onPress={() => selectLocation(homeLocation)}
          />
        </Notice>
      )}
    </View>
  );
}
