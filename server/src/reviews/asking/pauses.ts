import type { PauseInput } from '@home-care-crm/core/reviews/schemas';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import { queuedInvites, stopInvites } from '../invites/stop';
import { askingChanged } from '../scope';
import { familiesOf } from './families';

/** A pause also stops what is queued: bad news overnight must beat the 08:00 sending. */
export async function setPause(tx: Tx, contactId: string, pause: PauseInput): Promise<string[]> {
  const { businessId, id } = await getOwned(tx, 'contacts', contactId);
  const { cause, wholeCircle } = pause;
  const family = wholeCircle ? (await familiesOf(tx, [id])).get(id) : undefined;
  const contactIds = [id, ...(family ?? [])];
  await tx.db.deleteFrom('reviewPauses').where('contactId', 'in', contactIds).execute();
  if (cause) {
    const rows = contactIds.map(paused => ({ businessId, contactId: paused, cause }));
    await tx.db.insertInto('reviewPauses').values(rows).execute();
    await stopInvites(tx, queuedInvites(tx).where('reviewInvites.contactId', 'in', contactIds));
  }
  askingChanged(tx);
  return contactIds;
}
