import { ASKING_KEY, INVITES_KEY } from '@home-care-crm/core/reviews/queryKeys';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context, Tx } from '../platform/context';
import { getBusiness, type BusinessScope } from '../platform/database/owned';

/** A transaction, or as much of one as reading needs. */
export type Reading = Pick<Tx, 'ctx' | 'db' | 'businessId' | 'business' | 'now'>;

export async function reading(call: BusinessScope & { ctx: Context }): Promise<Reading> {
  const { ctx, db, businessId } = call;
  return { ctx, db, businessId, business: await getBusiness(call), now: ctx.clock.now() };
}

/** What the practice line made counts only while the business is on it. */
export function belongsToLine({ business }: Reading, table: string): RawBuilder<SqlBool> {
  return business.line === 'practice' ? sql`1 = 1` : sql`${sql.ref(`${table}.practice`)} = 0`;
}

const toldIn = new WeakMap<Tx, Set<string[]>>();

/** Once a transaction, however many rows it changes. */
function tellOnce(tx: Tx, key: string[]): void {
  const told = toldIn.get(tx) ?? new Set();
  if (!told.has(key)) tx.emit('records:changed', { key });
  toldIn.set(tx, told.add(key));
}

export const invitesChanged = (tx: Tx): void => tellOnce(tx, INVITES_KEY);
export const askingChanged = (tx: Tx): void => tellOnce(tx, ASKING_KEY);
