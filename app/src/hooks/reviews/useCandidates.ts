import type {
  Candidate,
  CandidateCounts,
  CandidateSelection,
  ReviewStanding,
} from '@home-care-crm/core/reviews/invites';
import { ASKING_KEY } from '@home-care-crm/core/reviews/queryKeys';
import type { CandidateFilter, PauseInput } from '@home-care-crm/core/reviews/schemas';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { refreshQueries } from '../../services/query/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useCandidates(filter: CandidateFilter, enabled: boolean): PagedQuery<Candidate> {
  return usePagedQuery({
    key: [...ASKING_KEY, 'list'],
    path: '/review-candidates',
    params: filter,
    keepPrevious: true,
    enabled,
  });
}

export function useCandidateCounts(): UseQueryResult<CandidateCounts> {
  return useQuery({
    queryKey: [...ASKING_KEY, 'counts'],
    queryFn: () => api.get<CandidateCounts>('/review-candidates/counts'),
  });
}

export function useWholeList(): UseMutationResult<CandidateSelection, Error, CandidateFilter> {
  return useMutation({
    mutationFn: params => api.get<CandidateSelection>('/review-candidates/ids', { params }),
  });
}

export function useReviewStanding(contactId: string): UseQueryResult<ReviewStanding> {
  return useQuery({
    queryKey: [...ASKING_KEY, 'standing', contactId],
    queryFn: () => api.get<ReviewStanding>(`/contacts/${contactId}/review-standing`),
  });
}

export function usePause(contactId: string): UseMutationResult<unknown, Error, PauseInput> {
  return useMutation({
    mutationFn: pause => api.put(`/contacts/${contactId}/review-pause`, pause),
    onSuccess: () => refreshQueries(ASKING_KEY),
  });
}
