import type { InboxCounts, InboxFilter } from '@home-care-crm/core/conversations/inboxView';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { COUNTS_KEY } from '../../services/inbox/inboxCache';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { useAccount } from '../useAccount';

/** How many open threads stand behind each chip. */
export function useInboxCounts(): Record<Exclude<InboxFilter, 'all'>, number> {
  const { user } = useAccount();
  const { data: counts = {} } = useQuery({
    queryKey: COUNTS_KEY,
    queryFn: () => api.get<InboxCounts>('/threads/counts'),
    staleTime: Infinity,
    ...KEEP_OFFLINE,
  });
  return {
    unread: counts.unread ?? 0,
    'needs-reply': counts['needs-reply'] ?? 0,
    mine: counts[`mine:${user.id}`] ?? 0,
  };
}
