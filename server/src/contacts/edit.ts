import { readPhone } from '@home-care-crm/core/contacts/phone';
import type { ContactInput } from '@home-care-crm/core/contacts/schemas';
import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { ContactRow } from '../platform/database/tables/contacts';
import { toJson } from '../platform/database/tables/values';
import { badInput, Refusal } from '../platform/errors';
import { findIdentity, identityRow, phoneKey } from './identities';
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

/** Refuses a number that someone else holds. True if this contact holds it already. */
async function guardNumber(tx: Tx, phone: string, contactId?: string): Promise<boolean> {
  const identity = await findIdentity(tx, phoneKey(phone));
  if (!identity || identity.contactId === contactId) return identity !== undefined;
  const { id, name } = await getOwned(tx, 'contacts', identity.contactId);
  const phrase = { en: `${name} already has this number.`, es: `${name} ya tiene este número.` };
  throw new Refusal(409, 'number_taken', phrase, {
    fields: { phone: phrase },
    details: { contactId: id, name },
  });
}

export async function addContact(tx: Tx, input: ContactInput): Promise<ContactRow> {
  const phone = input.phone ? requirePhone(input.phone, tx.business.country) : null;
  if (!input.name && !phone) throw badInput({ name: NO_NAME });
  if (phone) await guardNumber(tx, phone);
  const identities = phone ? [phoneKey(phone)] : [];
  const contact = await createContact(tx, { ...input, phone, identities });
  return input.smsOptOut ? setStaffOptOut(tx, contact, true) : contact;
}

async function replaceMainNumber(tx: Tx, contact: ContactRow, phone: string | null): Promise<void> {
  if (phone && !(await guardNumber(tx, phone, contact.id))) {
    const identity = identityRow(contact, phoneKey(phone));
    await tx.db.insertInto('identities').values(identity).execute();
  }
  if (!contact.phone) return;
  const old = { contactId: contact.id, ...phoneKey(contact.phone) };
  await tx.db
    .deleteFrom('identities')
    .where(eb => eb.and(old))
    .execute();
}

export async function editContact(
  tx: Tx,
  contact: ContactRow,
  { name, phone: typed = contact.phone, tags, smsOptOut, ...plain }: ContactInput,
): Promise<ContactRow> {
  const isSame = typed === contact.phone;
  const phone = typed && !isSame ? requirePhone(typed, tx.business.country) : typed;
  if (phone !== contact.phone) await replaceMainNumber(tx, contact, phone);
  const keepsStandIn = !contact.named && (name ?? contact.name) === contact.name;
  const newName = keepsStandIn ? '' : (name ?? contact.name);
  if (name === '' && !phone) throw badInput({ name: NO_NAME });
  const saved = await saveContact(tx, contact, {
    ...plain,
    ...nameColumns(newName, phone ?? (contact.named ? '' : contact.name)),
    phone,
    tags: tags ? toJson([...new Set(tags)]) : contact.tags,
  });
  const settled = await settleOptOut(tx, saved);
  return smsOptOut === undefined ? settled : setStaffOptOut(tx, settled, smsOptOut);
}
