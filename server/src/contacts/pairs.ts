import { sql } from 'kysely';
import type { Tx } from '../platform/context';
import { getOwned, type BusinessScope } from '../platform/database/owned';
import type { ContactRow } from '../platform/database/tables/contacts';
import { badInput } from '../platform/errors';

type PairTable = 'contactLinks' | 'dismissedMatches';

const SAME_CONTACT = { en: 'Choose another contact.', es: 'Elige otro contacto.' };

/** Two different contacts of the business. */
export async function getPair(
  scope: BusinessScope,
  id: string,
  otherId: string,
): Promise<[ContactRow, ContactRow]> {
  const contact = await getOwned(scope, 'contacts', id);
  if (id === otherId) throw badInput({ otherId: SAME_CONTACT });
  return [contact, await getOwned(scope, 'contacts', otherId)];
}

/** Whichever way round it was stored. */
export async function removePair(tx: Tx, table: PairTable, a: string, b: string): Promise<void> {
  await tx.db
    .deleteFrom(table)
    .where(eb =>
      eb.or([eb.and({ contactId: a, otherId: b }), eb.and({ contactId: b, otherId: a })]),
    )
    .execute();
}

/** Gives the folded contact's pairs to the kept one, except where it has its own. */
export async function movePairs(
  tx: Tx,
  table: PairTable,
  { keptId, foldedId }: { keptId: string; foldedId: string },
): Promise<void> {
  const pairs = sql.table(table);
  const sides = [
    [sql.ref('contactId'), sql.ref('otherId')],
    [sql.ref('otherId'), sql.ref('contactId')],
  ];
  for (const [own, far] of sides) {
    await sql`
      update ${pairs} set ${own} = ${keptId}
      where ${own} = ${foldedId} and ${far} != ${keptId}
      and ${far} not in (select "otherId" from ${pairs} where "contactId" = ${keptId})
      and ${far} not in (select "contactId" from ${pairs} where "otherId" = ${keptId})
    `.execute(tx.db);
  }
}

/** Those of `others` who are paired with the contact. */
export async function pairedAmong(
  { db }: BusinessScope,
  table: PairTable,
  id: string,
  others: string[],
): Promise<string[]> {
  const pairs = await db
    .selectFrom(table)
    .select(['contactId', 'otherId'])
    .where(eb =>
      eb.or([
        eb('contactId', '=', id).and('otherId', 'in', others),
        eb('otherId', '=', id).and('contactId', 'in', others),
      ]),
    )
    .execute();
  return pairs.map(({ contactId, otherId }) => (contactId === id ? otherId : contactId));
}
