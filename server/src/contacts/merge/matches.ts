import type { Match } from '@home-care-crm/core/contacts/merging';
import type { Tx } from '../../platform/context';
import type { BusinessScope } from '../../platform/database/owned';
import type { ContactRow } from '../../platform/database/tables/contacts';
import { identitiesOf } from '../identities';
import { pairedAmong, removePair } from '../pairs';
import { presentContact } from '../present';
import { claimClues, nameClues, typedClues } from './clues';

const MOST_MATCHES = 5;

/** A number counts most, then a type that staff chose, then the fuller name. */
function standingOf({ phone, type, named, name }: ContactRow): number {
  return (phone ? 2000 : 0) + (type === 'other' ? 0 : 1000) + (named ? name.length : 0);
}

/** Who else a contact may be, likeliest first. Relatives and dismissed pairs are left out. */
export async function matchesFor(scope: BusinessScope, contact: ContactRow): Promise<Match[]> {
  const person = { contact, identities: await identitiesOf(scope.db, contact.id) };
  const reasons = new Map<string, Match['reason']>();
  for (const findClues of [typedClues, claimClues, nameClues]) {
    for (const { reason, contactIds } of await findClues(scope, person)) {
      for (const id of contactIds) if (!reasons.has(id)) reasons.set(id, reason);
    }
  }
  reasons.delete(contact.id);
  if (reasons.size === 0) return [];

  const ids = [...reasons.keys()];
  for (const table of ['dismissedMatches', 'contactLinks'] as const) {
    for (const id of await pairedAmong(scope, table, contact.id, ids)) reasons.delete(id);
  }
  const rows = await scope.db.selectFrom('contacts').selectAll().where('id', 'in', ids).execute();
  return [...reasons].slice(0, MOST_MATCHES).flatMap(([id, reason]) => {
    const other = rows.find(row => row.id === id);
    if (!other) return [];
    const keepId = standingOf(other) > standingOf(contact) ? other.id : contact.id;
    return { contact: presentContact(other), reason, keepId };
  });
}

export async function dismissMatch(tx: Tx, contactId: string, otherId: string): Promise<void> {
  await removePair(tx, 'dismissedMatches', contactId, otherId);
  await tx.db
    .insertInto('dismissedMatches')
    .values({ businessId: tx.businessId, contactId, otherId })
    .execute();
  tx.emit('records:changed', { key: ['contacts'] });
}
