import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from '../../errors';
import type { Db } from '../db';
import type { Engine } from '../dialect';
import { MIGRATIONS } from './list';
import type { SchemaStep } from './schemaTools';

function toMigration(steps: SchemaStep[], engine: Engine): Migration {
  const statements = steps.flatMap(step => step(engine.columnTypes, engine));
  return {
    async up(db): Promise<void> {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

export async function migrate(db: Db, engine: Engine, schema?: string): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, steps]) => [name, toMigration(steps, engine)]),
  );
  const { error } = await new Migrator({
    db,
    migrationTableSchema: schema,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (!(error instanceof Error)) return;
  if (!error.message.startsWith('corrupted migrations')) throw error;
  throw new SetupError('This database was written by a newer release. Upgrade to open it.');
}
