import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { IN_MEMORY } from '../settings';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'home-care-crm.db');

function openFile(dataDir: string): Sqlite.Database {
  if (dataDir === IN_MEMORY) return new Sqlite(IN_MEMORY);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  chmodSync(dataDir, 0o700);
  const database = new Sqlite(sqliteFile(dataDir));
  // SQLite gives its side files the same mode.
  chmodSync(sqliteFile(dataDir), 0o600);
  return database;
}

class ImmediateDriver extends SqliteDriver {
  constructor(
    database: SqliteDatabase,
    private readonly file: Sqlite.Database,
  ) {
    super({ database });
  }

  /** On a full disk SQLite has rolled back by itself. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }

  /** Takes the write lock at once, so that another process makes it wait instead of fail. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely would otherwise leave a migration half done after a crash. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(dataDir: string): Dialect {
  const file = openFile(dataDir);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // Commits rewrite the same index pages, so a longer log is copied back far fewer times.
  file.pragma('wal_autocheckpoint = 4000');
  // Each write's savepoint would otherwise copy the pages that it changes to a temporary file.
  file.pragma('temp_store = MEMORY');
  file.pragma('cache_size = -40000');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: source => file.prepare(source),
  });
  const database: SqliteDatabase = {
    prepare: source => statements.memo(source),
    close: () => file.close(),
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver(database, file),
    createAdapter: () => new TransactionalAdapter(),
  });
}
