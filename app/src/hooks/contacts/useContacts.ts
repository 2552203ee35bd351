import type { Page } from '@home-care-crm/core/common/types';
import type { ContactInput } from '@home-care-crm/core/contacts/schemas';
import type { Contact, ContactDetail, ContactType } from '@home-care-crm/core/contacts/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { queryClient, refreshQueries } from '../../services/query/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const TYPING_PAUSE_MS = 150;
const LISTS = ['contacts', 'list'];

export interface ContactFilter {
  typed: string;
  type?: ContactType;
  tag?: string;
}

export const refreshContacts = (): void => void refreshQueries(['contacts']);

export function keepContact(contact: ContactDetail): void {
  queryClient.setQueryData(['contacts', contact.id], contact);
  refreshContacts();
}

export function useContactSearch({ typed, type, tag }: ContactFilter): PagedQuery<Contact> {
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  return usePagedQuery({
    key: LISTS,
    path: '/contacts',
    params: { q: q || undefined, type, tag },
    keepPrevious: true,
    keepOffline: !q && !tag,
  });
}

function seenElsewhere(contactId: string): ContactDetail | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Contact>>>({ queryKey: LISTS });
  const threads = queryClient.getQueriesData<Thread>({ queryKey: ['thread'] });
  const seen = [
    ...lists.flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? []),
    ...threads.flatMap(([, thread]) => thread?.contact ?? []),
  ].find(({ id }) => id === contactId);
  return seen && { ...seen, otherPhones: [], accounts: [] };
}

/** Until the server answers, and offline, what a list or a thread knew of them stands in. */
export function useContact(contactId: string): UseQueryResult<ContactDetail> {
  return useQuery({
    queryKey: ['contacts', contactId],
    queryFn: () => api.get<ContactDetail>(`/contacts/${contactId}`),
    placeholderData: () => seenElsewhere(contactId),
    ...KEEP_OFFLINE,
  });
}

/** The tags that the business uses, in alphabetical order. */
export function useTags(): string[] {
  const { data } = useQuery({
    queryKey: ['contacts', 'tags'],
    queryFn: () => api.get<Page<string>>('/contacts/tags'),
  });
  return data?.items ?? [];
}

/** With no id, it adds a contact. */
export function useSaveContact(
  contactId: string | undefined,
): UseMutationResult<ContactDetail, Error, ContactInput> {
  return useMutation({
    mutationFn: (input: ContactInput) =>
      contactId
        ? api.patch<ContactDetail>(`/contacts/${contactId}`, input)
        : api.post<ContactDetail>('/contacts', input),
    onSuccess: keepContact,
    meta: { showsOwnError: true },
  });
}

export function useDeleteContact(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (contactId: string) => api.delete(`/contacts/${contactId}`),
    onSuccess: (_answer, contactId) => {
      queryClient.removeQueries({ queryKey: ['contacts', contactId] });
      refreshContacts();
    },
  });
}
