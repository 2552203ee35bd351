import { shallowEqual } from 'react-redux';
import { ownOutbox } from '../../services/thread/outbox';
import type { OutboxItem } from '../../types/outbox';
import { useDeviceState } from '../useDeviceState';

/** This person's unsent texts and notes in one thread, oldest first. */
export function useOutbox(threadId: string): OutboxItem[] {
  return useDeviceState(
    state => ownOutbox(state).filter(item => item.threadId === threadId),
    shallowEqual,
  );
}
