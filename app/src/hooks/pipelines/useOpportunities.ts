import type { Page } from '@home-care-crm/core/common/types';
import type { OpportunityChange, OpportunityInput } from '@home-care-crm/core/pipelines/schemas';
import {
  OPPORTUNITIES_KEY,
  type Opportunity,
  type OpportunityStatus,
  type StageTotal,
} from '@home-care-crm/core/pipelines/types';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { queryClient, refreshQueries } from '../../services/query/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const LISTS = [...OPPORTUNITIES_KEY, 'list'];

type Column = Pick<Opportunity, 'stageId' | 'status'>;

const refreshOpportunities = (): void => void refreshQueries(OPPORTUNITIES_KEY);

export function useOpportunities(params: Column | { contactId: string }): PagedQuery<Opportunity> {
  return usePagedQuery({ key: LISTS, path: '/opportunities', params });
}

export function useStageTotals(pipelineId: string, status: OpportunityStatus): StageTotal[] {
  const { data } = useQuery({
    queryKey: [...OPPORTUNITIES_KEY, 'totals', pipelineId, status],
    queryFn: () =>
      api.get<Page<StageTotal>>(`/pipelines/${pipelineId}/totals`, { params: { status } }),
  });
  return data?.items ?? [];
}

export function useOpportunity(id: string): UseQueryResult<Opportunity> {
  return useQuery({
    queryKey: [...OPPORTUNITIES_KEY, id],
    queryFn: () => api.get<Opportunity>(`/opportunities/${id}`),
  });
}

export function useAddOpportunity(): UseMutationResult<Opportunity, Error, OpportunityInput> {
  return useMutation({
    mutationFn: (input: OpportunityInput) => api.post<Opportunity>('/opportunities', input),
    onSuccess: refreshOpportunities,
  });
}

export function useChangeOpportunity(
  id: string,
  meta?: { showsOwnError: true },
): UseMutationResult<Opportunity, Error, OpportunityChange> {
  return useMutation({
    mutationFn: (change: OpportunityChange) =>
      api.patch<Opportunity>(`/opportunities/${id}`, change),
    onSuccess: changed => {
      queryClient.setQueryData([...OPPORTUNITIES_KEY, id], changed);
      refreshOpportunities();
    },
    meta,
  });
}

/** Takes the card out of one column's loaded pages, and puts it at the top of another's. */
function shift(from: Opportunity, to: Opportunity): void {
  const edit = ({ stageId, status }: Column, added: Opportunity[]): void => {
    queryClient.setQueryData<InfiniteData<Page<Opportunity>>>(
      [...LISTS, { stageId, status }],
      list =>
        list && {
          ...list,
          pages: list.pages.map(({ items, nextCursor }, index) => ({
            items: [...(index === 0 ? added : []), ...items.filter(({ id }) => id !== from.id)],
            nextCursor,
          })),
        },
    );
  };
  edit(from, []);
  edit(to, [to]);
}

interface Move {
  card: Opportunity;
  stageId: string;
}

/** The card moves at once, and goes back if the server does not agree. */
export function useMoveOpportunity(): UseMutationResult<unknown, Error, Move> {
  return useMutation({
    mutationFn: ({ card, stageId }: Move) => api.patch(`/opportunities/${card.id}`, { stageId }),
    async onMutate({ card, stageId }) {
      await queryClient.cancelQueries({ queryKey: LISTS });
      shift(card, { ...card, stageId, stageEnteredAt: new Date().toISOString() });
    },
    onError: (_error, { card, stageId }) => shift({ ...card, stageId }, card),
    onSettled: refreshOpportunities,
  });
}

export function useDeleteOpportunity(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/opportunities/${id}`),
    onSuccess: refreshOpportunities,
  });
}
