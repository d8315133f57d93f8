import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SearchLocation } from '../../../domain/place';
import { sessionEnded } from '../session';

const MAX_RECENT_PLACES = 5;

const initialState: { locations: SearchLocation[] } = { locations: [] };

/** The typed locations that the user last searched around, newest first. */
export const recentPlacesSlice = createSlice({
  name: 'recentPlaces',
  initialState,
  reducers: {
    placeSearched(state, { payload }: PayloadAction<SearchLocation>) {
      const others = state.locations.filter(
        ({ label, borough }) => label !== payload.label || borough !== payload.borough,
      );
      state.locations = [payload, ...others].slice(0, MAX_RECENT_PLACES);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { placeSearched } = recentPlacesSlice.actions;
