import { onlineManager } from '@tanstack/react-query';
import { resyncListeners } from '../../src/services/realtime/events';
import { keepSocketOpen } from '../../src/services/realtime/socket';
import { keepTokens } from '../../src/services/session/tokens';
import { accountLoaded } from '../../src/store/slices/sessionSlice';
import { store } from '../../src/store/store';
import { PRIYA } from '../support/account';
import { answerRequests } from '../support/answerRequests';

class MockSocket {
  readonly handlers = new Map<string, (...args: unknown[]) => void>();
  closed = false;

  constructor(readonly token: string) {}

  on = (name: string, handle: () => void): unknown => this.handlers.set(name, handle);
  onAny = (handle: () => void): unknown => this.handlers.set('*', handle);
  off = (): this => this;
  offAny = (): this => this;
  disconnect = (): boolean => (this.closed = true);
  hear = (name: string, seq: number): void => this.handlers.get('*')?.(name, { seq });
}

const mockSockets: MockSocket[] = [];
jest.mock('socket.io-client', () => ({
  io: (_address: string, { auth }: { auth: { token: string } }) => {
    mockSockets.unshift(new MockSocket(auth.token));
    return mockSockets[0];
  },
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: () => Promise.resolve() }));
jest.mock('../../src/services/network/connection');
jest.useFakeTimers();

const resync = jest.fn();
resyncListeners.add(resync);
let stop: () => void;

beforeEach(async () => {
  mockSockets.length = 0;
  resync.mockClear();
  store.dispatch(accountLoaded(PRIYA));
  await keepTokens({ accessToken: 'old', refreshToken: 'refresh' });
  stop = keepSocketOpen();
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => stop());

test('it refetches on connecting and after a gap, and at no other time', () => {
  const heard: [string, number][] = [
    ['heartbeat', 7],
    ['message:new', 8],
    ['heartbeat', 8],
    ['message:new', 10],
    ['message:new', 11],
    ['heartbeat', 12],
  ];
  const refetches = heard.map(([name, seq]) => {
    mockSockets[0]?.hear(name, seq);
    return resync.mock.calls.length;
  });
  expect(refetches).toEqual([1, 1, 1, 2, 2, 3]);
});

test('a refused token is renewed before the next attempt', async () => {
  answerRequests(() => [200, { ...PRIYA, accessToken: 'new', refreshToken: 'refresh' }]);
  mockSockets[0]?.handlers.get('connect_error')?.(new Error('unauthorized'));
  await jest.advanceTimersByTimeAsync(500);
  expect(mockSockets.map(({ token, closed }) => [token, closed])).toEqual([
    ['new', false],
    ['old', true],
  ]);
});

test('a connection that falls silent is replaced', async () => {
  mockSockets[0]?.hear('heartbeat', 1);
  await jest.advanceTimersByTimeAsync(26_000);
  expect(mockSockets.map(({ closed }) => closed)).toEqual([false, true]);
});

test('it rests while offline, and refetches on its return', async () => {
  mockSockets[0]?.hear('heartbeat', 1);
  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(mockSockets.map(({ closed }) => closed)).toEqual([true]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  mockSockets[0]?.hear('heartbeat', 1);
  expect(resync).toHaveBeenCalledTimes(2);
});
