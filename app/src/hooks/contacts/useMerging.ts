import type { Page } from '@home-care-crm/core/common/types';
import type { Match, MergePreview } from '@home-care-crm/core/contacts/merging';
import type { Contact, ContactDetail } from '@home-care-crm/core/contacts/types';
import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { toast } from '../../components/common/Toasts';
import { api } from '../../services/api/client';
import { refreshQueries } from '../../services/query/queryClient';
import { useServerEvent } from '../useServerEvent';
import { keepContact, refreshContacts } from './useContacts';

export interface MergePair {
  keepId: string;
  otherId: string;
}

export function useMatches({ id, threadId }: Contact): Match[] {
  const queryKey = ['contacts', id, 'matches'];
  const { data } = useQuery({
    queryKey,
    queryFn: () => api.get<Page<Match>>(`/contacts/${id}/matches`),
    staleTime: 0,
  });
  // A visitor may give their number at any point in a chat.
  useServerEvent('message:new', ({ channel, origin, threadId: where }) => {
    const isAnonymous = channel && CHANNEL_TRAITS[channel].identityKind !== 'phone';
    if (where === threadId && origin === 'contact' && isAnonymous) void refreshQueries(queryKey);
  });
  return data?.items ?? [];
}

export function useDismissMatch(contactId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (otherId: string) => api.delete(`/contacts/${contactId}/matches/${otherId}`),
    onSuccess: refreshContacts,
  });
}

export function useMergePreview({ keepId, otherId }: MergePair): UseQueryResult<MergePreview> {
  return useQuery({
    queryKey: ['merge-preview', keepId, otherId],
    queryFn: () => api.get<MergePreview>(`/contacts/${keepId}/merge`, { params: { otherId } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useMerge(): UseMutationResult<ContactDetail, Error, MergePair> {
  return useMutation({
    mutationFn: ({ keepId, otherId }) =>
      api.post<ContactDetail>(`/contacts/${keepId}/merge`, { otherId }),
    onSuccess: kept => {
      keepContact(kept);
      toast(t('contacts.merge.done'));
    },
  });
}

/** Answers with the new contact. */
export function useSplit(contactId: string): UseMutationResult<ContactDetail, Error, string> {
  return useMutation({
    mutationFn: (identityId: string) =>
      api.post<ContactDetail>(`/contacts/${contactId}/split`, { identityId }),
    onSuccess: keepContact,
  });
}
