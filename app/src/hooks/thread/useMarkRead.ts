import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useEffect, useRef } from 'react';
import { api } from '../../services/api/client';
import { tellServer } from '../../services/realtime/socket';
import { useOnline } from '../useOnline';
import { useInView } from './useInView';

/** Reads each message once, so that "Mark unread" on the open thread stays. */
export function useMarkRead({ id, lastMessage, unreadCount }: Thread, isShown: boolean): void {
  const readUpTo = useRef<string | null>(null);
  const inView = useInView();
  const online = useOnline();
  const newestId = lastMessage?.id ?? null;

  useEffect(() => {
    if (!isShown || !inView || !online || readUpTo.current === newestId) return;
    readUpTo.current = newestId;
    if (unreadCount === 0 || tellServer('thread:read', { threadId: id })) return;
    api.patch(`/threads/${id}`, { unread: false }).catch(() => (readUpTo.current = null));
  }, [id, newestId, unreadCount, isShown, inView, online]);
}
