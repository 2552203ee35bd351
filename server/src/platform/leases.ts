import type { Context } from './context';
import { newId } from './ids';
import { CLAIM_MS, Worker } from './worker';

export type Stop = () => Promise<void> | void;

/**
 * Keeps `hold` running on exactly one server. When that server dies or loses the database,
 * another takes over within seconds.
 */
export function whileHolding(ctx: Context, name: string, hold: () => Promise<Stop> | Stop): Stop {
  const holder = newId();
  let release: Stop | undefined;

  async function letGo(): Promise<void> {
    const held = release;
    release = undefined;
    await held?.();
  }

  async function claim(): Promise<boolean> {
    // Real time: a lease is between processes, whatever the product's clock says.
    const now = Date.now();
    const lease = { holder, expiresAt: now + CLAIM_MS };
    const claimed = await ctx.db
      .insertInto('leases')
      .values({ name, ...lease })
      .onConflict(conflict =>
        conflict
          .column('name')
          .doUpdateSet(lease)
          .where(eb => eb('leases.holder', '=', holder).or('leases.expiresAt', '<', now)),
      )
      .returning('holder')
      .executeTakeFirst();
    return claimed !== undefined;
  }

  const stopRenewing = new Worker(`Holding the ${name}`, ctx.log, async () => {
    if (await claim().catch(() => false)) release ??= await hold();
    else await letGo();
  }).start();

  return async () => {
    await stopRenewing();
    await letGo();
    await ctx.db.deleteFrom('leases').where('holder', '=', holder).execute();
  };
}
