import { draftStored } from '../../store/slices/draftsSlice';
import { store } from '../../store/store';
import type { Draft } from '../../types/draft';
import { useDeviceState } from '../useDeviceState';

const EMPTY: Draft = { body: '', attachments: [], target: null };

export const readDraft = (id: string): Draft => store.getState().drafts[id] ?? EMPTY;

export function changeDraft(id: string, change: Partial<Draft>): void {
  const draft = { ...readDraft(id), ...change };
  const isEmpty = draft.body === '' && draft.attachments.length === 0;
  store.dispatch(draftStored({ id, value: isEmpty ? null : draft }));
}

export function useDraft(id: string): Draft {
  return useDeviceState(state => state.drafts[id] ?? EMPTY);
}
