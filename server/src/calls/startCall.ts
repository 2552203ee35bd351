import { createContact } from '../contacts/store';
import { receive, type InboundEvent } from '../conversations/inbound/receive';
import { affectThread } from '../conversations/inbox/threadEffects';
import { appendMessage, type MessageDraft } from '../conversations/timeline/append';
import { raiseAlert } from '../notifications/raiseAlert';
import type { Tx } from '../platform/context';
import { findOwned, getOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import { flag } from '../platform/database/tables/values';
import { newId } from '../platform/ids';
import { changeCallSettings, readCallSettings } from './settings';
import { limitRinging } from './timeLimits';

type CallDraft = Pick<CallRow, 'threadId' | 'direction' | 'phone' | 'practice'> & Partial<CallRow>;

/** Every call is stored as it starts to ring, so that a crash cannot lose one. */
async function storeCall(tx: Tx, draft: CallDraft): Promise<CallRow> {
  const call: CallRow = {
    id: newId(),
    businessId: tx.businessId,
    outcome: null,
    durationSec: 0,
    userId: null,
    failure: null,
    textedBack: 0,
    startedAt: tx.now,
    answeredAt: null,
    endedAt: null,
    ...draft,
  };
  await tx.db.insertInto('calls').values(call).execute();
  await limitRinging(tx, call);
  if (call.direction === 'in')
    await raiseAlert(tx, { kind: 'ringingCall', threadId: call.threadId });
  tx.emit('records:changed', { key: ['calls'] });
  return call;
}

/** For a call with no identity for the inbound door to match: ours, or a withheld number's. */
export async function startCallInThread(
  tx: Tx,
  draft: CallDraft,
  details: Pick<MessageDraft, 'origin'> & Partial<MessageDraft>,
): Promise<CallRow> {
  const call = await storeCall(tx, draft);
  const { threadId, direction, phone, practice } = call;
  const shared = { threadId, direction, phone, practice };
  const message = await appendMessage(tx, {
    ...details,
    ...shared,
    channel: 'call',
    callId: call.id,
  });
  await affectThread(tx, await getOwned(tx, 'threads', threadId), message, 'none');
  return call;
}

/** A repeated event gives its first call, or nothing if that id belongs to another channel. */
export async function receiveCall(
  tx: Tx,
  event: Omit<InboundEvent, 'channel' | 'body'>,
): Promise<CallRow | undefined> {
  const { message } = await receive(tx, {
    ...event,
    channel: 'call',
    body: '',
    effect: 'none',
    async storeRecord(threadId) {
      const call = await storeCall(tx, {
        threadId,
        direction: 'in',
        phone: event.identity.address,
        practice: flag(event.practice ?? false),
        startedAt: Math.min(event.createdAt ?? tx.now, tx.now),
      });
      return { callId: call.id };
    },
  });
  return findOwned(tx, 'calls', message.callId ?? '');
}

export async function receiveWithheldCall(tx: Tx): Promise<CallRow> {
  const { withheldContactId } = await readCallSettings(tx);
  let contact = await findOwned(tx, 'contacts', withheldContactId ?? '');
  // Given a number, it has become somebody, and the next withheld caller may be anybody.
  if (!contact || contact.phone) {
    contact = await createContact(tx, { name: 'Withheld number', identities: [] });
    await changeCallSettings(tx, { withheldContactId: contact.id });
  }
  const draft = { threadId: contact.threadId, direction: 'in', phone: null, practice: 0 } as const;
  return startCallInThread(tx, draft, { origin: 'contact' });
}
