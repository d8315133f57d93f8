import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TrackingTarget } from '../../../domain/tracking/sampling';
import type { TrackingMode } from '../../../domain/tracking/trail';
import { sessionEnded } from '../session';

// More than a caregiver can have active at once.
const MAX_ENDED_BOOKING_IDS = 50;

export interface SharingStatus {
  mode: TrackingMode;
  targets: TrackingTarget[];
}

interface TrackingState {
  /** The walk whose background toggle is off. Each new walk starts with it on. */
  foregroundOnlyBookingId: string | null;
  /** Ended on this device. The server and the cached lists may still say that they are active. */
  endedBookingIds: string[];
  /** What the device is doing now. Not saved. */
  sharing: SharingStatus;
}

const initialState: TrackingState = {
  foregroundOnlyBookingId: null,
  endedBookingIds: [],
  sharing: { mode: 'unavailable', targets: [] },
};

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    backgroundToggled(state, action: PayloadAction<{ bookingId: string; isEnabled: boolean }>) {
      state.foregroundOnlyBookingId = action.payload.isEnabled ? null : action.payload.bookingId;
    },
    serviceEnded(state, action: PayloadAction<string>) {
      state.endedBookingIds = [...state.endedBookingIds, action.payload].slice(
        -MAX_ENDED_BOOKING_IDS,
      );
    },
    sharingChanged(state, action: PayloadAction<SharingStatus>) {
      state.sharing = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { backgroundToggled, serviceEnded, sharingChanged } = trackingSlice.actions;
