import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo';
import type { MapCamera } from './types';

const METERS_PER_LAT_DEGREE = 111_195;

function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toRegion({ center, radiusM }: MapCamera): Region {
  return {
    ...toLatLng(center),
    latitudeDelta: (2 * radiusM) / METERS_PER_LAT_DEGREE,
    longitudeDelta: (2 * radiusM) / getMetersPerLngDegree(center.lat),
  };
}

/** Returns the largest circle that `region` contains. */
export function toCamera(region: Region): MapCamera {
  const heightM = region.latitudeDelta * METERS_PER_LAT_DEGREE;
  const widthM = region.longitudeDelta * getMetersPerLngDegree(region.latitude);
  return { center: toCoordinates(region), radiusM: Math.min(heightM, widthM) / 2 };
}
