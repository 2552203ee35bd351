import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BusinessScope } from '../platform/database/owned';
import { prefixesOf } from './terms';

/** With fewer matches than this, fetching and sorting them beats walking a list in its order. */
const FEW = 1500;

type Condition = RawBuilder<SqlBool>;

/** A condition on any table with a contact's id. It also keeps to the business. */
export type ContactMatcher = (idColumn: string, businessColumn: string) => Condition;

const allOf = (conditions: Condition[]): Condition => sql`${sql.join(conditions, sql` and `)}`;

const startsWith = (prefix: string): Condition =>
  sql`"term" >= ${prefix} and "term" < ${`${prefix}\u{10FFFF}`}`;

/** As a scalar subquery it is asked row by row; `exists` would let a planner hash all the terms. */
function hasTerm(idColumn: string, prefixes: string[]): Condition {
  return sql`(
    select 1 from "contactTerms" as "own" where "own"."contactId" = ${sql.ref(idColumn)}
    and (${sql.join(prefixes.map(startsWith), sql` or `)}) limit 1
  ) is not null`;
}

/** The condition for a few rows that are already in hand. */
export function matchesOneByOne(idColumn: string, query: string): Condition {
  return allOf(prefixesOf(query).map(prefixes => hasTerm(idColumn, prefixes)));
}

function holders(businessId: string, prefixes: string[]): RawBuilder<unknown> {
  const selects = prefixes.map(
    prefix => sql`select "contactId" from "contactTerms"
      where "businessId" = ${businessId} and ${startsWith(prefix)}`,
  );
  return sql`select "contactId" from (${sql.join(selects, sql` union all `)}) as "holders"`;
}

async function countUpToFew({ db }: BusinessScope, found: RawBuilder<unknown>): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as "count" from (${found} limit ${sql.lit(FEW)}) as "some"`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Matches by the start of any word of a name, and by the start or end of any number. */
export async function contactMatcher(scope: BusinessScope, query = ''): Promise<ContactMatcher> {
  const inBusiness = (column: string): Condition => sql`${sql.ref(column)} = ${scope.businessId}`;
  if (query === '') return (_idColumn, businessColumn) => inBusiness(businessColumn);

  const eachWord = prefixesOf(query).map(prefixes => holders(scope.businessId, prefixes));
  if (eachWord.length === 0) return () => sql`1 = 0`;
  for (const found of eachWord) {
    if ((await countUpToFew(scope, found)) === FEW) continue;
    const rest = (idColumn: string): Condition[] =>
      eachWord.length > 1 ? [matchesOneByOne(idColumn, query)] : [];
    return idColumn => allOf([sql`${sql.ref(idColumn)} in (${found})`, ...rest(idColumn)]);
  }
  return (idColumn, businessColumn) =>
    allOf([inBusiness(businessColumn), matchesOneByOne(idColumn, query)]);
}
