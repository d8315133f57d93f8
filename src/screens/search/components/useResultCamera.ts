import { useState } from 'react';

import { calculateDistanceM, type Coordinates } from '../../../../domain/geo';
import type { SearchResult } from '../../../../domain/search/match';
import { findCoveringRadiusKm } from '../../../../domain/search/radius';
import { fitCamera } from '../../../components/map/camera';
import type { MapCamera } from '../../../components/map/types';

const MIN_CAMERA_RADIUS_M = 700;
const MIN_FITTED_COUNT = 10;

interface CameraMove {
  camera: MapCamera;
  cause: 'fit' | 'gesture' | 'selection';
}

interface MappedSearch {
  queryHash: string;
  origin: Coordinates;
  radiusKm: number;
  results: SearchResult[];
}

/** With many results, only the first half are fitted: in a wider view most pins would merge. */
function fitResults({ results, origin, radiusKm }: MappedSearch): MapCamera {
  if (results.length === 0) return { center: origin, radiusM: radiusKm * 1000 };

  const fitted = results.slice(0, Math.max(MIN_FITTED_COUNT, results.length / 2));
  const pins = fitted.map(({ caregiver }) => caregiver.pin);
  return fitCamera([origin, ...pins], MIN_CAMERA_RADIUS_M);
}

function isSearchedArea({ center, radiusM }: MapCamera, { origin, radiusKm }: MappedSearch) {
  return calculateDistanceM(center, origin) < 1 && findCoveringRadiusKm(radiusM) === radiusKm;
}

function hidesAllResults({ radiusM }: MapCamera, { results }: MappedSearch): boolean {
  return results.length > 0 && results.every(({ distanceM }) => distanceM > radiusM);
}

/** A new search fits the camera to its results, unless the user searched the area in view. */
export function useResultCamera(search: MappedSearch) {
  const [lastMove, setLastMove] = useState<(CameraMove & { queryHash: string }) | null>(null);

  const keepsLastMove =
    lastMove !== null &&
    (lastMove.queryHash === search.queryHash ||
      (isSearchedArea(lastMove.camera, search) && !hidesAllResults(lastMove.camera, search)));
  const { camera, cause }: CameraMove = keepsLastMove
    ? lastMove
    : { camera: fitResults(search), cause: 'fit' };

  return {
    camera,
    cause,
    canSearchArea: cause === 'gesture' && !isSearchedArea(camera, search),
    recordMove: (move: CameraMove) => setLastMove({ ...move, queryHash: search.queryHash }),
  };
}
