import { contactChanged, contactsCreated } from '../contacts/hooks';
import type { Reaction, Tx } from '../platform/context';
import { inBatches } from '../platform/database/batches';
import { insertRows } from '../platform/database/compiled';
import type { ContactRow } from '../platform/database/tables/contacts';
import { emailTerm, nameTerms, numberTerms } from './terms';

async function indexContacts(tx: Tx, contacts: ContactRow[]): Promise<void> {
  const { db, businessId } = tx;
  for (const batch of inBatches(contacts)) {
    const terms = new Map(
      batch.map(({ id, name, named, email }) => [
        id,
        [...(named ? nameTerms(name) : []), ...(email ? [emailTerm(email)] : [])],
      ]),
    );
    const numbers = await db
      .selectFrom('identities')
      .select(['contactId', 'address'])
      .where('contactId', 'in', [...terms.keys()])
      .where('kind', '=', 'phone')
      .execute();
    for (const { contactId, address } of numbers)
      terms.get(contactId)?.push(...numberTerms(address));
    const rows = [...terms].flatMap(([contactId, found]) =>
      [...new Set(found)].map(term => ({ businessId, term, contactId })),
    );
    await insertRows(db, 'contactTerms', rows);
  }
}

export const contactIndexing: Reaction[] = [
  contactsCreated.reaction(indexContacts),
  contactChanged.reaction(async (tx, { after }) => {
    await tx.db.deleteFrom('contactTerms').where('contactId', '=', after.id).execute();
    await indexContacts(tx, [after]);
  }),
];
