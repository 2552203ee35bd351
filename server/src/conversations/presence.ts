import {
  presenceReportSchema,
  type ThreadPresence,
} from '@home-care-crm/core/conversations/presence';
import type { Socket } from 'socket.io';
import { socketEvent, type StaffConnection } from '../platform/realtime/socketEvent';

// Nothing is stored: the devices that show a thread share a room, and report to each other.

const shownThreads = new WeakMap<Socket, string | null>();
let reports = 0;

/** The business is part of the name, so another business's id leads to an empty room. */
const roomOf = ({ actor }: StaffConnection, threadId: string): string =>
  `thread:${actor.businessId}:${threadId}`;

function tell(from: StaffConnection, threadId: string, activity: ThreadPresence['activity']): void {
  const { actor, socket } = from;
  const presence = {
    threadId,
    userId: actor.userId,
    connectionId: socket.id,
    order: ++reports,
    activity,
  };
  socket.to(roomOf(from, threadId)).emit('thread:presence', presence satisfies ThreadPresence);
}

function moveTo(from: StaffConnection, threadId: string | null): void {
  const before = shownThreads.get(from.socket);
  shownThreads.set(from.socket, threadId);
  if (before === undefined) from.socket.once('disconnecting', () => moveTo(from, null));
  if (before) {
    tell(from, before, 'left');
    void from.socket.leave(roomOf(from, before));
  }
  if (threadId) {
    void from.socket.join(roomOf(from, threadId));
    tell(from, threadId, 'arrived');
  }
}

export const presenceEvent = socketEvent({
  name: 'thread:presence',
  payload: presenceReportSchema,
  handle(from, { threadId, typing }) {
    if (shownThreads.get(from.socket) !== threadId) moveTo(from, threadId);
    if (threadId) tell(from, threadId, typing ? 'typing' : 'viewing');
  },
});
