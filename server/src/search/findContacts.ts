import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BusinessScope } from '../platform/database/owned';
import { prefixesOf } from './terms';

/** With fewer matches than this, fetching and sorting them beats walking a list in its order. */
const FEW = 400;

/** A condition on any table with a contact's id. It also keeps to the business. */
export type ContactMatcher = (idColumn: string, businessColumn: string) => RawBuilder<SqlBool>;

const startsWith = (prefix: string): RawBuilder<SqlBool> =>
  sql`"term" >= ${prefix} and "term" < ${`${prefix}\u{10FFFF}`}`;

function hasTerm(idColumn: string, prefixes: string[]): RawBuilder<SqlBool> {
  return sql`exists (
    select 1 from "contactTerms" as "own" where "own"."contactId" = ${sql.ref(idColumn)}
    and (${sql.join(prefixes.map(startsWith), sql` or `)})
  )`;
}

function holders(businessId: string, prefixes: string[]): RawBuilder<{ contactId: string }> {
  const selects = prefixes.map(
    prefix => sql`select "contactId" from "contactTerms"
      where "businessId" = ${businessId} and ${startsWith(prefix)}`,
  );
  return sql`${sql.join(selects, sql` union all `)}`;
}

/** Matches by the start of any word of a name, and by the start or end of any number. */
export async function contactMatcher(
  { db, businessId }: BusinessScope,
  query = '',
): Promise<ContactMatcher> {
  const wanted = prefixesOf(query);
  if (query && wanted.length === 0) return () => sql`1 = 0`;
  const meetsAll = (idColumn: string): RawBuilder<SqlBool>[] =>
    wanted.map(prefixes => hasTerm(idColumn, prefixes));

  // The longest word is likely the rarest.
  const [rarest] = wanted.toSorted(([a = ''], [b = '']) => b.length - a.length);
  if (rarest) {
    const { rows } = await sql<{ contactId: string }>`
      select "contactId" from (${holders(businessId, rarest)}) as "found"
      where ${sql.join(wanted.length > 1 ? meetsAll('found.contactId') : [sql`1 = 1`], sql` and `)}
      limit ${sql.lit(FEW)}`.execute(db);
    if (rows.length === 0) return () => sql`1 = 0`;
    const ids = rows.map(({ contactId }) => contactId);
    if (rows.length < FEW) return idColumn => sql`${sql.ref(idColumn)} in (${sql.join(ids)})`;
  }
  return (idColumn, businessColumn) =>
    sql`${sql.join([sql`${sql.ref(businessColumn)} = ${businessId}`, ...meetsAll(idColumn)], sql` and `)}`;
}
