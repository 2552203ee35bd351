import type { Message } from '@home-care-crm/core/conversations/message';
import type { TimelinePage } from '@home-care-crm/core/conversations/timeline';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { isoTime } from '../../src/platform/clock';
import { timeline } from '../support/conversation';
import { serverForFile } from '../support/testServer';

const DANA = '+12025550102';
const server = serverForFile();

let agency: Agency;
let path: string;
/** Newest first. */
let all: Message[];

const read = (query: string): Promise<TimelinePage> => agency.api.get(`${path}?${query}`);

beforeAll(async () => {
  agency = await server.agency();
  // They arrive out of order, and several share each moment.
  for (let index = 0; index < 24; index++) {
    const createdAt = isoTime(server.now - ((index * 5) % 7) * 1000);
    await agency.receive({ channel: 'sms', from: DANA, body: `Text ${index}`, createdAt });
  }
  const { id } = await agency.findThread(DANA);
  path = `/threads/${id}/messages`;
  all = (await timeline(agency, id)).reverse();
});

test('from around any item, paging both ways gives the whole thread once and in order', async () => {
  const times = all.map(({ createdAt }) => createdAt);
  expect(times).toEqual([...times].sort().reverse());
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...all),
      fc.integer({ min: 1, max: 12 }),
      async (item, limit) => {
        let { items, nextCursor, newerCursor } = await read(`aroundId=${item.id}&limit=${limit}`);
        expect(items).toContainEqual(item);
        while (nextCursor) {
          const older = await read(`cursor=${nextCursor}&limit=${limit}`);
          [items, nextCursor] = [[...items, ...older.items], older.nextCursor];
        }
        while (newerCursor) {
          const newer = await read(`newerThan=${newerCursor}&limit=${limit}`);
          [items, newerCursor] = [[...newer.items, ...items], newer.newerCursor];
        }
        expect(items).toEqual(all);
      },
    ),
    { numRuns: 15 },
  );
});

test('around a time it gives the first item of that time and the one before', async () => {
  const time = isoTime(server.now - 3000);
  const first = all.findLastIndex(({ createdAt }) => createdAt === time);
  expect((await read(`aroundTime=${time}&limit=2`)).items).toEqual(all.slice(first, first + 2));
});

test('around an item that is gone it gives the newest page', async () => {
  expect(await read('aroundId=gone&limit=3')).toMatchObject({
    items: all.slice(0, 3),
    newerCursor: null,
  });
});

test.each(['cursor=nonsense', 'newerThan=soon_1', 'aroundTime=noon'])(
  '%s is refused',
  async query => {
    expect((await server.ask(agency.admin, 'GET', `${path}?${query}`)).status).toBe(422);
  },
);
