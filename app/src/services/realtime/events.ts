import type { BusinessEvents } from '@home-care-crm/core/common/events';
import type { PresenceReport, ThreadPresence } from '@home-care-crm/core/conversations/presence';
import { createListeners } from '../listeners';

/** An area adds its own events to these two with `declare module`. */
export interface ServerEvents extends BusinessEvents {
  'thread:presence': ThreadPresence;
}

export interface ClientEvents {
  'thread:read': { threadId: string };
  'thread:presence': PresenceReport;
}

export const eventListeners = createListeners<[name: string, payload: unknown]>();

/** Told on every connect and after a gap: events were missed, so what they built is suspect. */
export const resyncListeners = createListeners<[]>();

export function onServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handle: (payload: ServerEvents[Name]) => void,
): () => void {
  return eventListeners.add((heard, payload) => {
    if (heard === name) handle(payload as ServerEvents[Name]);
  });
}
