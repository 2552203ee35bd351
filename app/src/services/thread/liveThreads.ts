import type { Thread } from '@home-care-crm/core/conversations/thread';
import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { draftIdOf, draftStored } from '../../store/slices/draftsSlice';
import { store } from '../../store/store';
import { queryClient, refreshQueries } from '../query/queryClient';
import { onServerEvent, resyncListeners } from '../realtime/events';
import { acceptMessage, changeInOutbox, drainOutbox, ownOutbox } from './outbox';
import { changeTimeline, timelineKey } from './timelineCache';

export const threadKey = (threadId: string): QueryKey => ['thread', threadId];
export const replyTargetsKey = (threadId: string): QueryKey => ['reply-targets', threadId];

/** Of two copies of a thread, whichever way they came, the newer. */
export const newerThread = (known: Thread | undefined, heard: Thread): Thread =>
  known && known.version > heard.version ? known : heard;

function keepThread(thread: Thread): void {
  const queryKey = threadKey(thread.id);
  if (!queryClient.getQueryState(queryKey)) return;
  queryClient.setQueryData<Thread>(queryKey, known => newerThread(known, thread));
}

/** Unsent words follow a merged thread to its new home. */
function moveUnsent(from: string, to: string | undefined): void {
  for (const item of ownOutbox(store.getState())) {
    if (to && item.threadId === from) changeInOutbox(item.clientId, { threadId: to });
  }
  for (const isNote of [false, true]) {
    const { drafts } = store.getState();
    const moving = drafts[draftIdOf(from, isNote)];
    if (!moving) continue;
    store.dispatch(draftStored({ id: draftIdOf(from, isNote), value: null }));
    if (!to) continue;
    const there = drafts[draftIdOf(to, isNote)];
    const value = there
      ? {
          ...there,
          body: `${there.body}\n${moving.body}`,
          attachments: [...there.attachments, ...moving.attachments],
        }
      : moving;
    store.dispatch(draftStored({ id: draftIdOf(to, isNote), value }));
  }
}

function forgetThread({ id, mergedInto }: { id: string; mergedInto?: string }): void {
  moveUnsent(id, mergedInto);
  for (const queryKey of [threadKey(id), timelineKey(id), replyTargetsKey(id)]) {
    void queryClient.resetQueries({ queryKey });
  }
  if (mergedInto) void refreshQueries(timelineKey(mergedInto));
}

/** Keeps every cached thread in step with events, and the outbox moving. */
export function followThreads(): () => void {
  const stops = [
    onServerEvent('message:new', acceptMessage),
    onServerEvent('message:updated', acceptMessage),
    onServerEvent('message:status', status => changeTimeline(status.threadId, { status })),
    onServerEvent('message:removed', ({ id, threadId }) =>
      changeTimeline(threadId, { remove: id }),
    ),
    onServerEvent('thread:updated', keepThread),
    onServerEvent('thread:removed', forgetThread),
    onlineManager.subscribe(() => void drainOutbox()),
    resyncListeners.add(() => void drainOutbox()),
  ];
  void drainOutbox();
  return () => stops.forEach(stop => stop());
}
