import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';

export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: ['thread', threadId],
    queryFn: () => api.get<Thread>(`/threads/${threadId}`),
    ...KEEP_OFFLINE,
  });
}
