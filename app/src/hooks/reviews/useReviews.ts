import { RESULTS_KEY } from '@home-care-crm/core/reviews/queryKeys';
import type { ReviewInput, ReviewQuery } from '@home-care-crm/core/reviews/schemas';
import type { ListedReview } from '@home-care-crm/core/reviews/types';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDebouncedCallback } from 'use-debounce';
import { api } from '../../services/api/client';
import { refreshQueries } from '../../services/query/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useServerEvent } from '../useServerEvent';

const refreshResults = (): Promise<void> => refreshQueries(RESULTS_KEY);

export function useReviews(
  params: Pick<ReviewQuery, 'q' | 'rating'>,
  enabled: boolean,
): PagedQuery<ListedReview> {
  return usePagedQuery({
    key: [...RESULTS_KEY, 'list'],
    path: '/reviews',
    params,
    enabled,
    keepPrevious: true,
    keepOffline: !params.q && !params.rating,
  });
}

/** A review arrives, and is answered, in its thread. */
export function useLiveReviews(): void {
  const refreshSoon = useDebouncedCallback(refreshResults, 300, { maxWait: 2000 });
  useServerEvent('thread:updated', ({ channels }) => {
    if (channels.includes('review')) void refreshSoon();
  });
  useServerEvent('thread:removed', () => void refreshSoon());
}

export async function addReview(review: ReviewInput): Promise<void> {
  await api.post('/reviews', review);
  await refreshResults();
}

export function useRemoveReview(reviewId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/reviews/${reviewId}`),
    onSuccess: refreshResults,
  });
}

/** Takes the invitation to credit, or null for none of those suggested. */
export function useNameAuthor(reviewId: string): UseMutationResult<unknown, Error, string | null> {
  return useMutation({
    mutationFn: inviteId => api.put(`/reviews/${reviewId}/author`, { inviteId }),
    onSettled: refreshResults,
  });
}
