import { sql, type RawBuilder } from 'kysely';
import { inBatches } from '../../platform/database/batches';
import type { BusinessScope } from '../../platform/database/owned';
import { fromJson } from '../../platform/database/tables/values';
import { findNumbers, identitiesByContact, numbersAmong } from '../identities';
import { nameKey, type Directory } from './Directory';
import type { FilePerson } from './readPerson';

const MOST_FOUND = 2000;

interface Found {
  id: string;
  holderId?: string;
}

async function load(scope: BusinessScope, directory: Directory, ids: string[]): Promise<void> {
  const missing = [...new Set(ids)].filter(id => id && !directory.get(id));
  for (const batch of inBatches(missing)) {
    const contacts = scope.db.selectFrom('contacts').selectAll().where('id', 'in', batch);
    const rows = (await contacts.execute()).filter(row => row.businessId === scope.businessId);
    rows.sort((a, b) => (a.id < b.id ? -1 : 1));
    const identities = await identitiesByContact(
      scope.db,
      rows.map(({ id }) => id),
    );
    for (const row of rows) {
      const own = identities.get(row.id) ?? [];
      const numbers = numbersAmong(own);
      directory.add({
        ...row,
        name: row.named ? row.name : '',
        numbers: row.phone ? [...new Set([row.phone, ...numbers])] : [],
        tags: fromJson(row.tags),
        practice: row.practice === 1,
        hasAccounts: own.length > numbers.length,
        stored: row,
      });
    }
  }
}

/** Runs `select` over a table called "wanted", which has a name and one more clue in each row. */
async function findEach(
  { db }: BusinessScope,
  pairs: [sortName: string, clue: string][],
  select: RawBuilder<unknown>,
): Promise<Found[]> {
  const distinct = new Map(pairs.map(pair => [pair.join(' '), sql`(${sql.join(pair)})`]));
  const found: Found[] = [];
  for (const batch of inBatches([...distinct.values()])) {
    const { rows } = await sql<Found>`
      with "wanted"("name", "clue") as (values ${sql.join(batch)})
      ${select} limit ${sql.lit(MOST_FOUND)}`.execute(db);
    found.push(...rows);
  }
  return found;
}

async function findNamesakes(
  scope: BusinessScope,
  directory: Directory,
  people: FilePerson[],
): Promise<Found[]> {
  const own = sql`"contacts"."businessId" = ${scope.businessId}`;
  const namesakes = sql`from "wanted" cross join "contacts"
    where ${own} and "sortName" = "wanted"."name"`;
  const withEmail = (named: boolean): [string, string][] =>
    people.flatMap(person =>
      person.email && Boolean(person.name) === named ? [[nameKey(person), person.email]] : [],
    );
  const bare = people.filter(
    person => !person.email && directory.holdersOf(person).length === person.numbers.length,
  );
  const linked = people.flatMap(person =>
    directory.holdersOf(person).map(({ id }): [string, string] => [nameKey(person), id]),
  );
  const linkExists = (from: string, to: string): RawBuilder<unknown> =>
    sql`exists (select 1 from "contactLinks"
      where "contactId" = ${sql.ref(from)} and "otherId" = ${sql.ref(to)})`;
  return [
    ...(await findEach(scope, withEmail(true), sql`select "id" ${namesakes} and "email" = "clue"`)),
    ...(await findEach(
      scope,
      withEmail(false),
      sql`select (select "id" from "contacts" where ${own} and "email" = "clue" limit 1) as "id"
        from "wanted"`,
    )),
    ...(await findEach(
      scope,
      bare.map(person => [nameKey(person), '']),
      sql`select "id" ${namesakes} and "email" is null and "phone" is null`,
    )),
    ...(await findEach(
      scope,
      linked,
      sql`select "id", "clue" as "holderId" ${namesakes}
        and (${linkExists('contacts.id', 'clue')} or ${linkExists('clue', 'contacts.id')})`,
    )),
  ];
}

/** Brings into the directory every stored contact that these rows could be about. */
export async function lookUp(
  scope: BusinessScope,
  directory: Directory,
  people: FilePerson[],
): Promise<void> {
  const numbers = people.flatMap(person => person.numbers);
  const held = await findNumbers(scope, numbers);
  const ids = [...people.map(({ id }) => id), ...held.map(({ contactId }) => contactId)];
  await load(scope, directory, ids);

  const unsure = people.filter(person => !directory.findSurely(person));
  const found = await findNamesakes(scope, directory, unsure);
  const foundIds = found.map(({ id }) => id);
  await load(scope, directory, foundIds);
  for (const { id, holderId = '' } of found) {
    const [entry, holder] = [directory.get(id), directory.get(holderId)];
    if (entry && holder) directory.addLink(entry, holder);
  }
}
