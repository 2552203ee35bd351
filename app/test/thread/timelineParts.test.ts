import type { Message } from '@home-care-crm/core/conversations/message';
import {
  applyChange,
  positionOf,
  type TimelineChange,
  type TimelinePage,
} from '@home-care-crm/core/conversations/timeline';
import fc from 'fast-check';
import { textParts } from '../../src/utils/textParts';
import { itemsIn, rangeAround, slideRange } from '../../src/utils/timelineRange';
import { timelineRows } from '../../src/utils/timelineRows';
import { PRIYA } from '../support/account';
import { sampleMessage } from '../support/sampleMessage';

const SEEDED = { seed: 1, numRuns: 100 };
const stretchOf = (items: Message[]): TimelinePage => ({
  items,
  nextCursor: null,
  newerCursor: null,
});

test('copies of a message give its newest state in whatever order they come', () => {
  const copies = (['queued', 'sent', 'delivered'] as const).map(
    (status, index): TimelineChange => ({ put: sampleMessage(1, { status, version: index + 1 }) }),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray([...copies, ...copies], { minLength: 6 }), changes => {
      expect(changes.reduce(applyChange, stretchOf([])).items).toMatchObject([
        { status: 'delivered' },
      ]);
    }),
    SEEDED,
  );
});

test('an item beyond the loaded stretch is not joined to it across a hole', () => {
  const items = [sampleMessage(20), sampleMessage(10)];
  const stretch = {
    items,
    nextCursor: positionOf(sampleMessage(10)),
    newerCursor: positionOf(sampleMessage(20)),
  };
  const changes = [5, 15, 25].map(number => ({ put: sampleMessage(number) }));
  expect(changes.reduce(applyChange, stretch).items.map(({ id }) => id)).toEqual([
    'item-20',
    'item-15',
    'item-10',
  ]);
});

test('sliding through a long thread reaches every item and draws at most 120', () => {
  const items = Array.from({ length: 1000 }, (_, index) => sampleMessage(1000 - index));
  let drawn = itemsIn(items, rangeAround(items, 0));
  for (const towards of ['older', 'newer'] as const) {
    const seen = new Set(drawn);
    for (
      let range = slideRange(items, drawn, towards);
      range;
      range = slideRange(items, drawn, towards)
    ) {
      drawn = itemsIn(items, range);
      expect(drawn.length).toBeLessThanOrEqual(120);
      for (const item of drawn) seen.add(item);
    }
    expect(seen.size).toBe(1000);
  }
});

test('rows group by author within five minutes, and part at a day or at the new line', () => {
  const items = [
    sampleMessage(0),
    sampleMessage(200),
    sampleMessage(210),
    sampleMessage(600),
    sampleMessage(610, { channel: 'chat' }),
    sampleMessage(90_000),
  ].reverse();
  const rows = timelineRows({ items, outbox: [], author: PRIYA.user, firstUnreadId: 'item-210' });
  expect(
    rows.map(row => (row.type === 'item' && row.continues ? 'more' : row.type)).join(' '),
  ).toBe('day item more new item item item day item');
});

test('links, numbers and mentions are found, and only safe addresses become links', () => {
  const text = '@Priya call (202) 555-0116 or see maple.example.com/form, not file:///etc/passwd';
  const found = textParts(text, 'US', [PRIYA.user]).filter(({ kind }) => kind !== 'words');
  expect(found.map(({ kind, target }) => `${kind} ${target}`)).toEqual([
    'mention ',
    'phone +12025550116',
    'link https://maple.example.com/form',
  ]);
});

test('cutting a message into parts loses none of it', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.webUrl(),
    fc.constantFrom('202-555-0116', '@Priya', ' '),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = pieces.join('');
      expect(
        textParts(text, 'US', [PRIYA.user])
          .map(part => part.text)
          .join(''),
      ).toBe(text);
    }),
    SEEDED,
  );
});
