import type { CallQuery } from '@home-care-crm/core/calls/schemas';
import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { Page } from '@home-care-crm/core/common/types';
import { sql } from 'kysely';
import { presentCall } from '../conversations/timeline/present';
import { isoTime } from '../platform/clock';
import type { BusinessScope } from '../platform/database/owned';
import { newestFirst, readPage } from '../platform/database/paging';
import type { CallRow } from '../platform/database/tables/calls';
import { notFound } from '../platform/errors';

const MOST_LIVE = 100;

export async function presentLoggedCalls(
  { db }: BusinessScope,
  rows: CallRow[],
): Promise<LoggedCall[]> {
  if (rows.length === 0) return [];
  const names = await db
    .selectFrom('calls')
    .innerJoin('threads', 'threads.id', 'calls.threadId')
    .innerJoin('contacts', 'contacts.id', 'threads.contactId')
    .leftJoin('users', 'users.id', 'calls.userId')
    .select(['calls.id', 'contactId', 'name as contactName', 'displayName as userName'])
    .where(
      'calls.id',
      'in',
      rows.map(row => row.id),
    )
    .execute();
  return rows.flatMap(row => {
    const named = names.find(({ id }) => id === row.id);
    if (!named) return [];
    return {
      ...presentCall(row),
      ...named,
      phone: row.phone,
      answeredAt: isoTime(row.answeredAt),
      endedAt: isoTime(row.endedAt),
      failure: row.failure,
      practice: row.practice === 1,
    };
  });
}

export async function presentLoggedCall(scope: BusinessScope, row: CallRow): Promise<LoggedCall> {
  const [call] = await presentLoggedCalls(scope, [row]);
  if (!call) throw notFound();
  return call;
}

export async function readCallLog(
  scope: BusinessScope,
  query: CallQuery,
): Promise<Page<LoggedCall>> {
  const calls = scope.db
    .selectFrom('calls')
    .selectAll()
    .where('businessId', '=', scope.businessId)
    // Literals, so that the partial index is used.
    .$if(query.filter === 'missed', all =>
      all.where('direction', '=', sql.lit('in')).where('outcome', '<>', sql.lit('answered')),
    );
  const { items, nextCursor } = await readPage(calls, newestFirst('startedAt'), query);
  return { items: await presentLoggedCalls(scope, items), nextCursor };
}

/** Those that ring or are under way, the oldest first. */
export function liveCalls({ db, businessId }: BusinessScope): Promise<CallRow[]> {
  return db
    .selectFrom('calls')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('endedAt', 'is', null)
    .orderBy('startedAt')
    .limit(MOST_LIVE)
    .execute();
}
