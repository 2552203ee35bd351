import type { BusinessEvents, Sequenced } from '@home-care-crm/core/common/events';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

export interface Listener {
  socket: Socket;
  /** Everything heard but heartbeats, in order. */
  events: { name: string; payload: { seq: number } }[];
  heard<Name extends keyof BusinessEvents>(name: Name): Sequenced<BusinessEvents[Name]>[];
}

export const eventually = <Result>(check: () => Result | Promise<Result>): Promise<Result> =>
  vi.waitFor(check, { timeout: 15_000, interval: 10 });

/** A colleague's socket, closed when the test ends. Rejects if the server refuses it. */
export async function listen(url: string, person: { accessToken: string }): Promise<Listener> {
  const socket = io(url, {
    auth: { token: person.accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events: Listener['events'] = [];
  socket.onAny((name: string, payload: { seq: number }) => {
    if (name !== 'heartbeat') events.push({ name, payload });
  });
  await new Promise((resolve, reject) => {
    socket.once('heartbeat', resolve).once('connect_error', reject);
  });
  return {
    socket,
    events,
    heard: name =>
      events.filter(event => event.name === name).map(({ payload }) => payload as never),
  };
}
