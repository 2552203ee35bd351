import {
  LINE_STATES,
  type LineKind,
  type LineState,
  type LineStates,
} from '@home-care-crm/core/lines/lineState';
import { perServer, type Context } from '../../platform/context';
import type { BusinessRow } from '../../platform/database/tables/accounts';

const SETTING_OF: Record<LineKind, string> = { text: 'SMPP_URL', voice: 'SIP_URL' };

const reports = perServer(() => ({ last: Promise.resolve() }));

async function storeState(ctx: Context, kind: LineKind, state: LineState): Promise<void> {
  const changed = await ctx.db
    .insertInto('lineStates')
    .values({ kind, state })
    .onConflict(conflict =>
      conflict.column('kind').doUpdateSet({ state }).where('lineStates.state', '<>', state),
    )
    .returning('kind')
    .executeTakeFirst();
  if (!changed) return;

  const level = state === 'up' || state === 'connecting' ? 'info' : 'warn';
  ctx.log[level](`The ${kind} line (${SETTING_OF[kind]}): ${LINE_STATES[state].en}`);
  const served = await ctx.db.selectFrom('givenNumbers').select('businessId').distinct().execute();
  for (const { businessId } of served) {
    await ctx.write(businessId, tx =>
      Promise.resolve(tx.emit('records:changed', { key: ['lines'] })),
    );
  }
}

/** Tells the log, the other servers and the apps how a line stands. It never rejects. */
export function reportLine(ctx: Context, kind: LineKind, state: LineState): Promise<void> {
  const inOrder = reports(ctx);
  inOrder.last = inOrder.last
    .then(() => storeState(ctx, kind, state))
    .catch((err: unknown) => ctx.log.error({ err }, "Storing a line's state failed"));
  return inOrder.last;
}

export async function readLineStates(ctx: Context, { line }: BusinessRow): Promise<LineStates> {
  if (line === null) return { text: null, voice: null };
  if (line === 'practice') return { text: 'up', voice: 'up' };
  const stored = await ctx.db.selectFrom('lineStates').selectAll().execute();
  const stateOf = (kind: LineKind): LineState =>
    ctx.settings.environment[SETTING_OF[kind]]
      ? (stored.find(row => row.kind === kind)?.state ?? 'connecting')
      : 'not_set_up';
  return { text: line === 'connector' ? 'up' : stateOf('text'), voice: stateOf('voice') };
}
