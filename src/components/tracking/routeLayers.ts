import type { Route } from '../../../domain/tracking/route';
import type { LocationPoint } from '../../../domain/tracking/trail';
import { trackingText } from '../../i18n/tracking';
import { fitCamera } from '../map/camera';
import type { MapCamera, MapCircle, MapMarker, MapPolyline } from '../map/types';

export const MIN_ROUTE_RADIUS_M = 220;

type LastPointKind = 'live' | 'stale' | 'end';

function buildMarker(kind: LastPointKind | 'start', { lat, lng }: LocationPoint): MapMarker {
  return { id: kind, kind, lat, lng, label: trackingText.map[kind] };
}

/** What `CityMap` draws for a route: solid segments, dashed gaps, and its two ends. */
export function buildRouteLayers({ segments, gaps, lastPoint }: Route, kind: LastPointKind) {
  const polylines: MapPolyline[] = [
    ...gaps.map(
      (points, index) =>
        ({ id: `gap-${index}`, points, color: 'secondary', isDashed: true }) as const,
    ),
    ...segments
      .filter((points) => points.length > 1)
      .map((points, index) => ({ id: `segment-${index}`, points, color: 'live' }) as const),
  ];

  const markers: MapMarker[] = [];
  const firstPoint = segments[0]?.[0];
  if (firstPoint && polylines.length > 0) markers.push(buildMarker('start', firstPoint));
  if (lastPoint) markers.push(buildMarker(kind, lastPoint));

  const circles: MapCircle[] = [];
  if (lastPoint && kind !== 'end') {
    const color = kind === 'live' ? 'live' : 'secondary';
    circles.push({ id: 'accuracy', center: lastPoint, radiusM: lastPoint.accuracyM, color });
  }
  return { polylines, markers, circles };
}

/** Returns null for a route with no points. */
export function fitRouteCamera({ segments, lastPoint }: Route): MapCamera | null {
  return lastPoint && fitCamera([...segments.flat(), lastPoint], MIN_ROUTE_RADIUS_M);
}
