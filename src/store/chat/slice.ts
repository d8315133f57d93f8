import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PublicIdentity } from '../../../domain/party';
import { sessionEnded } from '../session';

const MAX_SAVED_COUNTERPARTS = 50;

/** Where a picked photo goes if Android restarts the app while the camera or library is open. */
export type PhotoTarget = { threadId: string } | { bookingId: string };

interface ChatState {
  /** Unsent text, by thread id. */
  drafts: Record<string, string>;
  /** By thread id, for threads that do not exist on the server yet. */
  counterparts: Record<string, PublicIdentity>;
  photoTarget: PhotoTarget | null;
}

const initialState: ChatState = { drafts: {}, counterparts: {}, photoTarget: null };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text) state.drafts[payload.threadId] = payload.text;
      else delete state.drafts[payload.threadId];
    },
    counterpartSaved(
      state,
      { payload }: PayloadAction<{ threadId: string; counterpart: PublicIdentity }>,
    ) {
      const { displayName, photoUrl } = payload.counterpart;
      const newestEntries = Object.entries(state.counterparts).slice(1 - MAX_SAVED_COUNTERPARTS);
      state.counterparts = Object.fromEntries(newestEntries);
      state.counterparts[payload.threadId] = { displayName, photoUrl };
    },
    photoTargetChanged(state, { payload }: PayloadAction<PhotoTarget | null>) {
      state.photoTarget = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { draftChanged, counterpartSaved, photoTargetChanged } = chatSlice.actions;
