import { useState } from 'react';

import { getBoroughName } from '../../../domain/boroughs';
import type { SearchLocation } from '../../../domain/place';
import { useSearchLocation } from '../../hooks/search/useSearchLocation';
import { placeText } from '../../i18n/places';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeSearched } from '../../store/places/recentPlaces';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { PlaceRow } from './PlaceRow';
import { PlaceSearch } from './PlaceSearch';

/** Chooses where to search: home, the current position, a recent place or a typed one. */
export function SearchLocationSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const recentLocations = useAppSelector((state) => state.recentPlaces.locations);
  const { homeLocation, selectLocation } = useSearchLocation();
  const [typedText, setTypedText] = useState('');
  const text = placeText.searchLocation;

  function applyLocation(location: SearchLocation) {
    selectLocation(location);
    onClose();
  }

  function applyTypedLocation({ label, lat, lng, borough }: SearchLocation) {
    const location = { label, lat, lng, borough };
    dispatch(placeSearched(location));
    applyLocation(location);
  }

  return (
    <Sheet isFullHeight title={text.title} onClose={onClose}>
      <PlaceSearch
        label={text.inputLabel}
        placeholder={text.placeholder}
        text={typedText}
        onChangeText={setTypedText}
        onSelectPlace={applyTypedLocation}
        onSelectCurrentLocation={applyLocation}
      >
        <PlaceRow
          icon="home"
          title={text.home}
          subtitle={homeLocation.label}
          onPress={() => applyLocation(homeLocation)}
        />
        {recentLocations.length > 0 && (
          <AppText role="heading" aria-level={3} variant="smallStrong" className="pb-1 pt-4">
            {text.recent}
          </AppText>
        )}
        {recentLocations.map((location) => (
          <PlaceRow
            key={`${location.label}:${location.borough}`}
            icon="time"
            title={location.label}
            subtitle={getBoroughName(location.borough)}
            onPress={() => applyTypedLocation(location)}
          />
        ))}
      </PlaceSearch>
    </Sheet>
  );
}
