import { useRef, type PropsWithChildren } from 'react';
import { View, type TextInput } from 'react-native';

import type { Place, SearchLocation } from '../../../domain/place';
import { normalizeLine } from '../../../domain/text';
import { useCurrentLocation } from '../../hooks/places/useCurrentLocation';
import { placeText } from '../../i18n/places';
import { TextField } from '../form/TextField';
import { ErrorNotice } from '../ui/Notice';
import { validateAddressText } from './addressText';
import { PlaceRow } from './PlaceRow';
import { PlaceSuggestions } from './PlaceSuggestions';

const MIN_QUERY_LENGTH = 2;

interface PlaceSearchProps extends PropsWithChildren {
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  onSelectPlace: (place: Place) => void;
  onSelectCurrentLocation: (location: SearchLocation) => void;
}

/** A text field with suggestions, and the current position. `children` show until the user types. */
export function PlaceSearch({
  label,
  placeholder,
  text,
  onChangeText,
  onSelectPlace,
  onSelectCurrentLocation,
  children,
}: PlaceSearchProps) {
  const inputRef = useRef<TextInput>(null);
  const currentLocation = useCurrentLocation();
  const query = normalizeLine(text);
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const textError = hasQuery ? validateAddressText(query) : undefined;

  function changeText(nextText: string) {
    // Also drops a position that is still on its way, which would replace what is being typed.
    currentLocation.reset();
    onChangeText(nextText);
  }

  function requestCurrentLocation() {
    currentLocation.mutate(undefined, {
      onSuccess: (location) => onSelectCurrentLocation(location),
      onError: () => inputRef.current?.focus(),
    });
  }

  return (
    <View className="gap-3">
      <TextField
        ref={inputRef}
        label={label}
        placeholder={placeholder}
        value={text}
        error={textError}
        onChangeText={changeText}
        autoFocus={!children}
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="search"
      />
      <ErrorNotice error={currentLocation.error} />
      {hasQuery && !textError && <PlaceSuggestions query={query} onSelect={onSelectPlace} />}
      <View>
        <PlaceRow
          icon="navigate"
          title={currentLocation.isPending ? placeText.locating : placeText.useCurrentPosition}
          isLoading={currentLocation.isPending}
          onPress={requestCurrentLocation}
        />
        {!hasQuery && children}
      </View>
    </View>
  );
}
