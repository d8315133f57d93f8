import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session';

interface PendingRequestState {
  requestKey: string | null;
  bookingId: string | null;
}

const initialState: PendingRequestState = { requestKey: null, bookingId: null };

/** The last request that was sent and not acknowledged. */
export const pendingRequestSlice = createSlice({
  name: 'pendingRequest',
  initialState,
  reducers: {
    requestStarted: (_state, action: PayloadAction<PendingRequestState>) => action.payload,
    requestAcknowledged: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { requestStarted, requestAcknowledged } = pendingRequestSlice.actions;
