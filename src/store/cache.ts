import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '../../domain/time';
import { sessionEnded } from './session';

// Android cannot read an AsyncStorage row over 2 MB, and escaping and UTF-8 both add to this.
export const MAX_CACHE_CHARACTERS = 600_000;

export interface CacheEntry {
  data: unknown;
  updatedAt: Instant;
  characterCount: number;
}

const initialState: { entries: Record<string, CacheEntry> } = { entries: {} };

/** The profile is never evicted: it is saved first in a session, and no screen opens without it. */
function getRetentionPriority([key, { updatedAt }]: [string, CacheEntry]): number {
  return key.startsWith('users/') ? Number.MAX_SAFE_INTEGER : updatedAt;
}

/** The last server data of listeners and queries. The oldest entries are evicted first. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheEntrySaved(
      state,
      action: PayloadAction<{ key: string; data: unknown; updatedAt: Instant }>,
    ) {
      const { key, data, updatedAt } = action.payload;
      state.entries[key] = { data, updatedAt, characterCount: JSON.stringify(data).length };

      const entriesByPriority = Object.entries(state.entries).sort(
        (first, second) => getRetentionPriority(second) - getRetentionPriority(first),
      );
      let remainingCharacters = MAX_CACHE_CHARACTERS;
      for (const [entryKey, { characterCount }] of entriesByPriority) {
        if (characterCount > remainingCharacters) delete state.entries[entryKey];
        else remainingCharacters -= characterCount;
      }
    },
    cacheEntryRemoved(state, action: PayloadAction<string>) {
      delete state.entries[action.payload];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { cacheEntrySaved, cacheEntryRemoved } = cacheSlice.actions;
