import pg from 'pg';
import type { Log } from '../log';

const CONNECT_TIMEOUT_MS = 5000;

export function postgresPool(connectionString: string, log: Log): pg.Pool {
  const types = new pg.TypeOverrides();
  // Times and counts are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  pool.on('error', err => log.warn({ err }, 'A database connection was lost'));
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}
