import type { Page } from '@home-care-crm/core/common/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { queryClient } from '../../services/query/queryClient';
import { newerThread, threadKey } from '../../services/thread/liveThreads';

function listedThread(threadId: string): Thread | undefined {
  return queryClient
    .getQueriesData<Partial<InfiniteData<Page<Thread>>>>({ queryKey: ['threads'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(({ id }) => id === threadId);
}

/** Shows the inbox's copy at once, then the server's. */
export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: threadKey(threadId),
    queryFn: async ({ queryKey }) => {
      const fetched = await api.get<Thread>(`/threads/${threadId}`);
      return newerThread(queryClient.getQueryData(queryKey), fetched);
    },
    initialData: () => listedThread(threadId),
    initialDataUpdatedAt: 0,
    refetchOnMount: 'always',
    ...KEEP_OFFLINE,
  });
}
