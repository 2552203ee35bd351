import type { Account } from '@home-care-crm/core/accounts/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `elsewhere`: in another browser tab. `replaced`: by a sign-in from a link. */
export type SignOutReason = 'chosen' | 'expired' | 'elsewhere' | 'replaced';

interface SessionState {
  started: boolean;
  account: Account | null;
  lastSignOut: SignOutReason | null;
}

const initialState: SessionState = { started: false, account: null, lastSignOut: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startedUp(state) {
      state.started = true;
    },
    accountLoaded(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
      state.lastSignOut = null;
    },
    signedOut(state, { payload }: PayloadAction<{ reason: SignOutReason; userId?: string }>) {
      state.account = null;
      state.lastSignOut = payload.reason;
    },
  },
});

export const { startedUp, accountLoaded, signedOut } = sessionSlice.actions;
