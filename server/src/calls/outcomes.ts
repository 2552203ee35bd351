import type { CallFailure } from '@home-care-crm/core/calls/types';
import { affectThread, type Effect } from '../conversations/inbox/threadEffects';
import { saveThread } from '../conversations/inbox/threadStore';
import { reviseMessage } from '../conversations/timeline/append';
import { presentCall } from '../conversations/timeline/present';
import { raiseAlert } from '../notifications/raiseAlert';
import { SECOND } from '../platform/clock';
import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import type { MessageRow } from '../platform/database/tables/conversations';
import { textBack } from './textBack';

export const isRinging = (call: CallRow): boolean => call.outcome === null;

export function messageOfCall({ db }: Tx, callId: string): Promise<MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('callId', '=', callId)
    .executeTakeFirstOrThrow();
}

/** The one place where a call changes. Its message and its thread follow. */
export async function changeCall(
  tx: Tx,
  before: CallRow,
  change: Partial<CallRow>,
  effect: Effect,
  messageChange?: Partial<MessageRow>,
): Promise<CallRow> {
  await tx.db.updateTable('calls').set(change).where('id', '=', before.id).execute();
  const message = await reviseMessage(tx, await messageOfCall(tx, before.id), messageChange);
  await affectThread(tx, await getOwned(tx, 'threads', before.threadId), message, effect);
  tx.emit('records:changed', { key: ['calls'] });
  return { ...before, ...change };
}

/** `userId` is who answered an incoming call. */
export async function connectCall(tx: Tx, call: CallRow, userId = call.userId): Promise<CallRow> {
  const thread = await getOwned(tx, 'threads', call.threadId);
  if (call.direction === 'in' && thread.folder !== 'open') {
    await saveThread(tx, thread, { status: 'open', snoozedUntil: null });
  }
  return changeCall(tx, call, { outcome: 'answered', answeredAt: tx.now, userId }, 'answers');
}

/** Also takes back an answer that never reached the caller. */
export async function missCall(tx: Tx, call: CallRow): Promise<CallRow> {
  const unanswered = { userId: null, answeredAt: null, durationSec: 0 };
  const change = { ...unanswered, outcome: 'missed', endedAt: tx.now } as const;
  const missed = await changeCall(tx, call, change, 'asks');
  tx.emit('call:missed', presentCall(missed));
  await raiseAlert(tx, { kind: 'missedCall', threadId: call.threadId });
  await textBack(tx, missed);
  return missed;
}

/** Ends a call in whatever state it is. Both sides may report one end, so a repeat does nothing. */
export async function endCall(
  tx: Tx,
  call: CallRow,
  failure: CallFailure | null = null,
  endedAt = tx.now,
): Promise<CallRow> {
  if (call.endedAt !== null) return call;
  if (call.direction === 'in' && isRinging(call)) return missCall(tx, call);
  const durationSec = Math.round((endedAt - (call.answeredAt ?? endedAt)) / SECOND);
  const outcome = call.outcome ?? 'missed';
  return changeCall(tx, call, { outcome, durationSec, failure, endedAt }, 'none');
}
