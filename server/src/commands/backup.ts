import { resolve } from 'node:path';
import { Command } from 'commander';
import { sqliteFile } from '../platform/database/sqlite';
import { SetupError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import { requireDatabase, tell } from './shared';
import { writeSnapshot } from './snapshot';

export const backupCommand = new Command('backup')
  .description('copy all data into one new file, while the server runs')
  .argument('<file>')
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    if (settings.databaseUrl) {
      throw new SetupError('On PostgreSQL, back up with: pg_dump -Fc -f FILE "$DATABASE_URL"');
    }
    requireDatabase(settings);
    await writeSnapshot(sqliteFile(settings.dataDir), resolve(file));
    tell(`Backed up to ${resolve(file)}`);
  });
