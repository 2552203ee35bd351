import type { Business } from '@home-care-crm/core/accounts/types';
import type { NumberChoices } from '@home-care-crm/core/lines/numberChoices';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { refreshQueries } from '../../services/query/queryClient';

const KEY = ['numbers'];

export function useNumberChoices(): UseQueryResult<NumberChoices> {
  return useQuery({
    queryKey: KEY,
    queryFn: ({ signal }) => api.get<NumberChoices>('/business/numbers', { signal }),
    staleTime: 0,
    // `number add` runs in a process of its own, which can send no event.
    refetchInterval: 5000,
  });
}

type Choice = { practice: true } | { number: string };

export function useConnectNumber(): UseMutationResult<Business, ApiError, Choice> {
  return useMutation({
    mutationFn: choice => api.post<Business>('/business/number', choice),
    onSuccess: () => Promise.all([refreshQueries(['account']), refreshQueries(KEY)]),
  });
}

export function useClearPracticeData(): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: () => api.delete('/business/practice-data', { timeout: 120_000 }),
    onSuccess: () => refreshQueries(KEY),
  });
}
