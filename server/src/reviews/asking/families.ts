import { WORKING_RELATIONS } from '@home-care-crm/core/contacts/circle';
import { sql, type SqlBool } from 'kysely';
import { inBatches } from '../../platform/database/batches';
import type { Db } from '../../platform/database/db';
import type { Reading } from '../scope';

const LARGEST_FAMILY = 30;

const linksToClient = (own: string, far: string): unknown => sql`exists (
  select 1 from "contactLinks" as "link"
  where ${sql.ref(`link.${own}`)} = "contacts"."id" and "relation" not in (${sql.join(WORKING_RELATIONS)})
  and (select "type" from "contacts" as "far" where "far"."id" = ${sql.ref(`link.${far}`)}) = 'client')`;

/** A condition on the row `contacts` of an outer query. */
export const isClientOrFamily = sql<SqlBool>`("contacts"."type" = 'client' or ("contacts"."type" = 'other'
  and (${linksToClient('contactId', 'otherId')} or ${linksToClient('otherId', 'contactId')})))`;

async function addKin(db: Db, ids: string[], kin: Map<string, Set<string>>): Promise<void> {
  for (const batch of inBatches(ids, 1000)) {
    const links = await db
      .selectFrom('contactLinks')
      .select(['contactId', 'otherId'])
      .where(eb => eb('contactId', 'in', batch).or('otherId', 'in', batch))
      .where('relation', 'not in', WORKING_RELATIONS)
      .execute();
    for (const { contactId, otherId } of links) {
      kin.set(contactId, (kin.get(contactId) ?? new Set<string>()).add(otherId));
      kin.set(otherId, (kin.get(otherId) ?? new Set<string>()).add(contactId));
    }
  }
}

/**
 * The others in each contact's care circle, for many contacts at once. Caregivers and case
 * managers are left out: they serve several families, who are not one circle.
 */
export async function familiesOf({ db }: Reading, ids: string[]): Promise<Map<string, string[]>> {
  const kin = new Map<string, Set<string>>();
  await addKin(db, ids, kin);
  await addKin(db, [...kin.keys()], kin);
  const kinOf = (id: string): string[] => [...(kin.get(id) ?? [])].slice(0, LARGEST_FAMILY);
  return new Map(
    ids.map(id => {
      const family = new Set([...kinOf(id), ...kinOf(id).flatMap(kinOf)]);
      return [id, [...family].filter(other => other !== id)];
    }),
  );
}
