import { placeText } from '../../i18n/places';
import { searchText } from '../../i18n/search';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function OutsideAreaState({ onEditLocation }: { onEditLocation: () => void }) {
  return (
    <EmptyState icon="map" {...placeText.outside}>
      <Button label={searchText.empty.changeLocation} onPress={onEditLocation} />
    </EmptyState>
  );
}
