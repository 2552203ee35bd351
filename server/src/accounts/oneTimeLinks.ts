import type { OneTimeLink } from '@home-care-crm/core/accounts/types';
import { DAY, isoTime } from '../platform/clock';
import type { Context, Tx } from '../platform/context';
import type { OneTimeLinkRow, UserRow } from '../platform/database/tables/accounts';
import { Refusal } from '../platform/errors';
import { digestOf, newId, newToken } from '../platform/ids';

const LINK_KINDS = { join: { lifeMs: 7 * DAY }, reset: { lifeMs: DAY } };
type LinkKind = keyof typeof LINK_KINDS;
type LinkSubject = Pick<OneTimeLinkRow, 'email' | 'role' | 'userId' | 'issuedBy'>;

const kindOf = (link: LinkSubject): LinkKind => (link.userId ? 'reset' : 'join');

const linkSpent = (): Refusal =>
  new Refusal(422, 'link_spent', {
    en: 'This link has been used or has expired. Ask your admin for a new one.',
    es: 'Este enlace ya se usó o caducó. Pide uno nuevo a tu administrador.',
  });

/** Replaces any earlier link for that e-mail. */
export async function issueLink(tx: Tx, subject: LinkSubject): Promise<OneTimeLink> {
  const kind = kindOf(subject);
  const token = newToken();
  const expiresAt = tx.now + LINK_KINDS[kind].lifeMs;
  const link = { ...subject, id: newId(), tokenDigest: digestOf(token), expiresAt };
  await tx.db
    .insertInto('oneTimeLinks')
    .values({ ...link, businessId: tx.businessId })
    .onConflict(conflict => conflict.columns(['businessId', 'email']).doUpdateSet(link))
    .execute();
  tx.emit('records:changed', { key: ['staff'] });
  const url = `${tx.ctx.origin}/app/${kind}?token=${token}`;
  return { token, url, expiresAt: isoTime(expiresAt) };
}

export function issueResetLink(
  tx: Tx,
  { id, email, role }: UserRow,
  issuedBy: string | null = null,
): Promise<OneTimeLink> {
  return issueLink(tx, { email, role, userId: id, issuedBy });
}

/** Someone who is no longer an admin could otherwise come back in by a link that they kept. */
export async function voidLinksIssuedBy({ db, businessId }: Tx, issuedBy: string): Promise<void> {
  await db
    .deleteFrom('oneTimeLinks')
    .where(eb => eb.and({ businessId, issuedBy }))
    .execute();
}

export async function findLink(
  ctx: Context,
  token: string,
  kind?: LinkKind,
): Promise<OneTimeLinkRow> {
  const link = await ctx.db
    .selectFrom('oneTimeLinks')
    .selectAll()
    .where('tokenDigest', '=', digestOf(token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirstOrThrow(linkSpent);
  if (kind && kindOf(link) !== kind) throw linkSpent();
  return link;
}

export async function spendLink(tx: Tx, link: OneTimeLinkRow): Promise<void> {
  await tx.db
    .deleteFrom('oneTimeLinks')
    .where('id', '=', link.id)
    .returning('id')
    .executeTakeFirstOrThrow(linkSpent);
  tx.emit('records:changed', { key: ['staff'] });
}
