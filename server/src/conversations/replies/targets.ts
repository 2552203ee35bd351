import { CHANNEL_TRAITS, CHANNELS, type Channel } from '@home-care-crm/core/conversations/channels';
import type { ReplyBlock, ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';
import { identitiesOf } from '../../contacts/identities';
import type { Tx } from '../../platform/context';
import type { BusinessRow } from '../../platform/database/tables/accounts';
import type { ContactRow, IdentityRow } from '../../platform/database/tables/contacts';
import type { TransportName } from '../../platform/database/tables/conversations';

export interface RoutedTarget extends ReplyTarget {
  transport: TransportName | null;
  heardAt: number;
}

type Scope = Pick<Tx, 'ctx' | 'db' | 'business'>;

const MOST_REVIEWS = 20;

/** Why this person cannot be texted, if so. */
export function textingBlock(business: BusinessRow, contact: ContactRow): ReplyBlock | null {
  if (!business.line) return 'no_business_number';
  if (contact.optOutBy) return 'opted_out';
  if (contact.practice && business.line !== 'practice') return 'practice_only';
  return contact.phone ? null : 'no_phone';
}

function targetFor(scope: Scope, contact: ContactRow, identity?: IdentityRow): RoutedTarget {
  const kind = identity?.kind ?? 'phone';
  const channel = CHANNELS.find(name => CHANNEL_TRAITS[name].identityKind === kind) as Channel;
  const { isTexting, carriesFiles } = CHANNEL_TRAITS[channel];
  const phone = isTexting ? (identity?.address ?? null) : null;
  const transport = isTexting ? scope.business.line : (identity?.transport ?? null);
  const readOnly = transport ? null : 'read_only';
  // Among numbers never heard from, the main one comes first; then other channels.
  const unheard = phone === contact.phone ? 1 : 0;
  return {
    channel,
    identityId: identity?.id ?? null,
    replyToId: null,
    phone,
    sourceName: identity?.sourceName ?? null,
    displayName: identity?.displayName ?? null,
    url: null,
    carriesFiles: carriesFiles && !!transport && !!scope.ctx.transports[transport]?.carriesFiles,
    block: isTexting ? textingBlock(scope.business, { ...contact, phone }) : readOnly,
    transport,
    heardAt: identity?.lastHeardAt ?? unheard,
  };
}

/** Each review is its own target, answered through its author's identity. */
async function reviewTargets(
  { db }: Scope,
  threadId: string,
  authors: RoutedTarget[],
): Promise<RoutedTarget[]> {
  if (authors.length === 0) return [];
  const reviews = await db
    .selectFrom('reviews')
    .innerJoin('messages', 'messages.reviewId', 'reviews.id')
    .select(['messages.id', 'identityId', 'url', 'canReply', 'postedAt'])
    .where('reviews.threadId', '=', threadId)
    .orderBy('postedAt', 'desc')
    .limit(MOST_REVIEWS)
    .execute();
  return reviews.flatMap(({ id, identityId, url, canReply, postedAt }) => {
    const author = authors.find(target => target.identityId === identityId);
    const block = canReply ? (author?.block ?? null) : 'read_only';
    return author ? [{ ...author, replyToId: id, url, block, heardAt: postedAt }] : [];
  });
}

/** Wherever this person can be written to, the last heard from first. Texting is always listed. */
export async function replyTargets(scope: Scope, contact: ContactRow): Promise<RoutedTarget[]> {
  const identities = (await identitiesOf(scope.db, contact.id)).reverse();
  const targets = identities.map(identity => targetFor(scope, contact, identity));
  if (!targets.some(({ phone }) => phone)) targets.push(targetFor(scope, contact));
  const authors = targets.filter(({ channel }) => CHANNEL_TRAITS[channel].isPublic);
  return [
    ...targets.filter(target => !authors.includes(target)),
    ...(await reviewTargets(scope, contact.threadId, authors)),
  ].sort((first, second) => second.heardAt - first.heardAt);
}
