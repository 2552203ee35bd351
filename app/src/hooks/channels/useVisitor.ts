import type { VisitorPresence } from '@home-care-crm/core/chat/types';
import type { Page } from '@home-care-crm/core/common/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { refreshQueries } from '../../services/query/queryClient';
import { replyTargetsKey } from '../../services/thread/liveThreads';

/** The server announces an arrival. Leaving is only a silence, so it is asked after. */
const RECHECK_MS = 5000;

/** The visitor of the thread's latest web chat, if it has one. */
export function useVisitor({ id, channels }: Thread): VisitorPresence | undefined {
  return useQuery({
    queryKey: ['visitor', id],
    queryFn: () => api.get<Page<VisitorPresence>>(`/threads/${id}/visitors`),
    enabled: channels.includes('chat'),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.items[0]?.present ? RECHECK_MS : false),
  }).data?.items[0];
}

/** Saves a number that a visitor typed as the contact's own, so that it can be texted. */
export function useNumberAdoption(thread: Thread): UseMutationResult<void, ApiError, string> {
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(phone) {
      await api.patch(`/contacts/${thread.contactId}`, { phone });
      await refreshQueries(replyTargetsKey(thread.id));
    },
  });
}
