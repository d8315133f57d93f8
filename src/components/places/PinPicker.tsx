import { useState } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '../../../domain/geo';
import type { PlacePrecision } from '../../../domain/place';
import type { AddressPin } from '../../hooks/places/useAddressPin';
import { placeText } from '../../i18n/places';
import { CityMap } from '../map/CityMap';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The less exact the match, the more of its surroundings the user needs to see. */
const INITIAL_RADII_M: Record<PlacePrecision, number> = {
  houseNumber: 250,
  corner: 250,
  station: 250,
  landmark: 250,
  street: 250,
  neighborhood: 500,
  postalCode: 500,
  borough: 2000,
};

interface PinPickerProps {
  pin: AddressPin;
  onMove: (point: Coordinates) => void;
}

/** A pin fixed at the center of a map. The user pans the map under it, or taps a point. */
export function PinPicker({ pin, onMove }: PinPickerProps) {
  const [radiusM, setRadiusM] = useState(INITIAL_RADII_M[pin.precision ?? 'houseNumber']);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const { mapLabel, pinPrecision, movePin } = placeText.address;

  return (
    <View className="gap-2">
      <CityMap
        label={mapLabel}
        className="h-72 rounded-2xl border border-border"
        camera={hasUserMoved ? null : { center: pin, radiusM }}
        onPress={(point) => {
          setHasUserMoved(false);
          onMove(point);
        }}
        onUserMove={(camera) => {
          setHasUserMoved(true);
          setRadiusM(camera.radiusM);
          onMove(camera.center);
        }}
      >
        <View pointerEvents="none" className="absolute inset-x-0 bottom-1/2 items-center">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-brand">
            <Icon name="home" color="on-brand" />
          </View>
          <View className="h-3.5 w-[3px] rounded-b-full bg-brand" />
        </View>
      </CityMap>
      <AppText variant="small" color="secondary">
        {pin.precision ? `${pinPrecision[pin.precision]} ${movePin}` : movePin}
      </AppText>
    </View>
  );
}
