import { nextSendTime } from '@home-care-crm/core/texting/sendWindow';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { flag } from '../../platform/database/tables/values';
import { Refusal } from '../../platform/errors';
import { defineHook } from '../../platform/hooks';
import { affectThread } from '../inbox/threadEffects';
import { appendMessages, authorColumns, type Author, type MessageDraft } from '../timeline/append';
import { PRIORITY } from './claims';
import { sendingWorker } from './dispatcher';
import { storeStatus } from './status';

/** Announced before a failed message is queued again. A reaction may throw a Refusal. */
export const retryRequested = defineHook<MessageRow>();

export function wakeSending(tx: Tx): void {
  tx.afterCommit(() => sendingWorker(tx.ctx).wake());
}

/** Every outgoing message starts here, in the transaction of the action that caused it. */
export function queueMessages(tx: Tx, drafts: MessageDraft[]): Promise<MessageRow[]> {
  wakeSending(tx);
  return appendMessages(
    tx,
    drafts.map(draft => ({
      ...draft,
      status: 'queued',
      practice: flag(draft.transport === 'practice'),
      dueAt: draft.holdReason ? null : (draft.sendAt ?? tx.now),
    })),
  );
}

export interface AutomaticText {
  /** To know the message's id beforehand. */
  id?: string;
  contact: ContactRow;
  /** The main number by default. */
  phone?: string;
  body: string;
  origin: 'auto' | 'invite' | 'campaign';
  author?: Author;
  batchId?: string;
  anyHour?: boolean;
  passesOptOut?: boolean;
}

/** Texts that are not conversation. Invitations and campaigns keep to the pace and the window. */
export function queueTexts(tx: Tx, texts: AutomaticText[]): Promise<MessageRow[]> {
  const opensAt = nextSendTime(tx.now, tx.business.timeZone);
  const drafts = texts.map(({ id, contact, body, origin, ...text }): MessageDraft => {
    const waits = origin !== 'auto' && !text.anyHour && opensAt > tx.now;
    return {
      id,
      body,
      origin,
      threadId: contact.threadId,
      channel: 'sms',
      // With no line the guard fails it, in plain sight.
      transport: tx.business.line ?? 'carrier',
      phone: text.phone ?? contact.phone,
      batchId: text.batchId,
      priority: PRIORITY[origin === 'auto' ? 'reply' : origin],
      sendAt: waits ? opensAt : null,
      anyHour: flag(text.anyHour ?? false),
      passesOptOut: flag(text.passesOptOut ?? false),
      ...authorColumns(text.author),
    };
  });
  return queueMessages(tx, drafts);
}

export async function retryMessage(tx: Tx, message: MessageRow): Promise<MessageRow> {
  if (message.status !== 'failed') {
    throw new Refusal(409, 'not_failed', {
      en: 'Only a message that failed can be retried.',
      es: 'Solo se puede reintentar un mensaje que falló.',
    });
  }
  await retryRequested.announce(tx, message);
  const queued = await storeStatus(tx, message, { status: 'queued', dueAt: tx.now, attempts: 0 });
  await affectThread(tx, await getOwned(tx, 'threads', message.threadId), queued, 'answers');
  wakeSending(tx);
  return queued;
}
