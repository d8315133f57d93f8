import type { Coordinates } from '../geo';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Instant } from '../time';

export const POINT_INTERVAL_MS = 30 * SECOND_MS;
/** A position older than this is no longer shown as live. */
const STALE_AFTER_MS = 5 * MINUTE_MS;
export const POINT_RETENTION_MS = 30 * DAY_MS;
export const MAX_POINTS_PER_BATCH = 500;
export const MAX_ACCURACY_M = 100_000;

export interface LocationPoint extends Coordinates {
  accuracyM: number;
  recordedAt: Instant;
}

/** When the caregiver's device records: always, only while the app is open, or never. */
export const TRACKING_MODES = ['background', 'foreground', 'unavailable'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

/** The tracking state of a started booking, stored under the booking's id. Holds no position. */
export interface Trail {
  bookingId: string;
  participantIds: string[];
  /** When the parties lose access to the points. Null for a walk, and while a stay is active. */
  accessEndsAt: Instant | null;
  /** Null until the device first reports. */
  mode: TrackingMode | null;
  /** The distance of a walk, which outlasts its points. Zero for a stay. */
  distanceM: number;
  /** The chunk that the next point is appended to. */
  lastChunkIndex: number;
}

/** Many points of one booking in one document. See `chunks.ts`. */
export interface PointChunk {
  bookingId: string;
  /** Chunks are filled in order of arrival, so the time ranges of two chunks may overlap. */
  index: number;
  firstRecordedAt: Instant;
  lastRecordedAt: Instant;
  /** `[lat, lng]` of each point, as an encoded polyline. */
  encodedCoordinates: string;
  /** `[recordedAt - firstRecordedAt, accuracyM]` of each point, in the same delta encoding. */
  encodedReadings: string;
}

/** Returns a copy of `points`, oldest first. */
export function sortPoints(points: readonly LocationPoint[]): LocationPoint[] {
  return [...points].sort((first, second) => first.recordedAt - second.recordedAt);
}

/** `waiting` is the time between the start and the first point, until that too is overdue. */
export type Freshness = 'waiting' | 'live' | 'stale';

export function getFreshness(
  lastPoint: LocationPoint | null,
  startedAt: Instant,
  now: Instant,
): Freshness {
  if (now - (lastPoint?.recordedAt ?? startedAt) >= STALE_AFTER_MS) return 'stale';
  return lastPoint ? 'live' : 'waiting';
}
