import type { Context } from '../context';

/** On PostgreSQL, carries events to the sockets of the other servers. */
export async function shareEventsAcrossServers({ pool, io, log }: Context): Promise<void> {
  if (!pool) return;
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  const { rows } = await pool.query<{ name: string }>('select current_schema() as name');
  io.adapter(
    createAdapter(pool, {
      // Notifications reach the whole database, which may hold other installations.
      channelPrefix: rows[0]?.name,
      tableName: 'large_events',
      errorHandler: err => log.warn({ err }, 'An event did not reach the other servers'),
    }),
  );
}
