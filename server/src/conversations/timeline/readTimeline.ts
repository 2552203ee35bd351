import type { Page } from '@home-care-crm/core/common/types';
import type { TimelineQuery } from '@home-care-crm/core/conversations/messageSchemas';
import { positionOf, type TimelinePage } from '@home-care-crm/core/conversations/timeline';
import { isoTime } from '../../platform/clock';
import { findOwned, type BusinessScope } from '../../platform/database/owned';
import { newestFirst, readPage, writeCursor } from '../../platform/database/paging';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { presentMessages } from './present';

type Key = [createdAt: number, id: string];

/** A position that is no position gives a key that `readPage` refuses. */
function keyOf(position: string): Key {
  const [time = '', id] = position.split('_');
  return [id === undefined ? NaN : Date.parse(time), id ?? ''];
}

/** The page on one side of a key, in the order of reading away from it. */
async function readAway(
  { db }: BusinessScope,
  threadId: string,
  { direction, from, limit }: { direction: 'asc' | 'desc'; from?: Key; limit: number },
): Promise<Page<MessageRow>> {
  const { items, nextCursor } = await readPage(
    db.selectFrom('messages').selectAll().where('threadId', '=', threadId),
    { ...newestFirst('createdAt'), direction },
    { limit, cursor: from && writeCursor(from) },
  );
  const last = nextCursor ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? positionOf({ id: last.id, createdAt: isoTime(last.createdAt) }) : null,
  };
}

/** A key just before the item or time to open at. An item that is gone gives none. */
async function middleOf(
  scope: BusinessScope,
  { aroundId, aroundTime }: TimelineQuery,
): Promise<Key | undefined> {
  if (aroundTime) return [Date.parse(aroundTime), ''];
  const item = aroundId ? await findOwned(scope, 'messages', aroundId) : undefined;
  return item && [item.createdAt, item.id.slice(0, -1)];
}

export async function readTimeline(
  scope: BusinessScope,
  threadId: string,
  query: TimelineQuery,
): Promise<TimelinePage> {
  const { cursor, newerThan, limit } = query;
  const middle = await middleOf(scope, query);
  const read = (
    direction: 'asc' | 'desc',
    from: Key | undefined,
    share = 1,
  ): Promise<Page<MessageRow>> =>
    readAway(scope, threadId, { direction, from, limit: Math.ceil(limit * share) });

  let older: Page<MessageRow> = { items: [], nextCursor: newerThan ?? null };
  let newer: Page<MessageRow> = { items: [], nextCursor: cursor ?? null };
  if (cursor) older = await read('desc', keyOf(cursor));
  else if (newerThan) newer = await read('asc', keyOf(newerThan));
  else if (middle)
    [older, newer] = [await read('desc', middle, 0.5), await read('asc', middle, 0.5)];
  else older = await read('desc', undefined);

  const items = await presentMessages(scope.db, [...newer.items.reverse(), ...older.items]);
  return { items, nextCursor: older.nextCursor, newerCursor: newer.nextCursor };
}
