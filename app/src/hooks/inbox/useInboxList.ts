import type { Page } from '@home-care-crm/core/common/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../services/api/client';
import { listKey, type InboxRequest } from '../../services/inbox/inboxCache';
import { rowsOf, toInboxPage, type InboxPage } from '../../services/inbox/inboxPages';
import { searchCachedRows } from '../../services/inbox/searchCache';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { useOnline } from '../useOnline';

export interface InboxList {
  rows: Thread[];
  query: UseInfiniteQueryResult<InfiniteData<InboxPage>>;
}

/** Events keep a view right, so it is never stale; they cannot tell what a search would find. */
function cachingOf(request: InboxRequest): object {
  if ('q' in request) return { staleTime: 0, gcTime: 30_000 };
  const isChip = request.status === 'open' && !request.channel && !request.type;
  return { staleTime: Infinity, ...(isChip && KEEP_OFFLINE) };
}

export function useInboxList(request: InboxRequest): InboxList {
  const online = useOnline();
  const query = useInfiniteQuery({
    queryKey: listKey(request),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const params = { ...request, cursor: cursor ?? undefined };
      return toInboxPage(await api.get<Page<Thread>>('/threads', { params, signal }));
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    // Results stay while the next ones load, so typing does not make the list flash.
    placeholderData: previous => {
      if (!('q' in request)) return undefined;
      return online ? previous : searchCachedRows(request.q);
    },
    ...cachingOf(request),
  });
  const pages = query.data?.pages;
  return { rows: useMemo(() => rowsOf(pages ?? []), [pages]), query };
}
