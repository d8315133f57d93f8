import AsyncStorage from '@react-native-async-storage/async-storage';

import { SECOND_MS, type Instant } from '../../domain/time';
import { reportUnexpectedError } from './crashReports';

const STORAGE_KEY = 'serverClockOffset';
// A smaller difference is network latency, and would make countdowns jitter.
const MIN_CORRECTION_MS = 2 * SECOND_MS;

let offsetMs: number | undefined;
const listeners = new Set<() => void>();

/** The server's current time. The phone's own clock may be wrong. */
export function getServerTime(): Instant {
  return toServerTime(Date.now());
}

export function toServerTime(deviceTime: number): Instant {
  return Math.round(deviceTime + (offsetMs ?? 0));
}

/** Loads the offset of the last run, for a start with no connection. */
export async function restoreServerClock(): Promise<void> {
  const storedOffset = await AsyncStorage.getItem(STORAGE_KEY);
  offsetMs ??= Number(storedOffset);
  listeners.forEach((listener) => listener());
}

export function syncServerClock(serverTime: Instant): void {
  if (offsetMs !== undefined && Math.abs(serverTime - getServerTime()) < MIN_CORRECTION_MS) return;

  offsetMs = serverTime - Date.now();
  listeners.forEach((listener) => listener());
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(reportUnexpectedError);
}

export function subscribeToServerClock(onCorrection: () => void): () => void {
  listeners.add(onCorrection);
  return () => listeners.delete(onCorrection);
}
