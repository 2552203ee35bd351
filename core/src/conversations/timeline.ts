import type { BusinessEvents } from '../common/events';
import type { Page } from '../common/types';
import type { Message } from './message';

/** Newest first. `nextCursor` leads to older items, `newerCursor` to newer ones. */
export interface TimelinePage extends Page<Message> {
  newerCursor: string | null;
}

/** Where an item stands in its thread. Positions sort as text, and serve as cursors. */
export const positionOf = ({ createdAt, id }: Pick<Message, 'createdAt' | 'id'>): string =>
  `${createdAt}_${id}`;

export type TimelineChange =
  { put: Message } | { status: BusinessEvents['message:status'] } | { remove: string };

const newestFirst = (first: Message, second: Message): number =>
  positionOf(first) < positionOf(second) ? 1 : -1;

/** Adds what is new and keeps the higher version of what is not, so order of arrival is moot. */
function mergeItems(known: Message[], heard: Message[]): Message[] {
  const byId = new Map(known.map(item => [item.id, item]));
  const news = heard.filter(item => item.version > (byId.get(item.id)?.version ?? -1));
  for (const item of news) byId.set(item.id, item);
  return news.length === 0 ? known : [...byId.values()].sort(newestFirst);
}

/** An item beyond a loaded stretch stays out of it: the pages between have not been fetched. */
function isWithin({ nextCursor, newerCursor }: TimelinePage, item: Message): boolean {
  const position = positionOf(item);
  return position >= (nextCursor ?? position) && position <= (newerCursor ?? position);
}

export function applyChange(stretch: TimelinePage, change: TimelineChange): TimelinePage {
  if ('remove' in change) {
    return { ...stretch, items: stretch.items.filter(({ id }) => id !== change.remove) };
  }
  if ('status' in change) {
    const { id, status, failure, version } = change.status;
    const known = stretch.items.find(item => item.id === id);
    return known ? applyChange(stretch, { put: { ...known, status, failure, version } }) : stretch;
  }
  const items = mergeItems(stretch.items, [change.put]);
  if (items === stretch.items) return stretch;
  return { ...stretch, items: items.filter(item => isWithin(stretch, item)) };
}

/** Joins the page that was fetched from one of the stretch's two cursors. */
export function joinPage(
  stretch: TimelinePage,
  cursor: 'nextCursor' | 'newerCursor',
  page: TimelinePage,
): TimelinePage {
  return { ...stretch, items: mergeItems(stretch.items, page.items), [cursor]: page[cursor] };
}

export function newestPart(stretch: TimelinePage, count: number): TimelinePage {
  const oldestKept = stretch.items[count - 1];
  if (!oldestKept || stretch.items.length === count) return stretch;
  return { ...stretch, items: stretch.items.slice(0, count), nextCursor: positionOf(oldestKept) };
}
