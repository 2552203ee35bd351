import { LIMITS } from '@home-care-crm/core/common/limits';
import type { TimelinePage } from '@home-care-crm/core/conversations/timeline';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { queryClient } from '../../services/query/queryClient';
import {
  fetchTimeline,
  timelineKey,
  type TimelineAnchor,
} from '../../services/thread/timelineCache';

export function useTimeline(
  threadId: string,
  anchor?: TimelineAnchor,
): UseQueryResult<TimelinePage> {
  return useQuery({
    queryKey: timelineKey(threadId, anchor),
    queryFn: ({ queryKey }) => {
      // A refetch covers what was loaded, so that it does not vanish from under the reader.
      const loaded = queryClient.getQueryData<TimelinePage>(queryKey)?.items.length ?? 0;
      const limit = Math.min(Math.max(loaded, LIMITS.defaultPage), LIMITS.largestPage);
      return fetchTimeline(threadId, { ...anchor, limit });
    },
    refetchOnMount: 'always',
    // Merging by version keeps unchanged items as they are; comparing by index would copy them.
    structuralSharing: false,
    ...(anchor ? { gcTime: 0 } : KEEP_OFFLINE),
  });
}

export function cachedTimeline(threadId: string): TimelinePage | undefined {
  return queryClient.getQueryData(timelineKey(threadId));
}
