import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PublicIdentity } from '../../../domain/party';
import type { SearchLocation } from '../../../domain/place';
import { NO_FILTERS, type SearchFilters } from '../../../domain/search/filters';
import type { SearchSort } from '../../../domain/search/order';
import { DEFAULT_RADIUS_KM } from '../../../domain/search/radius';
import { sessionEnded } from '../session';

export type ResultsView = 'list' | 'map';

export interface ComparisonCandidate extends PublicIdentity {
  caregiverId: string;
}

/** The service, dates and dogs are in the booking draft, which the summary shares. */
export interface SearchState {
  /** Null is the user's home, so that the search follows a change of address. */
  location: SearchLocation | null;
  radiusKm: number;
  filters: SearchFilters;
  sort: SearchSort;
  view: ResultsView;
  candidates: ComparisonCandidate[];
}

const initialState: SearchState = {
  location: null,
  radiusKm: DEFAULT_RADIUS_KM,
  filters: NO_FILTERS,
  sort: 'distance',
  view: 'list',
  candidates: [],
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchUpdated: (state, action: PayloadAction<Partial<SearchState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { searchUpdated } = searchSlice.actions;
