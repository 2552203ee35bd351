import type { Db } from '../platform/database/db';
import type { BusinessScope } from '../platform/database/owned';
import type { ContactRow, IdentityRow } from '../platform/database/tables/contacts';
import { newId } from '../platform/ids';

export type IdentityKey = Pick<IdentityRow, 'kind' | 'source' | 'address'>;
export type IdentityDraft = IdentityKey & Partial<Omit<IdentityRow, 'businessId' | 'contactId'>>;

export const phoneKey = (address: string): IdentityKey => ({ kind: 'phone', source: '', address });

export function identityRow(contact: ContactRow, draft: IdentityDraft): IdentityRow {
  return {
    id: newId(),
    businessId: contact.businessId,
    contactId: contact.id,
    sourceName: null,
    displayName: null,
    transport: null,
    claimedPhone: null,
    claimedEmail: null,
    practice: contact.practice,
    lastHeardAt: null,
    ...draft,
  };
}

export function findIdentity(
  { db, businessId }: BusinessScope,
  { kind, source, address }: IdentityKey,
): Promise<IdentityRow | undefined> {
  return db
    .selectFrom('identities')
    .selectAll()
    .where(eb => eb.and({ businessId, kind, source, address }))
    .executeTakeFirst();
}

export function identitiesOf(db: Db, contactId: string): Promise<IdentityRow[]> {
  return db
    .selectFrom('identities')
    .selectAll()
    .where('contactId', '=', contactId)
    .orderBy('id')
    .execute();
}

export async function numbersOf(db: Db, contactId: string): Promise<string[]> {
  const identities = await identitiesOf(db, contactId);
  return identities.filter(({ kind }) => kind === 'phone').map(({ address }) => address);
}
