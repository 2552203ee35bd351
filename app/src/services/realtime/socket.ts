import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { serverAddress } from '../api/serverAddress';
import { backoffMs } from '../network/backoff';
import { checkConnection } from '../network/connection';
import { currentAccessToken, renewAccessToken } from '../session/tokens';
import { eventListeners, resyncListeners, type ClientEvents } from './events';
import { followSequence } from './sequence';

/** Heartbeats come every 10 seconds. */
const SILENCE_LIMIT_MS = 25_000;

let live: Socket | null = null;

/** Returns false, and sends nothing later, if there is no connection. */
export function tellServer<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): boolean {
  if (!live?.connected) return false;
  live.emit(name, payload);
  return true;
}

function relay(socket: Socket, onHeard: () => void): void {
  const missedSomething = followSequence();
  socket.onAny((name: string, payload: { seq?: number } | undefined) => {
    onHeard();
    const seq = payload?.seq;
    if (seq !== undefined && missedSomething(name, seq)) resyncListeners.notify();
    eventListeners.notify(name, payload);
  });
}

/** Holds a connection open while the app is online, each attempt with a current token. */
export function keepSocketOpen(): () => void {
  let failures = 0;
  let turn = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    turn++;
    clearTimeout(timer);
    live?.off().offAny().disconnect();
    live = null;
  }

  function retry(turnedDown?: string): void {
    close();
    checkConnection();
    timer = setTimeout(() => void open(turnedDown), backoffMs(failures++));
  }

  async function open(turnedDown?: string): Promise<void> {
    close();
    const ownTurn = turn;
    const asked = turnedDown ? renewAccessToken(turnedDown) : currentAccessToken();
    const token = await asked.catch(() => null);
    if (ownTurn !== turn) return;
    if (token === null) return retry(turnedDown);

    live = io(serverAddress(), {
      auth: { token },
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      reconnection: false,
      forceNew: true,
    });
    live.on('connect_error', ({ message }) =>
      retry(message === 'unauthorized' ? token : undefined),
    );
    live.on('disconnect', () => retry());
    relay(live, () => {
      failures = 0;
      clearTimeout(timer);
      timer = setTimeout(retry, SILENCE_LIMIT_MS);
    });
  }

  const stopFollowing = onlineManager.subscribe(online => (online ? void open() : close()));
  void open();
  return () => {
    stopFollowing();
    close();
  };
}
