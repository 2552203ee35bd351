import { CONTACT_TYPES } from '@home-care-crm/core/contacts/types';
import { CHANNELS, type Channel } from '@home-care-crm/core/conversations/channels';
import type { InboxQuery } from '@home-care-crm/core/conversations/inboxSchemas';
import type { InboxFilter } from '@home-care-crm/core/conversations/inboxView';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RouteCall, SignedInCall } from '../../platform/http/route';
import { channelBit } from './present';

export type InboxCall = SignedInCall & RouteCall<string, InboxQuery>;

const EVERY_MIX = Array.from({ length: 2 ** CHANNELS.length }, (_, bits) => bits);

const mixesWith = (channel?: Channel): number[] =>
  channel ? EVERY_MIX.filter(bits => bits & channelBit(channel)) : EVERY_MIX;

/** The server's twin of `belongsInView`. With no status, any listed thread passes. */
export function viewCondition(
  { filter, status, channel, type }: InboxQuery,
  userId: string,
): RawBuilder<SqlBool> {
  const filters: Record<InboxFilter, RawBuilder<unknown>> = {
    all: sql``,
    unread: sql`and "unreadSince" is not null`,
    'needs-reply': sql`and "waitingSince" is not null`,
    mine: sql`and "assigneeId" = ${userId}`,
  };
  // Naming every type and mix of channels turns the narrowing into a few short index ranges.
  const narrowing =
    (channel ?? type)
      ? sql`and "contactType" in (${sql.join(type ? [type] : CONTACT_TYPES)})
          and "channelBits" in (${sql.raw(mixesWith(channel).join())})`
      : sql``;
  const folder = status ? sql`"folder" = ${status}` : sql`"folder" is not null`;
  return sql`${folder} ${filters[filter]} ${narrowing}`;
}
