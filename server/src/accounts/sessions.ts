import { MINUTE } from '../platform/clock';
import type { Actor, Context, Tx } from '../platform/context';
import { fixedQuery } from '../platform/database/compiled';
import { findOwned } from '../platform/database/owned';
import type { SessionRow } from '../platform/database/tables/accounts';
import { unauthorized } from '../platform/errors';
import { defineHook } from '../platform/hooks';
import { newId } from '../platform/ids';
import { sessionRoom } from '../platform/realtime/rooms';
import { readToken, TOKEN_LIFE_MS } from './tokens';

/** Two tabs may refresh at once. */
const ROTATION_GRACE_MS = MINUTE;

export async function openSession(tx: Tx, userId: string): Promise<SessionRow> {
  const session: SessionRow = {
    id: newId(),
    businessId: tx.businessId,
    userId,
    generation: 0,
    confirmedAt: tx.now,
    expiresAt: tx.now + TOKEN_LIFE_MS.refresh,
  };
  await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<', tx.now)
    .execute();
  await tx.db.insertInto('sessions').values(session).execute();
  return session;
}

/** Announced once the session, and whatever hangs on it, is gone. */
export const sessionEnded = defineHook<{ userId: string }>();

/** Their tokens and sockets stop at once. */
export async function endSessions(
  tx: Tx,
  which: { id: string } | { userId: string },
  keptId = '',
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where(eb => eb.and(which))
    .where('id', '!=', keptId)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of ended) {
    await sessionEnded.announce(tx, { userId });
    tx.afterCommit(() => tx.ctx.io.in(sessionRoom(id)).disconnectSockets(true));
  }
}

/**
 * The token before the current one works until its successor has been used, because the answer
 * that carried the successor may have been lost. After that, its use is a sign of theft.
 */
async function rotate(tx: Tx, session: SessionRow, presented: number): Promise<SessionRow | null> {
  const { id, generation, confirmedAt } = session;
  if (presented === generation) {
    const expiresAt = tx.now + TOKEN_LIFE_MS.refresh;
    const next = { generation: generation + 1, confirmedAt: null, expiresAt };
    await tx.db.updateTable('sessions').set(next).where('id', '=', id).execute();
    return { ...session, ...next };
  }
  const inGrace = confirmedAt === null || tx.now - confirmedAt < ROTATION_GRACE_MS;
  if (presented === generation - 1 && inGrace) return session;
  await endSessions(tx, { id });
  return null;
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<SessionRow> {
  const { businessId, sessionId, generation } = await readToken(ctx, 'refresh', refreshToken);
  const refreshed = await ctx.write(businessId, async tx => {
    const session = await findOwned(tx, 'sessions', sessionId);
    return session && rotate(tx, session, generation);
  });
  if (!refreshed) throw unauthorized();
  return refreshed;
}

const sessionWithUser = fixedQuery((db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'role', 'displayName', 'generation', 'confirmedAt'])
    .where('sessions.id', '=', sessionId),
);

/** Reads the session on every request, so that a removal or a new role applies at once. */
export async function authenticate(ctx: Context, accessToken: string): Promise<Actor> {
  const { sessionId, businessId, generation } = await readToken(ctx, 'access', accessToken);
  const [found] = await sessionWithUser(ctx.db, sessionId);
  if (!found) throw unauthorized();
  if (found.confirmedAt === null && found.generation === generation) {
    await ctx.db
      .updateTable('sessions')
      .set({ confirmedAt: ctx.clock.now() })
      .where(eb => eb.and({ id: sessionId, generation }))
      .execute();
  }
  const { userId, role, displayName } = found;
  return { businessId, sessionId, userId, role, displayName };
}
