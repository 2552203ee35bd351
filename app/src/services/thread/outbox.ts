import type { Message } from '@home-care-crm/core/conversations/message';
import type { NoteInput, ReplyInput } from '@home-care-crm/core/conversations/messageSchemas';
import { nanoid } from '@reduxjs/toolkit';
import { onlineManager } from '@tanstack/react-query';
import { outboxStored } from '../../store/slices/outboxSlice';
import { store, type DeviceState } from '../../store/store';
import type { OutboxItem } from '../../types/outbox';
import { isPassingFault, toApiError, type ApiError } from '../api/ApiError';
import { api } from '../api/client';
import { createListeners } from '../listeners';
import { backoffMs } from '../network/backoff';
import { oneTabAtATime } from '../tabs';
import { changeTimeline } from './timelineCache';

// Each reply is stored on the device, then sent until the server answers. Its `clientId` makes a
// repeat harmless, and within a thread the next one never starts before that answer.

export const refusedTextListeners = createListeners<[OutboxItem, ApiError]>();

/** Written online a moment ago and not yet tried. Every other item has waited. */
const fresh = new Set<string>();
let draining: Promise<void> | null = null;
let failedRounds = 0;
let nextRound: ReturnType<typeof setTimeout> | undefined;

export function ownOutbox({ outbox, session }: DeviceState): OutboxItem[] {
  return Object.values(outbox)
    .filter(item => item.userId === session.account?.user.id)
    .sort((first, second) => first.writtenAt - second.writtenAt);
}

export function dropFromOutbox(clientId: string): void {
  store.dispatch(outboxStored({ id: clientId, value: null }));
}

export function changeInOutbox(clientId: string, change: Partial<OutboxItem>): void {
  const item = store.getState().outbox[clientId];
  if (item) store.dispatch(outboxStored({ id: clientId, value: { ...item, ...change } }));
}

/** Takes in the server's copy, whether it came as the answer or as an event. */
export function acceptMessage(message: Message): void {
  changeTimeline(message.threadId, { put: message });
  if (message.clientId) dropFromOutbox(message.clientId);
}

function post(item: OutboxItem): Promise<Message> {
  const { clientId, threadId, target, body, sendAt } = item;
  const note: NoteInput = { clientId, body, attachmentIds: item.attachments.map(({ id }) => id) };
  const waited = !fresh.delete(clientId) && !item.confirmed;
  if (!target) return api.post(`/threads/${threadId}/notes`, note);
  return api.post('/messages', {
    ...note,
    threadId,
    channel: target.channel,
    identityId: target.identityId ?? undefined,
    replyToId: target.replyToId ?? undefined,
    phone: target.phone ?? undefined,
    sendAt,
    writtenAfter: waited ? item.writtenAfter : undefined,
  } satisfies ReplyInput);
}

/** Returns false if the item must be tried again later. */
async function deliver(item: OutboxItem): Promise<boolean> {
  if (!item.inDoubt) changeInOutbox(item.clientId, { inDoubt: true });
  try {
    acceptMessage(await post(item));
  } catch (cause) {
    const error = toApiError(cause);
    if (isPassingFault(error) || error.status === 401) return false;
    changeInOutbox(item.clientId, { refusal: error.message, inDoubt: false });
    refusedTextListeners.notify(item, error);
  }
  return true;
}

const nextItem = (stalled: Set<string>): OutboxItem | undefined =>
  onlineManager.isOnline()
    ? ownOutbox(store.getState()).find(item => !item.refusal && !stalled.has(item.threadId))
    : undefined;

async function drainRound(stalled: Set<string>): Promise<void> {
  for (let item = nextItem(stalled); item; item = nextItem(stalled)) {
    if (!(await deliver(item))) stalled.add(item.threadId);
  }
}

/** Sends all that can be sent now. A thread whose text is stuck holds up no other. */
export function drainOutbox(): Promise<void> {
  const stalled = new Set<string>();
  clearTimeout(nextRound);
  draining ??= oneTabAtATime('outbox', () => drainRound(stalled)).then(() => {
    draining = null;
    fresh.clear();
    failedRounds = stalled.size > 0 ? failedRounds + 1 : 0;
    if (nextItem(stalled)) return drainOutbox();
    if (stalled.size > 0) nextRound = setTimeout(() => void drainOutbox(), backoffMs(failedRounds));
  });
  return draining;
}

export function addToOutbox(written: Omit<OutboxItem, 'clientId' | 'writtenAt'>): void {
  const clientId = nanoid();
  const previous = ownOutbox(store.getState()).at(-1)?.writtenAt ?? 0;
  const writtenAt = Math.max(Date.now(), previous + 1);
  store.dispatch(outboxStored({ id: clientId, value: { ...written, clientId, writtenAt } }));
  if (onlineManager.isOnline()) fresh.add(clientId);
  void drainOutbox();
}

export function retryInOutbox(clientId: string): void {
  changeInOutbox(clientId, { refusal: undefined, confirmed: true });
  void drainOutbox();
}
