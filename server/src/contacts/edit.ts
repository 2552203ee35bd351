import { readPhone } from '@home-care-crm/core/contacts/phone';
import type { ContactInput } from '@home-care-crm/core/contacts/schemas';
import { distinctTags } from '@home-care-crm/core/contacts/tags';
import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { ContactRow } from '../platform/database/tables/contacts';
import { toJson } from '../platform/database/tables/values';
import { badInput, Refusal } from '../platform/errors';
import { findIdentity, identityRow, numbersOf, phoneKey } from './identities';
import { setStaffOptOut, settleOptOut } from './optOuts';
import { createContact, nameColumns, saveContact } from './store';

const BAD_PHONE = {
  en: 'Enter a whole phone number, with its area code.',
  es: 'Escribe un teléfono completo, con su código de área.',
};
const NO_NAME = { en: 'Enter a name or a number.', es: 'Escribe un nombre o un número.' };

/** E.164, or a 422 on `field`. */
export function requirePhone(typed: string, country: string, field = 'phone'): string {
  const phone = readPhone(typed, country);
  if (!phone) throw badInput({ [field]: BAD_PHONE });
  return phone;
}

async function requireFreeNumber(tx: Tx, phone: string, field: string): Promise<void> {
  const identity = await findIdentity(tx, phoneKey(phone));
  if (!identity) return;
  const { id, name, named } = await getOwned(tx, 'contacts', identity.contactId);
  const phrase = named
    ? { en: `${name} already has this number.`, es: `${name} ya tiene este número.` }
    : { en: `${name} is already a contact.`, es: `${name} ya es un contacto.` };
  throw new Refusal(409, 'number_taken', phrase, {
    fields: { [field]: phrase },
    details: { contactId: id, name, field },
  });
}

/** The numbers that a contact is to have, the main one first. Refuses one that another holds. */
async function wantedNumbers(
  tx: Tx,
  { phone, otherPhones = [] }: ContactInput,
  own: string[] = [],
): Promise<string[]> {
  const numbers = new Set<string>();
  for (const [place, typed] of [phone, ...otherPhones].entries()) {
    if (!typed) continue;
    const field = place === 0 ? 'phone' : `otherPhones[${place - 1}]`;
    // A short code that has texted is theirs, though nobody could type it in.
    const number = own.includes(typed) ? typed : requirePhone(typed, tx.business.country, field);
    if (!own.includes(number)) await requireFreeNumber(tx, number, field);
    numbers.add(number);
  }
  return [...numbers];
}

export async function addContact(tx: Tx, input: ContactInput): Promise<ContactRow> {
  const numbers = await wantedNumbers(tx, input);
  const [phone = null] = numbers;
  if (!input.name && !phone) throw badInput({ name: NO_NAME });
  const contact = await createContact(tx, { ...input, phone, identities: numbers.map(phoneKey) });
  return input.smsOptOut ? setStaffOptOut(tx, contact, true) : contact;
}

/** The numbers must be free. Follow it with `saveContact` and `settleOptOut`. */
export async function addNumbers(tx: Tx, contact: ContactRow, numbers: string[]): Promise<void> {
  if (numbers.length === 0) return;
  const rows = numbers.map(number => identityRow(contact, phoneKey(number)));
  await tx.db.insertInto('identities').values(rows).execute();
}

async function changeNumbers(
  tx: Tx,
  contact: ContactRow,
  input: ContactInput,
): Promise<string | null> {
  const own = await numbersOf(tx.db, contact.id);
  const { phone = contact.phone, otherPhones = own.filter(held => held !== contact.phone) } = input;
  const wanted = await wantedNumbers(tx, { phone, otherPhones }, own);
  const added = wanted.filter(number => !own.includes(number));
  await addNumbers(tx, contact, added);
  for (const number of own.filter(held => !wanted.includes(held))) {
    await tx.db
      .deleteFrom('identities')
      .where(eb => eb.and({ contactId: contact.id, ...phoneKey(number) }))
      .execute();
  }
  return wanted[0] ?? null;
}

export async function editContact(
  tx: Tx,
  contact: ContactRow,
  input: ContactInput,
): Promise<ContactRow> {
  const { name, email = contact.email, type = contact.type, tags, smsOptOut } = input;
  const phone = await changeNumbers(tx, contact, input);
  if (name === '' && !phone) throw badInput({ name: NO_NAME });
  const keepsStandIn = !contact.named && (name ?? contact.name) === contact.name;
  const newName = keepsStandIn ? '' : (name ?? contact.name);
  const saved = await saveContact(tx, contact, {
    ...nameColumns(newName, phone ?? (contact.named ? '' : contact.name)),
    phone,
    email,
    type,
    language: input.language ?? contact.language,
    tags: tags ? toJson(distinctTags(tags)) : contact.tags,
  });
  const settled = await settleOptOut(tx, saved);
  return smsOptOut === undefined ? settled : setStaffOptOut(tx, settled, smsOptOut);
}
