import type { TrackingMode } from './trail';

/** What the device allows, from least to most. A `prompt` state can still ask the user. */
export type LocationAccess =
  | 'servicesOff'
  | 'denied'
  | 'browserDenied'
  | 'foregroundPrompt'
  | 'approximate'
  | 'backgroundPrompt'
  | 'backgroundDenied'
  | 'backgroundUnsupported'
  | 'granted';

const BLOCKING_STATES: readonly LocationAccess[] = [
  'servicesOff',
  'denied',
  'browserDenied',
  'foregroundPrompt',
];

export function selectTrackingMode(access: LocationAccess, needsBackground: boolean): TrackingMode {
  if (BLOCKING_STATES.includes(access)) return 'unavailable';
  return access === 'granted' && needsBackground ? 'background' : 'foreground';
}
