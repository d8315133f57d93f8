import polyline from '@mapbox/polyline';

import { sortPoints, type LocationPoint, type PointChunk } from './trail';

/** About 21 hours of points, in about 20 KB. */
export const POINTS_PER_CHUNK = 2500;
/** A map reads only the newest chunks, which hold at least the last 10,000 points. */
export const MAP_CHUNK_LIMIT = 5;

const INTEGER_PRECISION = 0;

export function buildChunkId(bookingId: string, index: number): string {
  return `${bookingId}_${index}`;
}

/** Keeps times exactly, and coordinates and accuracy to about a meter. */
export function encodeChunk(
  { bookingId, index }: Pick<PointChunk, 'bookingId' | 'index'>,
  points: readonly LocationPoint[],
): PointChunk {
  const sortedPoints = sortPoints(points);
  const firstPoint = sortedPoints[0];
  const lastPoint = sortedPoints.at(-1);
  if (!firstPoint || !lastPoint) throw new Error(`points is empty for bookingId=${bookingId}`);

  return {
    bookingId,
    index,
    firstRecordedAt: firstPoint.recordedAt,
    lastRecordedAt: lastPoint.recordedAt,
    encodedCoordinates: polyline.encode(sortedPoints.map(({ lat, lng }) => [lat, lng])),
    encodedReadings: polyline.encode(
      sortedPoints.map((point) => [point.recordedAt - firstPoint.recordedAt, point.accuracyM]),
      INTEGER_PRECISION,
    ),
  };
}

export function decodeChunk(chunk: PointChunk): LocationPoint[] {
  const readings = polyline.decode(chunk.encodedReadings, INTEGER_PRECISION);
  return polyline.decode(chunk.encodedCoordinates).map(([lat, lng], index) => {
    const reading = readings[index];
    if (!reading) throw new Error(`No reading at index=${index} for bookingId=${chunk.bookingId}`);
    const [elapsedMs, accuracyM] = reading;
    return { lat, lng, accuracyM, recordedAt: chunk.firstRecordedAt + elapsedMs };
  });
}

/** Returns each of `points` that is not in `storedPoints`, once. A point's time identifies it. */
export function excludeStoredPoints(
  points: readonly LocationPoint[],
  storedPoints: readonly LocationPoint[],
): LocationPoint[] {
  const pointsByTime = new Map(points.map((point) => [point.recordedAt, point]));
  for (const { recordedAt } of storedPoints) pointsByTime.delete(recordedAt);
  return [...pointsByTime.values()];
}

/** Returns the chunks to write: `lastChunk` filled to capacity, then as many new ones as needed. */
export function appendToChunks(
  bookingId: string,
  lastChunk: PointChunk | null,
  newPoints: readonly LocationPoint[],
): PointChunk[] {
  const lastPoints = lastChunk ? decodeChunk(lastChunk) : [];
  const isLastChunkFull = lastPoints.length >= POINTS_PER_CHUNK;
  const firstIndex = (lastChunk?.index ?? 0) + (isLastChunkFull ? 1 : 0);
  const points = [...(isLastChunkFull ? [] : lastPoints), ...sortPoints(newPoints)];

  return Array.from({ length: Math.ceil(points.length / POINTS_PER_CHUNK) }, (_, offset) =>
    encodeChunk(
      { bookingId, index: firstIndex + offset },
      points.slice(offset * POINTS_PER_CHUNK, (offset + 1) * POINTS_PER_CHUNK),
    ),
  );
}
