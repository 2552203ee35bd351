import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useResync, useServerEvent } from '../../hooks/useServerEvent';
import {
  acceptCounts,
  acceptThread,
  dropThread,
  forgetThreads,
} from '../../services/inbox/inboxCache';

/** Keeps every cached list and the counts right from events, whatever screen is in view. */
export function LiveInbox(): null {
  const { user } = useAccount();
  useServerEvent('thread:updated', thread => acceptThread(thread, user.id));
  useServerEvent('thread:removed', ({ id }) => dropThread(id));
  useServerEvent('inbox:counts', ({ counts }) => acceptCounts(counts));
  useResync(forgetThreads);
  useEffect(() => forgetThreads, []);
  return null;
}
