import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context';
import type { EngineName } from '../platform/database/dialect';
import { businessTerm, SHORTEST_PREFIX } from './terms';

export interface FoundMessage {
  position: number;
  messageId: string;
  threadId: string;
}

interface Lookup {
  businessId: string;
  words: string[];
  before: number;
  limit: number;
}

const FIRST_BATCH = 50;
const LARGEST_BATCH = 2000;
/** How many of the latest messages PostgreSQL reads before it turns to its index. */
const RECENT = 3000;

const isPrefix = (word: string): boolean => word.length >= SHORTEST_PREFIX;

// Words hold only letters and digits, so quoting them is all the escaping that they need.
function inSqlite({ businessId, words, before, limit }: Lookup): RawBuilder<unknown> {
  const terms = words.map(word => `"${word}"${isPrefix(word) ? '*' : ''}`);
  const match = [...terms, `"${businessTerm(businessId)}"`].join(' ');
  return sql`select "position", "messageId" from "messageWords" where "position" in (
    select rowid from "wordIndex" where "wordIndex" match ${match} and rowid < ${BigInt(before)}
    order by rowid desc limit ${sql.lit(limit)}
  )`;
}

/** Its index finds all hits at once, unordered; a common word is found sooner among the latest. */
function inPostgres({ businessId, words, before, limit }: Lookup): RawBuilder<unknown> {
  const terms = words.map(word => `'${word}'${isPrefix(word) ? ':*' : ''}`);
  const query = [...terms, `'${businessTerm(businessId)}'`].join(' & ');
  const matches = sql`array_to_tsvector(string_to_array("words", ' ')) @@ ${query}::tsquery`;
  const newestFirst = sql`order by "position" desc limit ${limit}`;
  return sql`
    with "recent" as (
      select "position", "messageId" from (
        select * from "messageWords" where "businessId" = ${businessId} and "position" < ${before}
        order by "position" desc limit ${RECENT}
      ) as "latest" where ${matches} ${newestFirst}
    ), "every" as materialized (
      select "position", "messageId" from "messageWords" where ${matches}
    )
    select * from "recent" where (select count(*) from "recent") = ${limit}
    union all
    (select * from "every" where (select count(*) from "recent") < ${limit}
      and "position" < ${before} ${newestFirst})`;
}

const LOOKUPS: Record<EngineName, typeof inSqlite> = { sqlite: inSqlite, postgres: inPostgres };

/** The messages and notes that hold all the words, latest first, in batches that yield. */
export async function* findMessages(
  { db, engine }: Context,
  businessId: string,
  words: string[],
): AsyncGenerator<FoundMessage[]> {
  const lookup: Lookup = { businessId, words, before: Number.MAX_SAFE_INTEGER, limit: FIRST_BATCH };
  for (;;) {
    const { rows } = await sql<FoundMessage>`
      select "position", "messageId", "threadId" from (${LOOKUPS[engine.name](lookup)}) as "found"
      join "messages" on "messages"."id" = "messageId" order by "position" desc`.execute(db);
    const last = rows.at(-1);
    if (last) yield rows;
    if (!last || rows.length < lookup.limit) return;
    lookup.before = last.position;
    lookup.limit = Math.min(lookup.limit * 2, LARGEST_BATCH);
    await nextTurn();
  }
}
