import type { Page } from '@home-care-crm/core/common/types';
import type { InviteBatch, InviteStatus, ReviewInvite } from '@home-care-crm/core/reviews/invites';
import type { InviteFilter, InviteQuery } from '@home-care-crm/core/reviews/schemas';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isoTime } from '../../platform/clock';
import { mapPage, newestFirst, readPage } from '../../platform/database/paging';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { ReviewInviteRow } from '../../platform/database/tables/reviews';
import { contactMatcher } from '../../search/findContacts';
import { presentPerson } from '../asking/standing';
import { belongsToLine, type Reading } from '../scope';

const MOST_BATCHES = 10;

const FILTERS: Record<InviteFilter, RawBuilder<SqlBool>> = {
  queued: sql`"status" = 'queued' and "clickedAt" is null`,
  sent: sql`"status" || '' in ('sent', 'delivered') and "clickedAt" is null and "reviewId" is null`,
  failed: sql`"status" = 'failed' and "clickedAt" is null`,
  clicked: sql`"clickedAt" is not null`,
  reviewed: sql`"reviewId" is not null`,
};

/** The outgoing door puts a text off when the send window shuts before its turn. */
const putOffUntil = sql<number | null>`(
  select "sendAt" from "messages"
  where "reviewInvites"."status" = 'queued' and "messages"."id" = "reviewInvites"."messageId")`;

function statusOf({ status, clickedAt }: ReviewInviteRow): InviteStatus {
  if (clickedAt !== null) return 'clicked';
  return status === 'queued' || status === 'failed' ? status : 'sent';
}

interface Related {
  contact?: ContactRow;
  review?: ReviewInvite['review'];
}

export function presentInvite(row: ReviewInviteRow, { contact, review }: Related): ReviewInvite {
  const { id, contactId, messageId, batchId, failure } = row;
  return {
    ...{ id, contactId, messageId, batchId, failure },
    contact: contact ? presentPerson(contact) : null,
    status: statusOf(row),
    delivered: row.status === 'delivered' || row.clickedAt !== null,
    sentAt: isoTime(row.sentAt),
    clickedAt: isoTime(row.clickedAt),
    review: review ?? null,
    createdAt: isoTime(row.createdAt),
  };
}

export async function listInvites(scope: Reading, query: InviteQuery): Promise<Page<ReviewInvite>> {
  const { db } = scope;
  const matches = await contactMatcher(scope, query.q);
  const invites = db
    .selectFrom('reviewInvites')
    .selectAll()
    .select(putOffUntil.as('putOffUntil'))
    .where(matches('reviewInvites.contactId', 'reviewInvites.businessId'))
    .where(belongsToLine(scope, 'reviewInvites'))
    .where(query.status ? FILTERS[query.status] : sql<SqlBool>`1 = 1`);
  const page = await readPage(invites, newestFirst('createdAt'), query);

  // The empty id matches nothing, and keeps each list from being empty.
  const idsIn = (column: 'contactId' | 'reviewId'): string[] => [
    '',
    ...page.items.flatMap(row => row[column] ?? []),
  ];
  const contacts = await db
    .selectFrom('contacts')
    .selectAll()
    .where('id', 'in', idsIn('contactId'))
    .execute();
  const reviews = await db
    .selectFrom('reviews')
    .select(['id', 'rating', 'source'])
    .where('id', 'in', idsIn('reviewId'))
    .execute();
  return mapPage(page, row =>
    presentInvite(
      { ...row, sentAt: Math.max(row.sentAt, row.putOffUntil ?? 0) },
      {
        contact: contacts.find(({ id }) => id === row.contactId),
        review: reviews.find(({ id }) => id === row.reviewId),
      },
    ),
  );
}

/** Oldest first, which is the order in which they leave. */
export async function listBatches({ db, businessId }: Reading): Promise<InviteBatch[]> {
  const waiting = db
    .selectFrom('reviewInvites')
    .select(['batchId', sql<number>`count(*)`.as('queued'), sql<string>`min("id")`.as('nextId')])
    .where(eb => eb.and({ businessId, status: 'queued' }))
    .groupBy('batchId')
    .orderBy('batchId')
    .limit(MOST_BATCHES);
  const batches = await db
    .selectFrom(waiting.as('waiting'))
    .innerJoin('reviewInvites', 'reviewInvites.id', 'waiting.nextId')
    .select([
      'waiting.batchId as id',
      'queued',
      sql<number>`coalesce(${putOffUntil}, "sentAt")`.as('nextAt'),
      sql<number>`(select count(*) from "reviewInvites" as "whole"
        where "whole"."batchId" = "waiting"."batchId")`.as('total'),
    ])
    .orderBy('waiting.batchId')
    .execute();
  return batches.map(batch => ({ ...batch, nextAt: isoTime(batch.nextAt) }));
}
