import type { MergePreview } from '@home-care-crm/core/contacts/merging';
import { recount } from '../../conversations/inbox/counts';
import { rebuildThread } from '../../conversations/inbox/threadEffects';
import {
  appendEvent,
  appendMessage,
  authorColumns,
  type Author,
} from '../../conversations/timeline/append';
import type { Tx } from '../../platform/context';
import { getOwned, type BusinessScope } from '../../platform/database/owned';
import type { ContactRow } from '../../platform/database/tables/contacts';
import { contactsMerging } from '../hooks';
import { identitiesByContact } from '../identities';
import { settleOptOut } from '../optOuts';
import { getPair, movePairs } from '../pairs';
import { presentContact, withIdentities } from '../present';
import { saveContact } from '../store';
import { joinedContact, joinedThreadState, spareEmailOf } from './joined';

export async function previewMerge(
  scope: BusinessScope,
  keepId: string,
  otherId: string,
): Promise<MergePreview> {
  const [kept, folded] = await getPair(scope, keepId, otherId);
  const identities = await identitiesByContact(scope.db, [keepId, otherId]);
  const counts = await scope.db
    .selectFrom('messages')
    .select(eb => ['kind', eb.fn.countAll().as('count')])
    .where('threadId', 'in', [kept.threadId, folded.threadId])
    .groupBy('kind')
    .execute();
  const countOf = (kind: string): number =>
    Number(counts.find(row => row.kind === kind)?.count ?? 0);
  return {
    result: withIdentities(joinedContact(kept, folded), [...identities.values()].flat()),
    other: presentContact(folded),
    messages: countOf('message'),
    notes: countOf('note'),
    spareEmail: spareEmailOf(kept, folded),
  };
}

async function moveRecords(tx: Tx, kept: ContactRow, folded: ContactRow): Promise<void> {
  await tx.db
    .updateTable('identities')
    .set({ contactId: kept.id })
    .where('contactId', '=', folded.id)
    .execute();
  for (const table of ['messages', 'reviews'] as const) {
    await tx.db
      .updateTable(table)
      .set({ threadId: kept.threadId })
      .where('threadId', '=', folded.threadId)
      .execute();
  }
  for (const table of ['contactLinks', 'dismissedMatches'] as const) {
    await movePairs(tx, table, { keptId: kept.id, foldedId: folded.id });
  }
  await contactsMerging.announce(tx, { kept, folded });
}

async function recordMerge(
  tx: Tx,
  [kept, folded]: [ContactRow, ContactRow],
  author?: Author,
): Promise<void> {
  const { threadId } = kept;
  const { practice, name: otherName } = folded;
  await appendEvent(tx, threadId, { type: 'merged', otherName }, author, practice);
  const spareEmail = spareEmailOf(kept, folded);
  if (!spareEmail) return;
  const note = { threadId, practice, body: `${otherName}: ${spareEmail}` };
  await appendMessage(tx, { ...note, ...authorColumns(author), kind: 'note', origin: 'staff' });
}

/** Folds the other contact, with all that is theirs, into the kept one. */
export async function mergeContacts(
  tx: Tx,
  keepId: string,
  otherId: string,
  author?: Author,
): Promise<ContactRow> {
  const [kept, folded] = await getPair(tx, keepId, otherId);
  await moveRecords(tx, kept, folded);

  const foldedThread = await getOwned(tx, 'threads', folded.threadId);
  await recount(tx, foldedThread, null);
  await tx.db.deleteFrom('contacts').where('id', '=', folded.id).execute();
  tx.emit('thread:removed', { id: folded.threadId, mergedInto: kept.threadId });

  const keptThread = await getOwned(tx, 'threads', kept.threadId);
  await rebuildThread(tx, keptThread, joinedThreadState(keptThread, foldedThread));
  const joined = await saveContact(tx, kept, joinedContact(kept, folded));
  await recordMerge(tx, [kept, folded], author);
  // Reviews, calls, pipelines and timelines all name contacts.
  tx.emit('records:changed', { key: [] });
  return settleOptOut(tx, joined, kept.optOutBy === 'staff' || folded.optOutBy === 'staff');
}
