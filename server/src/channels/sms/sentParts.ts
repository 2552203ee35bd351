import { sql } from 'kysely';
import type { Progress } from '../../conversations/outgoing/status';
import { DAY, MINUTE } from '../../platform/clock';
import type { Context, Tx } from '../../platform/context';
import type { Receipt } from './receipts';

/** An older receipt with the same id was for some earlier text: carriers reuse their ids. */
const EARLY_RECEIPT_MS = 10 * MINUTE;
const RECEIPT_WAIT_MS = 7 * DAY;
const SWEPT_AT_ONCE = 2000;

const forgetParts = (tx: Tx, messageId: string): Promise<unknown> =>
  tx.db.deleteFrom('sentParts').where('messageId', '=', messageId).execute();

/** A text is delivered once every part is, and has failed as soon as one part has. */
export async function settleText(tx: Tx, messageId: string): Promise<Progress> {
  const parts = await tx.db
    .selectFrom('sentParts')
    .select('outcome')
    .where('messageId', '=', messageId)
    .execute();
  const outcomes = parts.map(part => part.outcome);
  const failure = outcomes.find(outcome => outcome !== null && outcome !== 'delivered');
  if (!failure && (outcomes.length === 0 || outcomes.includes(null))) return { status: 'sent' };
  await forgetParts(tx, messageId);
  if (!failure) return { status: 'delivered' };
  return { status: 'failed', failure: outcomes.includes('delivered') ? 'maybe_sent' : failure };
}

/** Ties the carrier's ids to their text, taking in any receipt that came ahead of them. */
export async function recordParts(tx: Tx, messageId: string, carrierIds: string[]): Promise<void> {
  await forgetParts(tx, messageId);
  const part = { businessId: tx.businessId, messageId, createdAt: tx.now };
  const rows = [...new Set(carrierIds)].filter(Boolean).map(carrierId => ({ ...part, carrierId }));
  if (rows.length === 0) return;
  const earlyOutcome = sql<null>`case
    when "sentParts"."messageId" is null and "sentParts"."createdAt" > ${tx.now - EARLY_RECEIPT_MS}
    then "sentParts"."outcome" end`;
  await tx.db
    .insertInto('sentParts')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('carrierId').doUpdateSet({ ...part, outcome: earlyOutcome }),
    )
    .execute();
}

/** Returns the text that the receipt is for, if that is known yet. */
export async function recordReceipt(
  { db, clock }: Context,
  { carrierId, outcome }: Receipt,
): Promise<{ businessId: string; messageId: string } | null> {
  const news = { outcome, createdAt: clock.now() };
  const { businessId, messageId } = await db
    .insertInto('sentParts')
    .values({ carrierId, ...news })
    .onConflict(conflict => conflict.column('carrierId').doUpdateSet(news))
    .returning(['businessId', 'messageId'])
    .executeTakeFirstOrThrow();
  return businessId && messageId ? { businessId, messageId } : null;
}

/** Many texts never get a receipt. They stay "sent", and their parts are dropped in time. */
export async function sweepParts({ db, clock }: Context): Promise<void> {
  const old = db
    .selectFrom('sentParts')
    .select('carrierId')
    .where('createdAt', '<', clock.now() - RECEIPT_WAIT_MS)
    .limit(SWEPT_AT_ONCE);
  await db.deleteFrom('sentParts').where('carrierId', 'in', old).execute();
}
