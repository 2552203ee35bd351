import { existsSync } from 'node:fs';
import { chmod, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../platform/database/sqlite';
import { SetupError } from '../platform/errors';

/** In one step, because a copy in many starts over whenever the server writes. */
const ALL_PAGES = 2 ** 31 - 1;

async function copyPages(source: string, copy: string): Promise<void> {
  const database = new Sqlite(source, { fileMustExist: true });
  try {
    await database.backup(copy, { progress: () => ALL_PAGES });
  } finally {
    database.close();
  }
}

function requireSound(file: string): void {
  const database = new Sqlite(file);
  try {
    if (database.pragma('quick_check(1)', { simple: true }) !== 'ok') {
      throw new Error('it is damaged');
    }
    const ownTables = "select 1 from sqlite_master where name = 'oneTimeLinks'";
    if (!database.prepare(ownTables).get()) throw new Error('it holds no Home Care CRM data');
  } finally {
    database.close();
  }
}

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * Copies a SQLite database, even one in use, to a new private file that appears whole or not at all.
 * `inspect` is given a data folder that holds the copy, before the copy takes its place.
 */
export async function writeSnapshot(
  source: string,
  target: string,
  inspect?: (dataDir: string) => Promise<void>,
): Promise<void> {
  let staging: string | undefined;
  try {
    if (existsSync(target)) throw new SetupError(`${target} already exists. Choose a new name.`);
    if (!existsSync(source)) throw new SetupError(`${source} does not exist.`);
    if (!existsSync(dirname(target))) throw new SetupError(`${dirname(target)} does not exist.`);
    staging = await mkdtemp(join(dirname(target), '.unfinished-'));
    const copy = sqliteFile(staging);
    await copyPages(source, copy);
    await chmod(copy, 0o600);
    requireSound(copy);
    await inspect?.(staging);
    await syncToDisk(copy);
    await rename(copy, target);
    await syncToDisk(dirname(target));
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(`Cannot copy ${source}: ${(error as Error).message}.`);
  } finally {
    if (staging) await rm(staging, { recursive: true, force: true });
  }
}
