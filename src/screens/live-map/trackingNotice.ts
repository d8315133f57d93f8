import { isStay, type Service } from '../../../domain/schedule';
import type { TrackingMode } from '../../../domain/tracking/trail';
import type { trackingText } from '../../i18n/tracking';

export type TrackingNoticeKind = keyof typeof trackingText.live.notices;

interface TrackingState {
  service: Service;
  mode: TrackingMode | null;
  isStale: boolean;
  /** Whether the viewer's own listener is down. */
  isDisconnected: boolean;
}

/** Returns the one explanation that the viewer needs, or null while tracking works as promised. */
export function selectTrackingNotice(state: TrackingState): TrackingNoticeKind | null {
  const { service, mode, isStale, isDisconnected } = state;
  if (isStale && isDisconnected) return 'staleDisconnected';
  if (mode === 'unavailable') return 'unavailable';
  if (isStay(service)) return isStale ? 'staleStay' : null;
  if (mode === 'foreground') return isStale ? 'staleLimited' : 'limited';
  return isStale ? 'staleWalk' : null;
}
