import type { AlertPreferences } from '@home-care-crm/core/alerts/preferences';
import type { AgencyAlerts } from '@home-care-crm/core/alerts/types';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { queryClient } from '../../services/query/queryClient';

const KEY = ['alerts', 'agency'];

export function useAgencyAlerts(): UseQueryResult<AgencyAlerts> {
  return useQuery({
    queryKey: KEY,
    queryFn: ({ signal }) => api.get<AgencyAlerts>('/business/alerts', { signal }),
    staleTime: 0,
  });
}

export function useChangeAgencyAlerts(): UseMutationResult<
  AgencyAlerts,
  ApiError,
  Partial<AlertPreferences>
> {
  return useMutation({
    scope: { id: 'agency-alerts' },
    mutationFn: change => api.patch<AgencyAlerts>('/business/alerts', change),
    onSuccess: alerts => queryClient.setQueryData(KEY, alerts),
  });
}
