import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BookingDraft } from '../../../domain/bookingFlow/draft';
import { DEFAULT_SELECTIONS } from '../../../domain/bookingFlow/selection';
import { sessionEnded } from '../session';

const initialState: BookingDraft = { selection: DEFAULT_SELECTIONS.boarding, dogIds: [] };

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState,
  reducers: {
    draftUpdated: (state, action: PayloadAction<Partial<BookingDraft>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { draftUpdated } = bookingDraftSlice.actions;
