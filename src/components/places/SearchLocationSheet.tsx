import { useState } from 'react';

import { getBoroughName } from '../../../domain/boroughs';
import type { SearchLocation } from '../../../domain/place';
import { getHomeAddress } from '../../../domain/user';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { placeText } from '../../i18n/places';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeSearched } from '../../store/places/recentPlaces';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { PlaceRow } from './PlaceRow';
import { PlaceSearch } from './PlaceSearch';

interface SearchLocationSheetProps {
  /** The caller closes the sheet. */
  onSelect: (location: SearchLocation) => void;
  onClose: () => void;
}

/** Chooses where to search: home, the current position, a recent place or a typed one. */
export function SearchLocationSheet({ onSelect, onClose }: SearchLocationSheetProps) {
  const dispatch = useAppDispatch();
  const recentLocations = useAppSelector((state) => state.recentPlaces.locations);
  const { text: homeText, ...homePoint } = getHomeAddress(useCurrentUser());
  const [typedText, setTypedText] = useState('');
  const text = placeText.searchLocation;

  function selectAndRemember({ label, lat, lng, borough }: SearchLocation) {
    const location = { label, lat, lng, borough };
    dispatch(placeSearched(location));
    onSelect(location);
  }

  return (
    <Sheet isFullHeight title={text.title} onClose={onClose}>
      <PlaceSearch
        label={text.inputLabel}
        placeholder={text.placeholder}
        text={typedText}
        onChangeText={setTypedText}
        onSelectPlace={selectAndRemember}
        onSelectCurrentLocation={onSelect}
      >
        <PlaceRow
          icon="home"
          title={text.home}
          subtitle={homeText}
          onPress={() => onSelect({ ...homePoint, label: text.home })}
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
            onPress={() => selectAndRemember(location)}
          />
        ))}
      </PlaceSearch>
    </Sheet>
  );
}
