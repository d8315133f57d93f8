import { useEffect, useEffectEvent } from 'react';

import { POINT_INTERVAL_MS } from '../../../domain/tracking/trail';
import { reportUnexpectedError } from '../../services/crashReports';
import { startForegroundSampling } from '../../services/tracking/foregroundSampler';
import { uploadQueuedPoints } from '../../services/tracking/pointUploader';
import { stopAndClearTracking } from '../../services/tracking/signOut';
import { applyTrackingPlan } from '../../services/tracking/tracker';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { sharingChanged } from '../../store/tracking/trackingSlice';
import { useUserId } from '../useCurrentUser';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useTrackingPlan } from './useTrackingPlan';

/** Shares a caregiver's location with their active bookings, whichever screen is open. */
export function useTrackingSession(): void {
  const store = useAppStore();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isSharing = useAppSelector((state) => state.tracking.sharing.mode !== 'unavailable');
  const plan = useTrackingPlan();
  const planKey = JSON.stringify(plan);

  const applyPlan = useEffectEvent(async () => {
    if (!plan) return;
    const mode = await applyTrackingPlan(plan);
    store.dispatch(sharingChanged({ mode, targets: plan.targets }));
    await uploadQueuedPoints(userId);
  });
  // Also on foreground, because the background task can start only while the app is active.
  useEffect(() => {
    applyPlan().catch(reportUnexpectedError);
  }, [planKey, isForeground]);

  useEffect(() => {
    if (isSharing && isForeground) return startForegroundSampling(userId);
  }, [isSharing, isForeground, userId]);

  // Points can still be queued after their service has ended.
  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const retryUpload = () => void uploadQueuedPoints(userId).catch(reportUnexpectedError);
    retryUpload();
    const timer = setInterval(retryUpload, POINT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isForeground, userId]);

  useEffect(
    () => () => {
      // Android also unmounts the tree when it destroys the activity, and the walk goes on.
      const hasSessionEnded = store.getState().session.userId !== userId;
      if (hasSessionEnded) stopAndClearTracking().catch(reportUnexpectedError);
    },
    [store, userId],
  );
}
