import type { BusinessEvents } from '@home-care-crm/core/common/events';
import { createListeners } from '../listeners';

/** An area adds its own events to these two with `declare module`. */
export interface ServerEvents extends BusinessEvents {
  heartbeat: { seq: number };
}

export interface ClientEvents {
  'thread:read': { threadId: string };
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
