import { expect, test } from 'vitest';
import { reply, threadNow, timeline } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

test('a text from an unknown number is answered, sent and delivered', async () => {
  const agency = await server.agency();
  const colleague = await listen(server.url, await agency.addColleague());

  const thread = await agency.text('(202) 555-0102', 'Do you offer weekend visits?');
  expect(thread).toMatchObject({
    unreadCount: 1,
    contact: { name: '+12025550102', named: false, type: 'other' },
    lastMessage: { channel: 'sms', snippet: 'Do you offer weekend visits?' },
  });

  expect(await reply(agency, thread.id, 'We do.')).toMatchObject({ status: 'queued' });
  await server.settle();
  await server.settle(1000);

  expect(await agency.outbox()).toMatchObject([{ to: '+12025550102', body: 'We do.' }]);
  expect((await timeline(agency, thread.id)).at(-1)).toMatchObject({ status: 'delivered' });
  expect(await threadNow(agency, thread.id)).toMatchObject({ unreadCount: 0, waitingSince: null });
  await eventually(() =>
    expect(colleague.heard('message:status').map(({ status }) => status)).toEqual([
      'sent',
      'delivered',
    ]),
  );
  const numbers = colleague.events.map(({ payload }) => payload.seq);
  expect(numbers).toEqual(numbers.map((_, index) => (numbers[0] ?? 0) + index));
  expect(server.logged).toEqual([]);
});
