import type { PageQuery } from '@home-care-crm/core/common/fields';
import type { Page } from '@home-care-crm/core/common/types';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { badInput } from '../errors';

export type SortKey = string | number;

export interface PageOrder<Row, Column extends string = string> {
  /** The last must be unique. */
  columns: Column[];
  direction: 'asc' | 'desc';
  keyOf(row: Row): SortKey[];
  /** Whether each column holds text or a number; a cursor must agree. */
  kinds: ('string' | 'number')[];
}

const BAD_CURSOR = {
  en: 'Use the nextCursor of the page before.',
  es: 'Usa el nextCursor de la página anterior.',
};

export const writeCursor = (key: SortKey[]): string =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

export function readCursor(cursor: string, kinds: PageOrder<never>['kinds']): SortKey[] {
  const key = parseCursor(cursor);
  const fits = (part: unknown, index: number): boolean =>
    kinds[index] === 'number'
      ? Number.isSafeInteger(part)
      : typeof part === 'string' && !part.includes('\0');
  if (Array.isArray(key) && key.length === kinds.length && key.every(fits)) return key as SortKey[];
  throw badInput({ cursor: BAD_CURSOR });
}

/** Makes a page from up to `limit + 1` ordered rows; the extra one shows that more follow. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => SortKey[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? writeCursor(keyOf(last)) : null };
}

/** One page by key, never by offset. The columns need an index in the same order. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: PageOrder<NoInfer<Row>, StringReference<Schema, Table>>,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  let ordered = query.limit(sql.lit(limit + 1));
  for (const column of order.columns) ordered = ordered.orderBy(column, order.direction);
  if (cursor) {
    const columns = sql.join(order.columns.map(column => sql.ref(column)));
    const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
    const key = sql.join(readCursor(cursor, order.kinds));
    ordered = ordered.where(sql<SqlBool>`(${columns}) ${beyond} (${key})`);
  }
  return cutPage((await ordered.execute()) as Row[], limit, row => order.keyOf(row));
}

/** The usual order: by a time column, then by id. */
export function newestFirst<Time extends string>(
  time: Time,
): PageOrder<{ id: string } & Record<Time, number>, Time | 'id'> {
  return {
    columns: [time, 'id'],
    kinds: ['number', 'string'],
    direction: 'desc',
    keyOf: row => [row[time], row.id],
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(row => present(row)), nextCursor: page.nextCursor };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
