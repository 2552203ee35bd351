import type { Page } from '@home-care-crm/core/common/types';
import {
  MOST_SAVED_REPLIES,
  type SavedReply,
  type SavedReplyInput,
} from '@home-care-crm/core/conversations/savedReplies';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { refreshQueries } from '../../services/query/queryClient';

const KEY = ['saved-replies'];
const onSuccess = (): Promise<void> => refreshQueries(KEY);

export function useSavedReplies(): UseQueryResult<SavedReply[]> {
  const params = { limit: MOST_SAVED_REPLIES };
  return useQuery({
    queryKey: KEY,
    queryFn: async () => (await api.get<Page<SavedReply>>('/saved-replies', { params })).items,
    staleTime: Infinity,
    ...KEEP_OFFLINE,
  });
}

/** Changes the saved reply with this id, or adds one. */
export function useSaveReply(id?: string): UseMutationResult<unknown, ApiError, SavedReplyInput> {
  return useMutation({
    mutationFn: input =>
      id ? api.patch(`/saved-replies/${id}`, input) : api.post('/saved-replies', input),
    meta: { showsOwnError: true },
    onSuccess,
  });
}

export function useDeleteSavedReply(): UseMutationResult<void, ApiError, string> {
  return useMutation({ mutationFn: id => api.delete(`/saved-replies/${id}`), onSuccess });
}
