import type { InboxCounts, InboxView } from '@home-care-crm/core/conversations/inboxView';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../query/queryClient';
import { withoutThread, withThreadPlaced, withThreadRenewed, type InboxPage } from './inboxPages';
import { patchQuery } from './patchQuery';

export type InboxRequest = InboxView | { q: string };

export const listKey = (request: InboxRequest): [string, InboxRequest] => ['threads', request];
export const COUNTS_KEY = ['inbox-counts'];

/** A page that events have grown to this is fetched anew, so a list left open stays bounded. */
const MOST_ROWS_IN_PAGE = 300;
const MOST_REMEMBERED = 500;

/** The server's last word on recent threads, since answers and events come in either order. */
const latest = new Map<string, Thread | 'removed'>();

function remember(id: string, word: Thread | 'removed'): void {
  latest.delete(id);
  latest.set(id, word);
  const [oldest] = latest.keys();
  if (oldest && latest.size > MOST_REMEMBERED) latest.delete(oldest);
}

function patchLists(patch: (pages: InboxPage[], request: InboxRequest) => InboxPage[]): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['threads'] })) {
    const [, request] = query.queryKey as ReturnType<typeof listKey>;
    patchQuery<InfiniteData<InboxPage>>(query, list => {
      const pages = patch(list.pages, request);
      if (pages.some(page => page.items.length > MOST_ROWS_IN_PAGE)) {
        void queryClient.invalidateQueries({ queryKey: query.queryKey }, { cancelRefetch: false });
      }
      return { ...list, pages };
    });
  }
}

/** Shows a thread as it will be once the server agrees. */
export function previewThread(thread: Thread, userId: string): void {
  patchLists((pages, request) =>
    'q' in request
      ? withThreadRenewed(pages, thread)
      : withThreadPlaced(pages, thread, request, userId),
  );
}

/** Takes a thread from the server into every list, and so also takes back a preview. */
export function acceptThread({ hit: _hit, ...thread }: Thread, userId: string): void {
  const known = latest.get(thread.id);
  if (known === 'removed') return;
  const newest = known && known.version > thread.version ? known : thread;
  remember(thread.id, newest);
  previewThread(newest, userId);
}

export function dropThread(id: string): void {
  remember(id, 'removed');
  patchLists(pages => withoutThread(pages, id));
}

export function acceptCounts(changed: InboxCounts): void {
  const query = queryClient.getQueryCache().find({ queryKey: COUNTS_KEY });
  if (query) patchQuery<InboxCounts>(query, counts => ({ ...counts, ...changed }));
}

export function forgetThreads(): void {
  latest.clear();
}
