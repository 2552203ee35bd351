import type { LineStates } from '@home-care-crm/core/lines/lineState';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { useAccount } from '../useAccount';

export function useLineStates(): UseQueryResult<LineStates> {
  const { line } = useAccount().business;
  return useQuery({
    queryKey: ['lines', line],
    queryFn: ({ signal }) => api.get<LineStates>('/business/lines', { signal }),
  });
}
