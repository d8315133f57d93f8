import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

const initialState: { theme: ThemePreference } = { theme: 'system' };

/** Settings of the device, which outlast a session. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

export const { themeSelected } = settingsSlice.actions;
