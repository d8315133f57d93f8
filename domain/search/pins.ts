import { calculateDistanceM, type Coordinates } from '../geo';
import type { SearchResult } from './match';

/** More markers than this slow a phone's map. */
export const MAX_PINNED_RESULTS = 60;

const MARKER_SIZE_PX = { width: 88, height: 34 };

/** The results that share one marker, which sits on the pin of the first. */
export type ResultCluster = [SearchResult, ...SearchResult[]];

function hasMarkerOverlap(
  first: Coordinates,
  second: Coordinates,
  metersPerPixel: number,
): boolean {
  const horizontalM = calculateDistanceM(first, { lat: first.lat, lng: second.lng });
  const verticalM = calculateDistanceM(first, { lat: second.lat, lng: first.lng });
  return (
    horizontalM <= MARKER_SIZE_PX.width * metersPerPixel &&
    verticalM <= MARKER_SIZE_PX.height * metersPerPixel
  );
}

/** Groups the results whose markers would overlap at this scale, keeping their order. */
export function clusterResults(
  results: readonly SearchResult[],
  metersPerPixel: number,
): ResultCluster[] {
  const clusters: ResultCluster[] = [];
  for (const result of results) {
    const cluster = clusters.find(([first]) =>
      hasMarkerOverlap(first.caregiver.pin, result.caregiver.pin, metersPerPixel),
    );
    if (cluster) cluster.push(result);
    else clusters.push([result]);
  }
  return clusters;
}
