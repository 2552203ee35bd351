import pg from 'pg';
import type { TestProject } from 'vitest/node';
import { startPostgres } from '../support/postgres';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl?: string;
  }
}

export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  // An extension belongs to the whole database, so parallel tests would race to create it.
  const client = new pg.Client(postgres.url);
  await client.connect();
  await client.query('create extension pg_trgm');
  await client.end();
  project.provide('databaseUrl', postgres.url);
  return postgres.stop;
}
