import { selectTrackingMode } from '../../../domain/tracking/locationAccess';
import { selectTrackingTargets } from '../../../domain/tracking/sampling';
import type { TrackingPlan } from '../../services/tracking/tracker';
import { useAppSelector } from '../../store/hooks';
import { useOpenBookings } from '../booking/useOpenBookings';
import { useUserId } from '../useCurrentUser';
import { useServerTime } from '../useServerTime';
import { useLocationAccess } from './useLocationAccess';

/** What this device should be tracking. Null until the bookings and the permissions are known. */
export function useTrackingPlan(): TrackingPlan | null {
  const userId = useUserId();
  const now = useServerTime();
  const { data: bookings } = useOpenBookings('caregiver');
  const { endedBookingIds, foregroundOnlyBookingId } = useAppSelector((state) => state.tracking);

  const targets = selectTrackingTargets(
    (bookings ?? []).filter((booking) => !endedBookingIds.includes(booking.id)),
    now,
  );
  const access = useLocationAccess(targets.length > 0);

  if (!bookings) return null;
  if (targets.length === 0) return { userId, targets, mode: 'unavailable' };
  if (!access) return null;

  const needsBackground = targets.some(
    ({ isWalk, bookingId }) => isWalk && bookingId !== foregroundOnlyBookingId,
  );
  return { userId, targets, mode: selectTrackingMode(access, needsBackground) };
}
