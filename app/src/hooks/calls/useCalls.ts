import type { CallQuery } from '@home-care-crm/core/calls/schemas';
import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { Page } from '@home-care-crm/core/common/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export const callKey = (callId: string): string[] => ['calls', 'one', callId];

export function useCallLog(filter: CallQuery['filter']): PagedQuery<LoggedCall> {
  const key = ['calls', 'log'];
  return usePagedQuery({ key, path: '/calls', params: { filter }, keepOffline: true });
}

/** The business's calls that are ringing or under way. */
export function useLiveCalls(): LoggedCall[] {
  const { data } = useQuery({
    queryKey: ['calls', 'live'],
    queryFn: () => api.get<Page<LoggedCall>>('/calls/live'),
  });
  return data?.items ?? [];
}

export function useCall(known: LoggedCall): UseQueryResult<LoggedCall> {
  return useQuery({
    queryKey: callKey(known.id),
    queryFn: () => api.get<LoggedCall>(`/calls/${known.id}`),
  });
}
