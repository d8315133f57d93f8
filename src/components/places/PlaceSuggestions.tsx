import { View } from 'react-native';

import type { Place, PlacePrecision } from '../../../domain/place';
import { useGeocodeResult } from '../../hooks/places/useGeocodeResult';
import { placeText } from '../../i18n/places';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { PlaceRow } from './PlaceRow';

const PRECISION_ICONS: Record<PlacePrecision, IconName> = {
  houseNumber: 'location',
  corner: 'location',
  station: 'subway',
  landmark: 'flag',
  street: 'trail-sign',
  neighborhood: 'map',
  postalCode: 'mail',
  borough: 'business',
};

interface PlaceSuggestionsProps {
  query: string;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({ query, onSelect }: PlaceSuggestionsProps) {
  const { result, error, isOutdated, retry } = useGeocodeResult(query);
  const text = placeText.suggestions;

  if (error) {
    return <ErrorNotice error={error} onRetry={retry} />;
  }

  if (result?.status === 'found') {
    return (
      <View role="group" aria-label={text.label} aria-busy={isOutdated}>
        {result.places.map((place) => (
          <PlaceRow
            key={`${place.label}:${place.precision}:${place.borough}`}
            icon={PRECISION_ICONS[place.precision]}
            title={place.label}
            subtitle={placeText.describePlace(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    );
  }

  if (!result || isOutdated) {
    return (
      <View className="min-h-14 flex-row items-center gap-3 px-2.5">
        <Spinner />
        <AppText color="secondary">{text.searching}</AppText>
      </View>
    );
  }

  return (
    <View role="alert">
      {result.status === 'outsideServiceArea' ? (
        <Notice
          tone="warning"
          icon="map"
          title={placeText.outside.title}
          text={`${placeText.outside.text} ${text.streetHint}`}
        />
      ) : (
        <Notice tone="neutral" icon="search" title={text.notFoundTitle} text={text.notFound} />
      )}
    </View>
  );
}
