import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import { findIdentity, phoneKey } from '../../contacts/identities';
import { optOutsAmong } from '../../contacts/optOutRecords';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { holdReply } from './holds';
import { advanceStatus } from './status';

async function objectionTo(tx: Tx, message: MessageRow): Promise<FailureCode | null> {
  const { channel, transport, phone } = message;
  if (!transport || !tx.ctx.transports[transport]) return 'line_unavailable';
  if (!channel || !CHANNEL_TRAITS[channel].isTexting) return null;
  // A text written for the practice line must never leave on a real one.
  if (transport !== tx.business.line || !phone) return 'line_unavailable';
  const { contactId } = await getOwned(tx, 'threads', message.threadId);
  const contact = await getOwned(tx, 'contacts', contactId);
  if (contact.practice && transport !== 'practice') return 'line_unavailable';
  const isOptedOut = contact.optOutBy !== null || (await optOutsAmong(tx, [phone])).has(phone);
  if (isOptedOut && !message.passesOptOut) return 'opted_out';
  const holder = await findIdentity(tx, phoneKey(phone));
  return holder?.contactId === contactId ? null : 'number_changed';
}

/** Stands before every send. What may not leave is failed, or held for its writer to decide. */
export async function clearToSend(tx: Tx, message: MessageRow): Promise<boolean> {
  const failure = await objectionTo(tx, message);
  if (failure === 'number_changed' && message.origin === 'staff') {
    await holdReply(tx, message, failure);
  } else if (failure) {
    await advanceStatus(tx, message, { status: 'failed', failure });
  }
  return failure === null;
}
