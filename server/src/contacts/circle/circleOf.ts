import {
  COUNTERPARTS,
  WORKING_RELATIONS,
  type CircleMember,
  type CircleRole,
} from '@home-care-crm/core/contacts/circle';
import { isoTime } from '../../platform/clock';
import type { Db } from '../../platform/database/db';
import { fromJson } from '../../platform/database/tables/values';
import type { BusinessScope } from '../../platform/database/owned';
import { presentContact } from '../present';

const LARGEST_CIRCLE = 100;

interface Tie {
  id: string;
  role: CircleRole;
  ownerRole: CircleRole | null;
  viaId?: string;
}

/** Whom the contact is linked to, who is linked to them, then the others around the former. */
async function tiesOf(db: Db, ownerId: string): Promise<Tie[]> {
  const links = db.selectFrom('contactLinks').selectAll().limit(LARGEST_CIRCLE);
  const outward = await links.where('contactId', '=', ownerId).orderBy('otherId').execute();
  const centres = outward.filter(link => !WORKING_RELATIONS.includes(link.relation));
  const towards = (id: string): typeof links =>
    links.where('otherId', '=', id).orderBy('contactId');

  const ties = new Map<string, Tie>();
  const add = (tie: Tie): void => {
    if (tie.id !== ownerId && !ties.has(tie.id)) ties.set(tie.id, tie);
  };
  for (const { otherId: id, relation } of outward) {
    add({ id, role: COUNTERPARTS[relation], ownerRole: relation });
  }
  for (const { contactId: id, relation } of await towards(ownerId).execute()) {
    add({ id, role: relation, ownerRole: COUNTERPARTS[relation] });
  }
  for (const { otherId: viaId } of centres) {
    if (ties.size >= LARGEST_CIRCLE) break;
    for (const { contactId: id, relation } of await towards(viaId).execute()) {
      add({ id, role: relation, ownerRole: null, viaId });
    }
  }
  return [...ties.values()].slice(0, LARGEST_CIRCLE);
}

/** Everyone in a contact's care circle, with their latest message. */
export async function circleOf(
  { db, businessId }: BusinessScope,
  contactId: string,
): Promise<CircleMember[]> {
  const ties = await tiesOf(db, contactId);
  if (ties.length === 0) return [];
  const ids = ties.map(({ id }) => id);
  const rows = await db
    .selectFrom('contacts')
    .innerJoin('threads', 'threads.id', 'contacts.threadId')
    .selectAll('contacts')
    .select(['lastMessage', 'lastMessageAt'])
    .where('contacts.id', 'in', ids)
    .execute();
  const people = new Map(rows.filter(row => row.businessId === businessId).map(r => [r.id, r]));
  return ties.flatMap(({ id, role, ownerRole, viaId = '' }) => {
    const [row, via] = [people.get(id), people.get(viaId)];
    if (!row) return [];
    return {
      contact: presentContact(row),
      role,
      ownerRole,
      via: via ? presentContact(via) : null,
      lastMessage: row.lastMessage && fromJson(row.lastMessage),
      lastMessageAt: isoTime(row.lastMessageAt),
    };
  });
}
