import type { Page } from '@home-care-crm/core/common/types';
import type { PipelineInput } from '@home-care-crm/core/pipelines/schemas';
import {
  OPPORTUNITIES_KEY,
  PIPELINES_KEY,
  type Pipeline,
  type WaitingLeads,
} from '@home-care-crm/core/pipelines/types';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { refreshQueries } from '../../services/query/queryClient';

const refreshPipelines = (): Promise<void> => refreshQueries(PIPELINES_KEY);

export function usePipelines(): UseQueryResult<Pipeline[]> {
  return useQuery({
    queryKey: PIPELINES_KEY,
    queryFn: async () => (await api.get<Page<Pipeline>>('/pipelines')).items,
    ...KEEP_OFFLINE,
  });
}

export function useWaitingLeads(): WaitingLeads | undefined {
  return useQuery({
    queryKey: [...OPPORTUNITIES_KEY, 'waiting-leads'],
    queryFn: () => api.get<WaitingLeads>('/pipelines/waiting-leads'),
  }).data;
}

/** With no id, it creates a pipeline. */
export function useSavePipeline(id?: string): UseMutationResult<Pipeline, Error, PipelineInput> {
  return useMutation({
    mutationFn: (input: PipelineInput) =>
      id ? api.patch<Pipeline>(`/pipelines/${id}`, input) : api.post<Pipeline>('/pipelines', input),
    onSuccess: refreshPipelines,
    meta: { showsOwnError: true },
  });
}

export function useDeletePipeline(id?: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/pipelines/${id}`),
    onSuccess: () => void refreshPipelines(),
  });
}

export function useDeleteStage(pipelineId?: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (stageId: string) => api.delete(`/pipelines/${pipelineId}/stages/${stageId}`),
    onSuccess: refreshPipelines,
  });
}
