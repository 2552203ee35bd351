import type { Page } from '@home-care-crm/core/common/types';
import {
  belongsInView,
  compareInView,
  type InboxView,
} from '@home-care-crm/core/conversations/inboxView';
import type { Thread } from '@home-care-crm/core/conversations/thread';

export interface InboxPage extends Page<Thread> {
  /**
   * The last row as it was fetched, which is where the cursor points; null on the last page.
   * It bounds the page even after that row has moved or gone.
   */
  edge: Thread | null;
}

export function toInboxPage(page: Page<Thread>): InboxPage {
  return { ...page, edge: page.nextCursor ? (page.items.at(-1) ?? null) : null };
}

/** A row that moved between two fetches is in both pages until its event comes. */
export function rowsOf(pages: InboxPage[]): Thread[] {
  return [...new Map(pages.flatMap(page => page.items).map(row => [row.id, row])).values()];
}

export function withoutThread(pages: InboxPage[], id: string): InboxPage[] {
  return pages.map(page =>
    page.items.some(row => row.id === id)
      ? { ...page, items: page.items.filter(row => row.id !== id) }
      : page,
  );
}

/** Puts a thread where a fresh fetch would. One that sorts past the loaded pages is left out. */
export function withThreadPlaced(
  pages: InboxPage[],
  thread: Thread,
  view: InboxView,
  userId: string,
): InboxPage[] {
  const isNewer = (row: Thread): boolean => row.id === thread.id && row.version > thread.version;
  if (pages.some(page => page.items.some(isNewer))) return pages;

  const others = withoutThread(pages, thread.id);
  if (!belongsInView(thread, view, userId)) return others;
  const inOrder = (first: Thread, second: Thread): number => compareInView(view, first, second);
  const home = others.find(({ edge }) => !edge || inOrder(thread, edge) <= 0);
  return others.map(page =>
    page === home ? { ...page, items: [...page.items, thread].sort(inOrder) } : page,
  );
}

/** Search results keep their order and what was found in them. */
export function withThreadRenewed(pages: InboxPage[], thread: Thread): InboxPage[] {
  const renew = (row: Thread): Thread =>
    row.id === thread.id && row.version <= thread.version ? { ...thread, hit: row.hit } : row;
  return pages.map(page => ({ ...page, items: page.items.map(renew) }));
}
