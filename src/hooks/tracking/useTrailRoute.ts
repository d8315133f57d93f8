import { useMemo } from 'react';

import type { Booking } from '../../../domain/booking';
import { decodeChunk } from '../../../domain/tracking/chunks';
import { buildRoute, type Route } from '../../../domain/tracking/route';
import type { PointChunk, TrackingMode } from '../../../domain/tracking/trail';
import { createChunksSource, createTrailSource } from '../../services/tracking/sources';
import type { Resource } from '../resource';
import { useListener } from '../useListener';

const NO_CHUNKS: PointChunk[] = [];

export interface TrailRoute {
  route: Route;
  mode: TrackingMode | null;
}

/** The route of a started booking, kept current. */
export function useTrailRoute({ id, service }: Booking): Resource<TrailRoute> {
  const trail = useListener(createTrailSource(id));
  // Rules decide access to the chunks by reading the trail, so it must exist first.
  const chunks = useListener(trail.data ? createChunksSource(id) : null);

  const chunkList = trail.data === null ? NO_CHUNKS : chunks.data;
  const route = useMemo(
    () => chunkList && buildRoute(chunkList.flatMap(decodeChunk), service),
    [chunkList, service],
  );

  return {
    data: route && { route, mode: trail.data?.mode ?? null },
    error: trail.error ?? chunks.error,
    updatedAt: chunks.updatedAt,
    retry() {
      trail.retry();
      chunks.retry();
    },
  };
}
