import type { ChatSettingsInput } from '@home-care-crm/core/chat/schemas';
import type { ChatSetup } from '@home-care-crm/core/chat/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { queryClient } from '../../services/query/queryClient';

const queryKey = ['web-chat'];

export function useChatSetup(): UseQueryResult<ChatSetup> {
  return useQuery({ queryKey, queryFn: () => api.get<ChatSetup>('/business/chat') });
}

export async function changeChatSettings(change: ChatSettingsInput): Promise<ChatSetup> {
  const setup = await api.patch<ChatSetup>('/business/chat', change);
  queryClient.setQueryData(queryKey, setup);
  return setup;
}
