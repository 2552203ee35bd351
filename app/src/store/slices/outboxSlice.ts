import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem } from '../../types/outbox';
import { signedOut } from './sessionSlice';

/** By `clientId`. */
const initialState: Record<string, OutboxItem> = {};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxStored(state, { payload }: PayloadAction<{ id: string; value: OutboxItem | null }>) {
      if (payload.value) state[payload.id] = payload.value;
      else delete state[payload.id];
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, { payload }) => {
      // After an expired sign-in, unsent texts wait for the same person to return.
      if (payload.reason !== 'chosen') return;
      for (const item of Object.values(state)) {
        if (item.userId === payload.userId) delete state[item.clientId];
      }
    }),
});

export const { outboxStored } = outboxSlice.actions;
