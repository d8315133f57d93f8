import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PublicIdentity } from '../../../domain/party';
import type { PreparedPhoto } from '../../services/photoPicker';
import { sessionEnded } from '../session';

const MAX_SAVED_COUNTERPARTS = 50;

/** Where a picked photo goes if Android restarts the app while the camera or library is open. */
export type PhotoTarget = { threadId: string } | { bookingId: string };

interface ChatState {
  /** Unsent text, by thread id. */
  drafts: Record<string, string>;
  /** Picked photos that have not been sent, by thread id. Not persisted: the files are temporary. */
  attachments: Record<string, PreparedPhoto[]>;
  /** By thread id, for threads that do not exist on the server yet. */
  counterparts: Record<string, PublicIdentity>;
  photoTarget: PhotoTarget | null;
}

const initialState: ChatState = {
  drafts: {},
  attachments: {},
  counterparts: {},
  photoTarget: null,
};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text) state.drafts[payload.threadId] = payload.text;
      else delete state.drafts[payload.threadId];
    },
    /** Adds `text` on a new line, so that nothing already typed is replaced. */
    draftExtended(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      const { threadId, text } = payload;
      state.drafts[threadId] = [state.drafts[threadId], text].filter(Boolean).join('\n');
    },
    photosAttached(
      state,
      { payload }: PayloadAction<{ threadId: string; photos: PreparedPhoto[] }>,
    ) {
      const { threadId, photos } = payload;
      state.attachments[threadId] = [...(state.attachments[threadId] ?? []), ...photos];
    },
    photoDetached(state, { payload }: PayloadAction<{ threadId: string; index: number }>) {
      state.attachments[payload.threadId]?.splice(payload.index, 1);
    },
    composerCleared(state, { payload: threadId }: PayloadAction<string>) {
      delete state.drafts[threadId];
      delete state.attachments[threadId];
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

export const {
  draftChanged,
  draftExtended,
  photosAttached,
  photoDetached,
  composerCleared,
  counterpartSaved,
  photoTargetChanged,
} = chatSlice.actions;
