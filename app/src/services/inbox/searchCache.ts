import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { InfiniteData } from '@tanstack/react-query';
import { matchesWords } from '../../utils/matchesWords';
import { queryClient } from '../query/queryClient';
import { rowsOf, toInboxPage, type InboxPage } from './inboxPages';

/** Offline, a search looks through the names and numbers of the rows that the device holds. */
export function searchCachedRows(typed: string): InfiniteData<InboxPage, null> {
  const digits = /\p{L}/u.test(typed) ? '' : typed.replace(/\D/g, '');
  const isMatch = ({ contact }: Thread): boolean =>
    matchesWords(contact.name, typed) || Boolean(digits && contact.phone?.includes(digits));
  const pages = queryClient
    .getQueriesData<InfiniteData<InboxPage>>({ queryKey: ['threads', { status: 'open' }] })
    .flatMap(([, list]) => list?.pages ?? []);
  const items = rowsOf(pages).filter(isMatch);
  return { pages: [toInboxPage({ items, nextCursor: null })], pageParams: [null] };
}
