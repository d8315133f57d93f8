import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Party } from '../../domain/party';

interface SessionState {
  /** Saved, so that cached data shows while Firebase Auth is still restoring its own session. */
  userId: string | null;
  /** The tabs that a user with both roles last chose. */
  preferredMode: Party;
}

const initialState: SessionState = { userId: null, preferredMode: 'owner' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<string>) {
      state.userId = action.payload;
    },
    /** Every slice that holds user data resets on this action. */
    sessionEnded: () => initialState,
    modeSelected(state, action: PayloadAction<Party>) {
      state.preferredMode = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, modeSelected } = sessionSlice.actions;
