import type { InboxCounts } from '@home-care-crm/core/conversations/inboxView';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';

export function useInboxCounts(): { unread: number } {
  const { data } = useQuery({
    queryKey: ['inbox-counts'],
    queryFn: () => api.get<InboxCounts>('/threads/counts'),
    ...KEEP_OFFLINE,
  });
  return { unread: data?.unread ?? 0 };
}
