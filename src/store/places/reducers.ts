import { persistSlice } from '../persistence';
import { recentPlacesSlice } from './recentPlaces';

export function createPlaceReducers() {
  return { recentPlaces: persistSlice(recentPlacesSlice, { version: 1 }) };
}
