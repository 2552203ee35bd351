import type { Message } from '@home-care-crm/core/conversations/message';
import type { TimelinePage } from '@home-care-crm/core/conversations/timeline';
import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { queryClient, refreshQueries } from '../../src/services/query/queryClient';
import { eventListeners } from '../../src/services/realtime/events';
import { followSequence } from '../../src/services/realtime/sequence';
import { keepTokens } from '../../src/services/session/tokens';
import { followThreads } from '../../src/services/thread/liveThreads';
import { addToOutbox } from '../../src/services/thread/outbox';
import { fetchTimeline, timelineKey } from '../../src/services/thread/timelineCache';
import { accountLoaded } from '../../src/store/slices/sessionSlice';
import { store } from '../../src/store/store';
import { PRIYA } from '../support/account';
import { answerRequests, type Reply, type SeenRequest } from '../support/answerRequests';
import { MOBILE, sampleMessage } from '../support/sampleMessage';

// The app's real outbox and cache, against a model of the server that keeps its one promise: a
// repeated clientId is answered with the first message. The server's own tests hold it to that.

jest.mock('expo-secure-store', () => ({ setItemAsync: () => Promise.resolve() }));
jest.mock('../../src/services/network/backoff', () => ({ backoffMs: () => 100 }));
jest.useFakeTimers();
jest.setSystemTime(Date.UTC(2027, 0, 4));

const SENDS = 1000;
const THREADS = ['ana', 'ben', 'cruz', 'dana', 'eli'];
const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 4, numRuns: 9973 });
let rolled = 0;
const roll = (): number => rolls[rolled++ % rolls.length] ?? 0;
const faults = { dropped: 0, repeated: 0 };

/** One packet: lost, late, or delivered twice, the second time long after. */
function carry(arrive: () => void): void {
  const fate = roll();
  if (fate < 10) return void faults.dropped++;
  setTimeout(arrive, roll());
  if (fate < 90) return;
  faults.repeated++;
  setTimeout(arrive, roll() * 20);
}

const stored = new Map<string, Message>();
const missedSomething = followSequence();
let lastSeq = 0;

function hear(name: string, payload: object, seq: number): void {
  if (missedSomething(name, seq)) void refreshQueries([]);
  eventListeners.notify(name, payload);
}

function save(name: string, message: Message): void {
  const seq = ++lastSeq;
  stored.set(message.clientId ?? '', message);
  carry(() => hear(name, message, seq));
}

const storedIn = (threadId: string | undefined): Message[] =>
  [...stored.values()].filter(message => message.threadId === threadId);

function serve({ route, body }: SeenRequest): Reply {
  if (route !== 'POST /messages') {
    const items = storedIn(route.split('/')[2]).reverse();
    return [200, { items, nextCursor: null, newerCursor: null }];
  }
  const {
    clientId,
    threadId,
    body: words,
  } = body as Record<'clientId' | 'threadId' | 'body', string>;
  if (stored.has(clientId)) return [200, stored.get(clientId)];
  const message = sampleMessage(stored.size, {
    clientId,
    threadId,
    body: words,
    origin: 'staff',
    status: 'queued',
  });
  save('message:new', message);
  setTimeout(() => save('message:status', { ...message, status: 'sent', version: 2 }), 10);
  setTimeout(() => save('message:status', { ...message, status: 'delivered', version: 3 }), 30);
  return [201, message];
}

function overFaultyNetwork(request: SeenRequest): Promise<Reply> {
  return new Promise(resolve => {
    setTimeout(() => resolve(null), 250);
    carry(() => {
      const reply = serve(request);
      carry(() => resolve(reply));
    });
  });
}

test('1,000 texts leave once and in order though packets drop, repeat and overtake', async () => {
  store.dispatch(accountLoaded(PRIYA));
  await keepTokens({ accessToken: 'access' });
  answerRequests(overFaultyNetwork);
  const stops = THREADS.map(id =>
    new QueryObserver(queryClient, {
      queryKey: timelineKey(id),
      queryFn: () => fetchTimeline(id, {}),
      structuralSharing: false,
      retry: true,
      retryDelay: 100,
    }).subscribe(() => undefined),
  );
  stops.push(followThreads());

  const written = Array.from({ length: SENDS }, (_, index) => ({
    threadId: THREADS[roll() % THREADS.length] ?? '',
    body: `Reply ${index}`,
  }));
  for (const text of written) {
    addToOutbox({ ...text, userId: 'priya', target: MOBILE, attachments: [], writtenAfter: '' });
    await jest.advanceTimersByTimeAsync(roll() * 4);
  }
  await jest.advanceTimersByTimeAsync(60_000);
  hear('heartbeat', {}, lastSeq);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(Math.min(faults.dropped, faults.repeated)).toBeGreaterThan(SENDS / 2);
  expect(store.getState().outbox).toEqual({});
  for (const id of THREADS) {
    const expected = written
      .filter(({ threadId }) => threadId === id)
      .map(({ body }) => `${body} delivered`);
    const shown = queryClient.getQueryData<TimelinePage>(timelineKey(id))?.items ?? [];
    const summary = ({ body, status }: Message): string => `${body} ${status}`;
    expect(storedIn(id).map(summary)).toEqual(expected);
    expect(shown.map(summary).reverse()).toEqual(expected);
  }
  stops.forEach(stop => stop());
  queryClient.clear();
});
