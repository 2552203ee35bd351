import type { Page } from '@home-care-crm/core/common/types';
import {
  belongsInView,
  compareInView,
  INBOX_FILTERS,
  INBOX_FOLDERS,
  type InboxView,
} from '@home-care-crm/core/conversations/inboxView';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { inHeldOrder } from '../../src/hooks/inbox/useSteadyRows';
import {
  acceptThread,
  dropThread,
  forgetThreads,
  listKey,
} from '../../src/services/inbox/inboxCache';
import { rowsOf, toInboxPage } from '../../src/services/inbox/inboxPages';
import { queryClient } from '../../src/services/query/queryClient';
import { sampleThread } from './sampleThread';

const ME = 'priya';
const PAGE_SIZE = 2;

const anyId = fc.constantFrom(...'abcdefghij');
const anyTime = fc.integer({ min: 0, max: 8 }).map(minute => `2027-01-06T14:0${minute}:00.000Z`);
const anyState = fc.record({
  status: fc.constantFrom('open', 'open', 'open', 'closed'),
  assigneeId: fc.constantFrom(ME, ME, 'joel', null),
  unreadCount: fc.integer({ min: 0, max: 2 }),
  lastMessageAt: anyTime,
  waitingSince: fc.option(anyTime),
  snoozedUntil: fc.constantFrom(null, null, null, '2027-01-07T13:00:00.000Z'),
});
const anyView = fc.record({
  filter: fc.constantFrom(...INBOX_FILTERS),
  status: fc.constantFrom('open', 'open', ...INBOX_FOLDERS),
});
const anyStep = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('change'), id: anyId, state: anyState }) },
  {
    weight: 1,
    arbitrary: fc.record({ kind: fc.constantFrom('remove', 'late-answer'), id: anyId }),
  },
  {
    weight: 5,
    arbitrary: fc.record({ kind: fc.constantFrom('more', 'refetch', 'answer', 'answer') }),
  },
);

const settle = (): Promise<void> => new Promise(resolve => setImmediate(resolve));

/** A server that reads each page when asked, and answers only when told to. */
class SlowServer {
  readonly threads = new Map<string, Thread>();
  readonly unanswered: (() => void)[] = [];

  constructor(private readonly view: InboxView) {}

  list(): Thread[] {
    return [...this.threads.values()]
      .filter(thread => belongsInView(thread, this.view, ME))
      .sort((first, second) => compareInView(this.view, first, second));
  }

  page(cursor: string | null): Promise<Page<Thread>> {
    const rest = this.list().filter(
      thread => !cursor || compareInView(this.view, thread, JSON.parse(cursor) as Thread) > 0,
    );
    const items = rest.slice(0, PAGE_SIZE);
    const nextCursor = rest.length > PAGE_SIZE ? JSON.stringify(items.at(-1)) : null;
    return new Promise(resolve => this.unanswered.push(() => resolve({ items, nextCursor })));
  }

  async answerAll(): Promise<void> {
    do {
      this.unanswered.shift()?.();
      await settle();
    } while (this.unanswered.length > 0);
  }
}

afterEach(() => queryClient.clear());

test('a list kept by events equals a fresh fetch, however they cross with its pages', async () => {
  const property = fc.asyncProperty(
    anyView,
    fc.dictionary(anyId, anyState, { minKeys: 7 }),
    fc.array(anyStep, { minLength: 10, maxLength: 40 }),
    async (view, initial, steps) => {
      queryClient.clear();
      forgetThreads();
      const server = new SlowServer(view);
      const firstAnswers = new Map<string, Thread>();
      const removed = new Set<string>();
      for (const [id, state] of Object.entries(initial))
        server.threads.set(id, sampleThread(id, state));
      const list = new InfiniteQueryObserver(queryClient, {
        queryKey: listKey(view),
        queryFn: ({ pageParam }) => server.page(pageParam).then(toInboxPage),
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
        gcTime: Infinity,
        staleTime: Infinity,
      });
      const stop = list.subscribe(() => undefined);

      for (const step of steps) {
        if (step.kind === 'change' && !removed.has(step.id)) {
          const version = (server.threads.get(step.id)?.version ?? 0) + 1;
          const thread = sampleThread(step.id, { ...step.state, version });
          server.threads.set(step.id, thread);
          firstAnswers.set(step.id, firstAnswers.get(step.id) ?? thread);
          acceptThread(thread, ME);
        } else if (step.kind === 'remove') {
          server.threads.delete(step.id);
          removed.add(step.id);
          dropThread(step.id);
        } else if (step.kind === 'late-answer') {
          const stale = firstAnswers.get(step.id);
          if (stale) acceptThread(stale, ME);
        } else if (step.kind === 'more') void list.fetchNextPage({ cancelRefetch: false });
        else if (step.kind === 'refetch') void list.refetch();
        else if (step.kind === 'answer') server.unanswered.shift()?.();
        await settle();
      }

      const shown = (): Thread[] => rowsOf(list.getCurrentResult().data?.pages ?? []);
      await server.answerAll();
      expect(shown()).toEqual(server.list().slice(0, shown().length));
      while (list.getCurrentResult().hasNextPage) {
        void list.fetchNextPage();
        await server.answerAll();
      }
      expect(shown()).toEqual(server.list());
      stop();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 200 });
});

test('an event does not make an out-of-date list pass for a current one', async () => {
  const queryKey = listKey({ filter: 'all', status: 'open' });
  const pages = [toInboxPage({ items: [], nextCursor: null })];
  queryClient.setQueryData(queryKey, { pages, pageParams: [null] });
  await queryClient.invalidateQueries({ queryKey });

  acceptThread(sampleThread('dana'), ME);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    isInvalidated: true,
    data: { pages: [{ items: [{ id: 'dana' }] }] },
  });
});

test('held rows keep their places, take new words, and still gain the next page', () => {
  const held = ['a', 'b', 'c'].map(id => sampleThread(id));
  const live = [
    sampleThread('new'),
    sampleThread('c', { unreadCount: 1 }),
    sampleThread('a'),
    sampleThread('d'),
  ];

  const rows = inHeldOrder(held, live).map(row => `${row.id}${row.unreadCount}`);

  expect(rows).toEqual(['a0', 'b0', 'c1', 'd0']);
});
