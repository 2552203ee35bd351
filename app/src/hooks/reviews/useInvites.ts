import type { Page } from '@home-care-crm/core/common/types';
import type { Period, ReviewFigures } from '@home-care-crm/core/reviews/figures';
import type { InviteBatch, ReviewInvite } from '@home-care-crm/core/reviews/invites';
import { INVITES_KEY } from '@home-care-crm/core/reviews/queryKeys';
import type { InviteQuery } from '@home-care-crm/core/reviews/schemas';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { refreshQueries } from '../../services/query/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useInvites(
  params: Pick<InviteQuery, 'q' | 'status'>,
  enabled: boolean,
): PagedQuery<ReviewInvite> {
  return usePagedQuery({
    key: [...INVITES_KEY, 'list'],
    path: '/invites',
    params,
    enabled,
    keepPrevious: true,
    keepOffline: !params.q && !params.status,
  });
}

export function useFigures(period: Period): UseQueryResult<ReviewFigures> {
  return useQuery({
    queryKey: [...INVITES_KEY, 'figures', period],
    queryFn: () => api.get<ReviewFigures>('/reviews/figures', { params: { period } }),
    placeholderData: keepPreviousData,
    ...KEEP_OFFLINE,
  });
}

export function useBatches(): InviteBatch[] {
  const { data } = useQuery({
    queryKey: [...INVITES_KEY, 'batches'],
    queryFn: () => api.get<Page<InviteBatch>>('/review-invites/batches'),
  });
  return data?.items ?? [];
}

function useInviteAction(path: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.post(path, {}),
    onSettled: () => refreshQueries(INVITES_KEY),
  });
}

export const useStopBatch = ({ id }: InviteBatch): UseMutationResult<unknown, Error, void> =>
  useInviteAction(`/review-invites/batches/${id}/stop`);

export const useRetryInvite = (messageId: string): UseMutationResult<unknown, Error, void> =>
  useInviteAction(`/messages/${messageId}/retry`);
