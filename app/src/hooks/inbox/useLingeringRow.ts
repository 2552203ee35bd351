import { compareInView, folderOf } from '@home-care-crm/core/conversations/inboxView';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useMemo, useState } from 'react';
import type { InboxRequest } from '../../services/inbox/inboxCache';
import { useServerEvent } from '../useServerEvent';

interface Kept {
  request: InboxRequest;
  /** As it was last listed, which gives its place. */
  listed: Thread;
  latest: Thread;
}

/** Reading or answering the open thread does not take it from under Unread or Needs reply. */
export function useLingeringRow(rows: Thread[], request: InboxRequest, openId?: string): Thread[] {
  const [kept, setKept] = useState<Kept | null>(null);
  const listed = rows.find(row => row.id === openId);
  if (listed && (listed !== kept?.listed || request !== kept.request)) {
    setKept({ request, listed, latest: listed });
  }
  useServerEvent('thread:updated', latest =>
    setKept(now => (now?.listed.id === latest.id ? { ...now, latest } : now)),
  );
  useServerEvent('thread:removed', ({ id }) =>
    setKept(now => (now?.listed.id === id ? null : now)),
  );

  return useMemo(() => {
    if (listed || !kept || kept.request !== request || 'q' in request) return rows;
    if (kept.listed.id !== openId || folderOf(kept.latest) !== request.status) return rows;
    const place = rows.filter(row => compareInView(request, row, kept.listed) < 0).length;
    return [...rows.slice(0, place), kept.latest, ...rows.slice(place)];
  }, [rows, request, openId, listed, kept]);
}
