import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../../types/draft';
import { signedOut } from './sessionSlice';

/** A thread's note is kept apart from its reply, so that it can never be sent by mistake. */
export const draftIdOf = (threadId: string, isNote: boolean): string =>
  isNote ? `${threadId}:note` : threadId;

/** By `draftIdOf`. */
const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStored(state, { payload }: PayloadAction<{ id: string; value: Draft | null }>) {
      if (payload.value) state[payload.id] = payload.value;
      else delete state[payload.id];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { draftStored } = draftsSlice.actions;
