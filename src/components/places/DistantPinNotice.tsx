import { calculateDistanceM, type Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';
import { useGeocodeResult } from '../../hooks/places/useGeocodeResult';
import { placeText } from '../../i18n/places';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** A match can be as coarse as the center of a neighborhood. */
const MAX_PIN_DISTANCE_M = 1200;

interface DistantPinNoticeProps {
  query: string;
  pin: Coordinates;
  onSelectPlace: (place: Place) => void;
}

/** Offers to move `pin` if every place that `query` may mean is far from it. */
export function DistantPinNotice({ query, pin, onSelectPlace }: DistantPinNoticeProps) {
  const { result } = useGeocodeResult(query);
  const places = result?.status === 'found' ? result.places : [];
  const [bestPlace] = places;
  const isPinNear = places.some((place) => calculateDistanceM(place, pin) <= MAX_PIN_DISTANCE_M);
  if (!bestPlace || isPinNear) return null;

  const text = placeText.address.distantPin;
  return (
    <Notice tone="warning" icon="location" text={text.message}>
      <Button
        variant="secondary"
        size="compact"
        label={text.moveTo(bestPlace.label)}
        onPress={() => onSelectPlace(bestPlace)}
      />
    </Notice>
  );
}
