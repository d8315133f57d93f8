import type { SearchLocation } from '../../../domain/place';
import { getHomeAddress } from '../../../domain/user';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchUpdated } from '../../store/search/slice';
import { useCurrentUser } from '../useCurrentUser';

/** Where the owner is searching. It starts as the home address. */
export function useSearchLocation() {
  const dispatch = useAppDispatch();
  const savedLocation = useAppSelector((state) => state.search.location);
  const { text, ...home } = getHomeAddress(useCurrentUser());
  const homeLocation: SearchLocation = { ...home, label: text };

  function selectLocation(location: SearchLocation): void {
    const isHome = location.lat === home.lat && location.lng === home.lng;
    dispatch(searchUpdated({ location: isHome ? null : location }));
  }

  return {
    location: savedLocation ?? homeLocation,
    isHome: savedLocation === null,
    homeLocation,
    selectLocation,
  };
}
