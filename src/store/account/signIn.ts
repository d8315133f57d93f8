import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ActionOutput } from '../../../domain/contract';
import type { RoleChoice } from '../../../domain/user';
import { sessionEnded, sessionStarted } from '../session';

export type CodeRequest = ActionOutput<'accounts.requestCode'>;

interface SignInState {
  roleChoice: RoleChoice;
  /** Saved, because the system may close the app while the user reads the code. */
  codeRequest: CodeRequest | null;
}

const initialState: SignInState = { roleChoice: 'owner', codeRequest: null };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    roleChosen(state, action: PayloadAction<RoleChoice>) {
      state.roleChoice = action.payload;
    },
    codeRequested(state, action: PayloadAction<CodeRequest>) {
      state.codeRequest = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        state.codeRequest = null;
      })
      .addCase(sessionEnded, () => initialState),
});

export const { roleChosen, codeRequested } = signInSlice.actions;
