import {
  CHAT_CHANGED,
  VISITOR_NAMESPACE,
  type VisitorPresence,
} from '@home-care-crm/core/chat/types';
import { idField } from '@home-care-crm/core/common/fields';
import { object } from 'yup';
import { identitiesOf } from '../../contacts/identities';
import { isoTime, SECOND } from '../../platform/clock';
import type { Context, Tx } from '../../platform/context';
import type { Db } from '../../platform/database/db';
import { findOwned } from '../../platform/database/owned';
import type { IdentityRow } from '../../platform/database/tables/contacts';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { checked } from '../../platform/http/route';
import { requireVisitor, WIDGET_SOURCE } from './visitors';

/** Covers a move to the site's next page, and the pauses of a widget that has to poll. */
const GRACE_MS = 15 * SECOND;
const NOTED_EVERY_MS = 4 * SECOND;

const handshakeSchema = object({ agency: idField().required(), token: idField().required() });

export function tellVisitor(tx: Tx, { identityId }: MessageRow): void {
  if (!identityId) return;
  tx.afterCommit(() => tx.ctx.io.of(VISITOR_NAMESPACE).to(identityId).emit(CHAT_CHANGED));
}

async function lastSeen(db: Db, visitor: IdentityRow): Promise<number> {
  const visit = await db
    .selectFrom('chatVisits')
    .select('lastSeenAt')
    .where('identityId', '=', visitor.id)
    .executeTakeFirst();
  return Math.max(visit?.lastSeenAt ?? 0, visitor.lastHeardAt ?? 0);
}

/** The visitor's widget showed a sign of life. Staff are told if it had been silent. */
export async function noteVisit(ctx: Context, visitor: IdentityRow): Promise<void> {
  const silence = ctx.clock.now() - (await lastSeen(ctx.db, visitor));
  if (silence < NOTED_EVERY_MS) return;
  await ctx.write(visitor.businessId, async tx => {
    if (!(await findOwned(tx, 'identities', visitor.id))) return;
    await tx.db
      .insertInto('chatVisits')
      .values({ identityId: visitor.id, businessId: tx.businessId, lastSeenAt: tx.now })
      .onConflict(conflict => conflict.column('identityId').doUpdateSet({ lastSeenAt: tx.now }))
      .execute();
    const contact = silence >= GRACE_MS && (await findOwned(tx, 'contacts', visitor.contactId));
    if (contact) tx.emit('records:changed', { key: ['visitor', contact.threadId] });
  });
}

async function isConnected({ io }: Context, { id }: IdentityRow): Promise<boolean> {
  const visitors = io.of(VISITOR_NAMESPACE);
  if (visitors.adapter.rooms.has(id)) return true;
  // A server that does not answer has lost its visitors too.
  const elsewhere = await visitors
    .in(id)
    .fetchSockets()
    .catch(() => []);
  return elsewhere.length > 0;
}

/** The contact's web chats, the last heard from first. */
export async function visitorsOf(ctx: Context, contactId: string): Promise<VisitorPresence[]> {
  const visitors = (await identitiesOf(ctx.db, contactId))
    .filter(({ source }) => source === WIDGET_SOURCE)
    .sort((first, second) => (second.lastHeardAt ?? 0) - (first.lastHeardAt ?? 0));
  return Promise.all(
    visitors.map(async visitor => {
      const seenAt = await lastSeen(ctx.db, visitor);
      const present = ctx.clock.now() - seenAt < GRACE_MS || (await isConnected(ctx, visitor));
      return { present, lastSeenAt: isoTime(seenAt), claimedPhone: visitor.claimedPhone };
    }),
  );
}

/** Visitors have a namespace of their own, in which nothing is ever sent but `CHAT_CHANGED`. */
export function serveVisitorSockets(ctx: Context): void {
  async function identify(auth: unknown): Promise<IdentityRow> {
    const { agency, token } = checked(handshakeSchema, auth);
    return requireVisitor({ db: ctx.db, businessId: agency }, token);
  }

  const visitors = ctx.io.of(VISITOR_NAMESPACE);
  visitors.use((socket, next) => {
    identify(socket.handshake.auth).then(
      visitor => {
        socket.data = visitor;
        next();
      },
      () => next(new Error('unauthorized')),
    );
  });
  visitors.on('connection', socket => {
    const visitor = socket.data as IdentityRow;
    void socket.join(visitor.id);
    socket.on('disconnect', reason => {
      if (reason === 'server shutting down') return;
      noteVisit(ctx, visitor).catch((err: unknown) =>
        ctx.log.warn({ err }, 'A visit was not noted'),
      );
    });
  });
}
