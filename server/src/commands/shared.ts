import { existsSync } from 'node:fs';
import type { Context } from '../platform/context';
import { sqliteFile } from '../platform/database/sqlite';
import { SetupError } from '../platform/errors';
import { readSettings, type Settings } from '../platform/settings';
import { openContext } from '../server';

export function tell(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** A mistyped DATA_DIR would otherwise be answered from a new, empty database. */
export function requireDatabase({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl || existsSync(sqliteFile(dataDir))) return;
  throw new SetupError(`There is no database in ${dataDir}. Use the server's own DATA_DIR.`);
}

/** Works on the server's database without serving, so the server may be running. */
export async function withContext<Result>(
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(process.env);
  requireDatabase(settings);
  const ctx = await openContext({ settings });
  try {
    return await work(ctx);
  } finally {
    await ctx.db.destroy();
  }
}
