export type EngineName = 'sqlite' | 'postgres';

/** All that differs between the two engines, besides word search. */
export interface Engine {
  name: EngineName;
  columnTypes: { text: string; bigint: string; blob: string };
  /** SQLite has one writer at a time, so it needs no row locks. */
  locksRows: boolean;
  /** SQLite plans without statistics, so a query that must use one index names it. */
  takesIndexHints: boolean;
}

export const SQLITE: Engine = {
  name: 'sqlite',
  columnTypes: { text: 'text', bigint: 'integer', blob: 'blob' },
  locksRows: false,
  takesIndexHints: true,
};

export const POSTGRES: Engine = {
  name: 'postgres',
  // Byte order, as in SQLite, so that keys and ranges sort alike.
  columnTypes: { text: 'text collate "C"', bigint: 'bigint', blob: 'bytea' },
  locksRows: true,
  takesIndexHints: false,
};
