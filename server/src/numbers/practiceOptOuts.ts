import { findIdentity, phoneKey } from '../contacts/identities';
import { settleOptOut } from '../contacts/optOuts';
import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';

/** A STOP or START played in practice says nothing of what the real person wants. */
export async function undoPracticeOptOuts(tx: Tx): Promise<void> {
  const { db, businessId } = tx;
  const dropped = await db
    .deleteFrom('optOuts')
    .where(eb => eb.and({ businessId, practice: 1 }))
    .returning('phone')
    .execute();
  const restored = await db
    .updateTable('optOuts')
    .set({ liftedInPractice: 0 })
    .where(eb => eb.and({ businessId, liftedInPractice: 1 }))
    .returning('phone')
    .execute();
  for (const { phone } of [...dropped, ...restored]) {
    const identity = await findIdentity(tx, phoneKey(phone));
    if (identity) await settleOptOut(tx, await getOwned(tx, 'contacts', identity.contactId));
  }
}
