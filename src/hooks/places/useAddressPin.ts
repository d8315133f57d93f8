import { useState } from 'react';

import type { BoroughId } from '../../../domain/boroughs';
import type { Coordinates } from '../../../domain/geo';
import type { PlacePrecision } from '../../../domain/place';
import { useActionQuery } from '../useActionQuery';

export interface AddressPin extends Coordinates {
  /** Null once the pin has moved, until the user chooses among the boroughs at its new point. */
  borough: BoroughId | null;
  /** How the geocoder found the point. Absent for a saved address and for the current position. */
  precision?: PlacePrecision;
}

/** The pin being confirmed, with the server's answer on where it is. */
export function useAddressPin(initialPin: AddressPin | null) {
  const [pin, setPin] = useState(initialPin);
  const location = useActionQuery('places.locatePoint', pin && { lat: pin.lat, lng: pin.lng }, {
    staleTime: Infinity,
  });
  const borough =
    location.data?.allowedBoroughs.find((allowed) => allowed === pin?.borough) ??
    location.data?.borough;

  return { pin, setPin, location, borough };
}
