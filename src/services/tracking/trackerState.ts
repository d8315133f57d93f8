import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Instant } from '../../../domain/time';
import type { TrackingTarget } from '../../../domain/tracking/sampling';
import type { LocationPoint, TrackingMode } from '../../../domain/tracking/trail';
import { createMutex } from './mutex';

const STORAGE_KEY = 'trackerState';

/** Kept outside Redux, because the background task runs with no store. */
export interface TrackerState {
  userId: string | null;
  targets: TrackingTarget[];
  mode: TrackingMode;
  /** The mode that the server last confirmed, by booking id. */
  reportedModes: Record<string, TrackingMode>;
  lastRecordedAt: Instant | null;
  /** Points that the server has not confirmed, oldest first. */
  queue: { bookingId: string; point: LocationPoint }[];
}

export const EMPTY_TRACKER_STATE: TrackerState = {
  userId: null,
  targets: [],
  mode: 'unavailable',
  reportedModes: {},
  lastRecordedAt: null,
  queue: [],
};

const runExclusive = createMutex();

export async function readTrackerState(): Promise<TrackerState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : EMPTY_TRACKER_STATE;
}

/** Applies `update` atomically. Returns false, and writes nothing, if it returns the same object. */
export function updateTrackerState(
  update: (state: TrackerState) => TrackerState,
): Promise<boolean> {
  return runExclusive(async () => {
    const state = await readTrackerState();
    const nextState = update(state);
    if (nextState === state) return false;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
    return true;
  });
}

export function clearTrackerState(): Promise<void> {
  return runExclusive(() => AsyncStorage.removeItem(STORAGE_KEY));
}
