import type { Pool } from 'pg';
import type { Context } from '../context';
import { businessRoom } from './rooms';

export type Published = [name: string, payload: object];

const BETWEEN_SERVERS = 'business-events';

/** A command has no adapter. Clients learn of its changes from the heartbeat. */
const sharing = new WeakSet<Context>();

function emitHere({ io }: Context, businessId: string, events: Published[]): void {
  const staff = io.local.to(businessRoom(businessId));
  for (const [name, payload] of events) staff.emit(name, payload);
}

/** Sends one commit's events. The adapter's own broadcast would not keep their order. */
export function publishEvents(ctx: Context, businessId: string, events: Published[]): void {
  if (events.length === 0) return;
  emitHere(ctx, businessId, events);
  if (sharing.has(ctx)) ctx.io.serverSideEmit(BETWEEN_SERVERS, businessId, events);
}

/** The adapter never gives back a connection that it lost, which would drain the pool. */
function returningLostClients(pool: Pool): Pool {
  return {
    query: pool.query.bind(pool),
    async connect() {
      const client = await pool.connect();
      return client.once('end', () => client.release(true));
    },
  } as Pool;
}

/** On PostgreSQL, carries events to the sockets of the other servers. */
export async function shareEventsAcrossServers(ctx: Context): Promise<void> {
  const { pool, io, log } = ctx;
  if (!pool) return;
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  const { rows } = await pool.query<{ name: string }>('select current_schema() as name');
  io.adapter(
    createAdapter(returningLostClients(pool), {
      // Notifications reach the whole database, which may hold other installations.
      channelPrefix: rows[0]?.name,
      tableName: 'large_events',
      errorHandler: err => log.warn({ err }, 'An event did not reach the other servers'),
    }),
  );
  sharing.add(ctx);
  io.on(BETWEEN_SERVERS, (businessId: string, events: Published[]) =>
    emitHere(ctx, businessId, events),
  );
}
