import type { Page } from '@home-care-crm/core/common/types';
import type { CircleMember, Relation } from '@home-care-crm/core/contacts/circle';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { refreshContacts } from './useContacts';

interface Pair {
  contactId: string;
  otherId: string;
}

/** Those whom the contact is linked to come first. */
export function useCircle(contactId: string): UseQueryResult<CircleMember[]> {
  return useQuery({
    queryKey: ['contacts', contactId, 'circle'],
    queryFn: async () => (await api.get<Page<CircleMember>>(`/contacts/${contactId}/circle`)).items,
    ...KEEP_OFFLINE,
  });
}

export function useLink(): UseMutationResult<unknown, Error, Pair & { relation: Relation }> {
  return useMutation({
    mutationFn: ({ contactId, ...link }) => api.post(`/contacts/${contactId}/circle`, link),
    onSuccess: refreshContacts,
  });
}

export function useUnlink(): UseMutationResult<void, Error, Pair> {
  return useMutation({
    mutationFn: ({ contactId, otherId }) => api.delete(`/contacts/${contactId}/circle/${otherId}`),
    onSuccess: refreshContacts,
  });
}
