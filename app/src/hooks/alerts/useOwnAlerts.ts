import type { AlertPreferences } from '@home-care-crm/core/alerts/preferences';
import type { OwnAlerts, TestAlertResult } from '@home-care-crm/core/alerts/types';
import { queryOptions, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { queryClient } from '../../services/query/queryClient';

export const ownAlertsQuery = queryOptions({
  queryKey: ['alerts', 'own'],
  queryFn: ({ signal }) => api.get<OwnAlerts>('/alerts', { signal }),
});

/** Null goes back to the agency's choices. */
type OwnChange = Partial<AlertPreferences> | null;

export function useChangeOwnAlerts(): UseMutationResult<OwnAlerts, ApiError, OwnChange> {
  return useMutation({
    scope: { id: 'own-alerts' },
    mutationFn: change =>
      change
        ? api.patch<OwnAlerts>('/alerts/preferences', change)
        : api.delete<OwnAlerts>('/alerts/preferences'),
    onSuccess: alerts => queryClient.setQueryData(ownAlertsQuery.queryKey, alerts),
  });
}

export function useTestAlert(): UseMutationResult<TestAlertResult, ApiError, void> {
  return useMutation({
    mutationFn: () => api.post<TestAlertResult>('/alerts/test', {}, { timeout: 20_000 }),
  });
}
