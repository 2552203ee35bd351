import type { Tx } from '../../platform/context';

/** The `answeredBy` of a message that still needs a reply. */
export const NOBODY = 'nobody';

async function reassign(
  tx: Tx,
  threadId: string,
  from: string,
  to: string,
  until = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  await tx.db
    .updateTable('messages')
    .set({ answeredBy: to })
    .where(eb => eb.and({ threadId, answeredBy: from }))
    .where('createdAt', '<=', until)
    .execute();
}

export async function oldestUnanswered(tx: Tx, threadId: string): Promise<number | null> {
  const oldest = await tx.db
    .selectFrom('messages')
    .select('createdAt')
    .where(eb => eb.and({ threadId, answeredBy: NOBODY }))
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return oldest?.createdAt ?? null;
}

export async function markAnswered(
  tx: Tx,
  threadId: string,
  answerId: string,
  until?: number,
): Promise<void> {
  await reassign(tx, threadId, NOBODY, answerId, until);
}

/** What that answer had cleared needs a reply again. Returns the thread's new `waitingSince`. */
export async function withdrawAnswer(
  tx: Tx,
  threadId: string,
  answerId: string,
): Promise<number | null> {
  await reassign(tx, threadId, answerId, NOBODY);
  return oldestUnanswered(tx, threadId);
}
