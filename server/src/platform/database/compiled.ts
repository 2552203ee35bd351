import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { inBatches } from './batches';
import type { Db, Tables } from './db';

// Building a query costs Kysely several times what running it costs SQLite, so the queries that
// every request or message needs are built once.

const cachesByEngine = new WeakMap<object, LRUCache<string | object, CompiledQuery>>();

function compileOnce(db: Db, key: string | object, build: () => Compilable): CompiledQuery {
  const { adapter } = db.getExecutor();
  const cache =
    cachesByEngine.get(adapter) ?? new LRUCache<string | object, CompiledQuery>({ max: 200 });
  cachesByEngine.set(adapter, cache);
  const compiled = cache.get(key) ?? build().compile();
  cache.set(key, compiled);
  return compiled;
}

const STAND_INS = Array.from({ length: 6 }, (_, place) => `\0argument ${place}`);

/** For a query whose shape never depends on its arguments. They may be used only as values. */
export function fixedQuery<Args extends string[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  return async (db, ...args) => {
    const compiled = compileOnce(db, build, () => build(db, ...(STAND_INS as Args)));
    const parameters = compiled.parameters.map(
      value => args[STAND_INS.indexOf(value as string)] ?? value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

/** Inserts any number of rows. Each must have the same columns as the first. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const blank = Object.fromEntries(columns.map(column => [column, null]));
  for (const batch of inBatches<Record<string, unknown>>(rows)) {
    const compiled = compileOnce(db, `${table} ${columns.join()} ${batch.length}`, () =>
      db.insertInto(table).values(batch.map(() => blank) as never),
    );
    const parameters = batch.flatMap(row => columns.map(column => row[column] ?? null));
    await db.executeQuery({ ...compiled, parameters });
  }
}
