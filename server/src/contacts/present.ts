import type { Contact, ContactDetail, Identity } from '@home-care-crm/core/contacts/types';
import { isoTime } from '../platform/clock';
import type { Db } from '../platform/database/db';
import type { ContactRow, IdentityRow } from '../platform/database/tables/contacts';
import { fromJson } from '../platform/database/tables/values';
import { identitiesOf, numbersAmong } from './identities';

export function presentContact(row: ContactRow): Contact {
  return {
    id: row.id,
    businessId: row.businessId,
    threadId: row.threadId,
    name: row.name,
    named: row.named === 1,
    phone: row.phone,
    email: row.email,
    type: row.type,
    tags: fromJson(row.tags),
    smsOptOut: row.optOutBy !== null,
    optOutBy: row.optOutBy,
    language: row.language,
    practice: row.practice === 1,
    createdAt: isoTime(row.createdAt),
  };
}

function presentAccount({ id, kind, address, sourceName, displayName }: IdentityRow): Identity {
  return { id, kind, address, sourceName, displayName };
}

export function withIdentities(row: ContactRow, identities: IdentityRow[]): ContactDetail {
  return {
    ...presentContact(row),
    otherPhones: numbersAmong(identities).filter(number => number !== row.phone),
    accounts: identities.filter(({ kind }) => kind !== 'phone').map(presentAccount),
  };
}

export async function presentDetail(db: Db, row: ContactRow): Promise<ContactDetail> {
  return withIdentities(row, await identitiesOf(db, row.id));
}
