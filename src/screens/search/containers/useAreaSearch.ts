import { findCoveringRadiusKm } from '../../../../domain/search/radius';
import type { MapCamera } from '../../../components/map/types';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { formatArea } from '../../../i18n/format';
import { searchText } from '../../../i18n/search';
import { useAppDispatch } from '../../../store/hooks';
import { searchUpdated } from '../../../store/search/slice';

/** Moves the search to what the map shows. A walk needs its borough, so the point is located first. */
export function useAreaSearch() {
  const dispatch = useAppDispatch();
  const { location: previousLocation } = useSearchLocation();
  const { mutate: locatePoint, isPending } = useActionMutation('places.locatePoint');

  function searchArea({ center, radiusM }: MapCamera): void {
    locatePoint(center, {
      onSuccess(area) {
        // Outside the service area there is no borough, and search refuses the point with any.
        const location = {
          ...center,
          label: area ? formatArea(area) : searchText.map.unnamedArea,
          borough: area?.borough ?? previousLocation.borough,
        };
        dispatch(searchUpdated({ location, radiusKm: findCoveringRadiusKm(radiusM) }));
      },
    });
  }

  return { searchArea, isLocatingArea: isPending };
}
