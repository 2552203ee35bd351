import { staffRemoved } from '../accounts/users';
import { WIDGET_SOURCE } from '../channels/chat/visitors';
import { contactChanged, contactsCreated, contactsMerging } from '../contacts/hooks';
import { identitiesByContact } from '../contacts/identities';
import type { Reaction } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import { opportunitiesChanged } from './editOpportunities';
import { captureLead, mergeLeads, withdrawLead } from './leads';

export const pipelineReactions: Reaction[] = [
  // The chat widget makes its contacts one at a time.
  contactsCreated.reaction(async (tx, [contact, another]) => {
    if (!contact || another || contact.type === 'other') return;
    const identities = (await identitiesByContact(tx.db, [contact.id])).get(contact.id);
    if (identities?.some(({ source }) => source === WIDGET_SOURCE)) await captureLead(tx, contact);
  }),

  contactChanged.reaction(async (tx, { before, after }) => {
    if (before.type === after.type) return;
    const isLead =
      before.type === 'other'
        ? (await getOwned(tx, 'threads', after.threadId)).lastMessage !== null
        : await withdrawLead(tx, before);
    if (isLead) await captureLead(tx, after);
  }),

  contactsMerging.reaction(async (tx, { kept, folded }) => {
    await tx.db
      .updateTable('opportunities')
      .set({ contactId: kept.id })
      .where('contactId', '=', folded.id)
      .execute();
    await mergeLeads(tx, kept, folded);
  }),

  staffRemoved.reaction(async (tx, { userId }) => {
    await tx.db
      .updateTable('opportunities')
      .set({ ownerId: null })
      .where('ownerId', '=', userId)
      .execute();
    opportunitiesChanged(tx);
  }),
];
