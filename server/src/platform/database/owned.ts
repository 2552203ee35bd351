import { sql, type Selectable } from 'kysely';
import { notFound } from '../errors';
import type { Db, Tables } from './db';
import type { BusinessRecord } from './tables/values';

type OwnedTable = {
  [Name in keyof Tables]: Tables[Name] extends BusinessRecord ? Name : never;
}[keyof Tables];

/** A transaction, or `{ db, businessId }`. */
export interface BusinessScope {
  db: Db;
  businessId: string;
}

export async function findOwned<Table extends OwnedTable>(
  { db, businessId }: BusinessScope,
  table: Table,
  id: string,
): Promise<Selectable<Tables[Table]> | undefined> {
  const { rows } = await sql<Selectable<Tables[Table]>>`
    select * from ${sql.table(table)} where "id" = ${id} and "businessId" = ${businessId}
  `.execute(db);
  return rows[0];
}

/** Another business's record is as unknown as one that never was: both are a 404. */
export async function getOwned<Table extends OwnedTable>(
  scope: BusinessScope,
  table: Table,
  id: string,
): Promise<Selectable<Tables[Table]>> {
  const row = await findOwned(scope, table, id);
  if (!row) throw notFound();
  return row;
}

export function getBusiness({ db, businessId }: BusinessScope): Promise<Tables['businesses']> {
  return db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(notFound);
}
