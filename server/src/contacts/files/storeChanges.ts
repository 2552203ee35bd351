import type { Tx } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import type { ContactRow } from '../../platform/database/tables/contacts';
import { flag, toJson } from '../../platform/database/tables/values';
import { addNumbers } from '../edit';
import { numbersOf, phoneKey } from '../identities';
import { recordOptOuts } from '../optOutRecords';
import { settleOptOut } from '../optOuts';
import { createContacts, nameColumns, saveContact } from '../store';
import type { Entry } from './Directory';
import type { Changes } from './ImportPlan';

async function create(tx: Tx, entries: Entry[]): Promise<void> {
  if (entries.length === 0) return;
  const numbersBy = (author: Entry['optOutBy']): string[][] =>
    entries.filter(({ optOutBy }) => optOutBy === author).map(({ numbers }) => numbers);
  await recordOptOuts(tx, numbersBy('staff').flat(), 'staff');
  // Only a START from the same number lifts these, so they go on the main number alone.
  const stopped = numbersBy('contact').flatMap(numbers => numbers.slice(0, 1));
  await recordOptOuts(tx, stopped, 'contact');
  await createContacts(
    tx,
    entries.map(({ id, name, numbers, email, type, tags, language, optOutBy }) => ({
      id,
      name,
      email,
      type,
      tags,
      language,
      phone: numbers[0],
      identities: numbers.map(phoneKey),
      optedOut: optOutBy !== null,
    })),
  );
}

async function update(tx: Tx, entry: Entry, stored: ContactRow): Promise<void> {
  const { name, numbers, email, type, language } = entry;
  const practice = flag(entry.practice);
  const held = await numbersOf(tx.db, stored.id);
  const added = numbers.filter(number => !held.includes(number));
  await addNumbers(tx, { ...stored, practice }, added);
  if (practice !== stored.practice) {
    await tx.db
      .updateTable('identities')
      .set({ practice })
      .where(eb => eb.and({ contactId: stored.id, kind: 'phone' }))
      .execute();
  }
  const [phone = null] = numbers;
  const saved = await saveContact(tx, stored, {
    ...nameColumns(name, phone ?? email ?? '?'),
    phone,
    email,
    type,
    language,
    practice,
    tags: toJson(entry.tags),
  });
  if (added.length === 0 && entry.optOutBy === stored.optOutBy) return;
  await settleOptOut(tx, saved, entry.optOutBy === 'staff');
}

export async function storeChanges(tx: Tx, { entries, links }: Changes): Promise<void> {
  const fresh = [...entries].filter(({ stored }) => !stored);
  await create(tx, fresh);
  for (const entry of entries) if (entry.stored) await update(tx, entry, entry.stored);
  for (const batch of inBatches(links)) {
    const shared = { businessId: tx.businessId, relation: 'sharesNumber' } as const;
    const rows = batch.map(link => ({ ...link, ...shared }));
    await tx.db.insertInto('contactLinks').values(rows).execute();
  }
}
