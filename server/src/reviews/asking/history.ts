import { INVITE_GAP_MS } from '@home-care-crm/core/reviews/invites';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { belongsToLine, type Reading } from '../scope';

// Conditions and values about the row `contacts` of an outer query.

/** Only a text that surely did not reach them leaves the 30 days unused. */
function mayHaveReached(scope: Reading): RawBuilder<SqlBool> {
  return sql`("asked"."status" <> 'failed' or "asked"."failure" = 'maybe_sent')
    and ${belongsToLine(scope, 'asked')}`;
}

/** Their own invitations, and those that went to any of their numbers under another contact. */
function invitations(scope: Reading): RawBuilder<unknown> {
  return sql`
    select "asked"."status", "asked"."sentAt" from "reviewInvites" as "asked"
    where "asked"."contactId" = "contacts"."id" and ${mayHaveReached(scope)}
    union all
    select "asked"."status", "asked"."sentAt" from "identities" as "held"
    cross join "reviewInvites" as "asked"
    where "held"."contactId" = "contacts"."id" and "asked"."phone" = "held"."address"
      and "asked"."businessId" || '' = "held"."businessId" and ${mayHaveReached(scope)}`;
}

/** Stands for the time of an invitation that is still queued, however long it has waited. */
export const STILL_QUEUED = Number.MAX_SAFE_INTEGER;

export function lastAskedAt(scope: Reading): RawBuilder<number | null> {
  return sql`(
    select max(case when "status" = 'queued' then ${sql.lit(STILL_QUEUED)} else "sentAt" end)
    from (${invitations(scope)}) as "invitations")`;
}

export function lastReviewedAt(scope: Reading): RawBuilder<number | null> {
  return sql`(
    select max("postedAt") from "reviews"
    where "reviews"."threadId" = "contacts"."threadId" and ${belongsToLine(scope, 'reviews')})`;
}

export const pauseCause = sql`(
  select "cause" from "reviewPauses" where "reviewPauses"."contactId" = "contacts"."id")`;

/** Narrows a long list. Whether one person may be asked is for `obstacleFor` to say. */
export function seemsAskable(
  scope: Reading,
  askedBefore = scope.now - INVITE_GAP_MS,
): RawBuilder<SqlBool> {
  return sql`("contacts"."phone" is not null and "contacts"."optOutBy" is null
    and ${belongsToLine(scope, 'contacts')} and ${pauseCause} is null
    and coalesce(${lastAskedAt(scope)}, 0) <= ${askedBefore})`;
}
