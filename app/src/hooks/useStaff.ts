import type { User } from '@home-care-crm/core/accounts/types';
import { LIMITS } from '@home-care-crm/core/common/limits';
import type { Page } from '@home-care-crm/core/common/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { KEEP_OFFLINE } from '../services/query/offlineCache';

async function fetchStaff(cursor?: string): Promise<User[]> {
  const params = { limit: LIMITS.largestPage, cursor };
  const { items, nextCursor } = await api.get<Page<User>>('/staff', { params });
  return nextCursor ? [...items, ...(await fetchStaff(nextCursor))] : items;
}

/** Everyone who works at the business. */
export function useStaff(): UseQueryResult<User[]> {
  return useQuery({
    queryKey: ['staff'],
    queryFn: () => fetchStaff(),
    staleTime: Infinity,
    ...KEEP_OFFLINE,
  });
}
