import { isAbroad } from '@home-care-crm/core/calls/rules';
import { queueTexts } from '../conversations/outgoing/queue';
import { textingBlock } from '../conversations/replies/targets';
import { DAY } from '../platform/clock';
import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import { readCallSettings, standardTextBack } from './settings';

/** Texts a missed caller, if an admin has turned that on. */
export async function textBack(tx: Tx, { id, threadId, phone, practice }: CallRow): Promise<void> {
  const settings = await readCallSettings(tx);
  if (!settings.textBack || phone === null) return;
  if (practice && tx.business.line !== 'practice') return;
  // Caller IDs can be forged, and texts abroad cost the agency money.
  if (!settings.callsAbroad && isAbroad(phone, tx.business.country)) return;
  const { contactId } = await getOwned(tx, 'threads', threadId);
  const contact = await getOwned(tx, 'contacts', contactId);
  if (textingBlock(tx.business, { ...contact, phone })) return;
  const earlier = await tx.db
    .selectFrom('calls')
    .select('id')
    .where(eb => eb.and({ threadId, textedBack: 1 }))
    .where('endedAt', '>', tx.now - DAY)
    .limit(1)
    .executeTakeFirst();
  if (earlier) return;
  await tx.db.updateTable('calls').set({ textedBack: 1 }).where('id', '=', id).execute();
  const body = settings.textBackBody ?? standardTextBack(tx.business.name)[contact.language];
  await queueTexts(tx, [{ contact, phone, body, origin: 'auto' }]);
}
