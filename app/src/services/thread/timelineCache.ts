import {
  applyChange,
  joinPage,
  type TimelineChange,
  type TimelinePage,
} from '@home-care-crm/core/conversations/timeline';
import type { QueryKey } from '@tanstack/react-query';
import { api } from '../api/client';
import { createListeners } from '../listeners';
import { queryClient } from '../query/queryClient';

/** The place in a long thread from which a stretch was loaded; none means its newest end. */
export type TimelineAnchor = { aroundId: string } | { aroundTime: string };

export const timelineKey = (threadId: string, anchor?: TimelineAnchor): QueryKey =>
  anchor ? ['timeline', threadId, anchor] : ['timeline', threadId];

const changeListeners = createListeners<[threadId: string, change: TimelineChange]>();

export function changeTimeline(threadId: string, change: TimelineChange): void {
  changeListeners.notify(threadId, change);
  queryClient.setQueriesData<TimelinePage>(
    { queryKey: timelineKey(threadId) },
    stretch => stretch && applyChange(stretch, change),
  );
}

/** An answer can be older than events that overtook it, so those are applied to it again. */
export async function fetchTimeline(threadId: string, params: object): Promise<TimelinePage> {
  const overtakers: TimelineChange[] = [];
  const stopListening = changeListeners.add((changed, change) => {
    if (changed === threadId) overtakers.push(change);
  });
  try {
    const page = await api.get<TimelinePage>(`/threads/${threadId}/messages`, { params });
    return overtakers.reduce(applyChange, page);
  } finally {
    stopListening();
  }
}

/** Lengthens a loaded stretch by one page at its older or its newer end. */
export async function extendTimeline(
  threadId: string,
  anchor: TimelineAnchor | undefined,
  end: 'nextCursor' | 'newerCursor',
): Promise<void> {
  const key = timelineKey(threadId, anchor);
  const from = queryClient.getQueryData<TimelinePage>(key)?.[end];
  if (!from) return;
  const page = await fetchTimeline(threadId, {
    [end === 'nextCursor' ? 'cursor' : 'newerThan']: from,
  });
  // A refetch meanwhile may have moved that end, and joining would leave a hole.
  queryClient.setQueryData<TimelinePage>(key, stretch =>
    stretch?.[end] === from ? joinPage(stretch, end, page) : undefined,
  );
}
