import type { Page } from '@home-care-crm/core/common/types';
import type { Message } from '@home-care-crm/core/conversations/message';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceStatus } from '../../src/conversations/outgoing/status';
import { getOwned } from '../../src/platform/database/owned';
import { reply, threadNow, timeline } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { serverForFile } from '../support/testServer';

const DANA = '+12025550102';
const server = serverForFile();

test('1,000 replies whose requests are repeated and overtaken leave once and in order', async () => {
  const agency = await server.agency();
  const numbers = Array.from(
    { length: 20 },
    (_, index) => `+1202555${String(110 + index).padStart(4, '0')}`,
  );
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 4, numRuns: 1000 });
  const bodiesFor = (number: string): string[] =>
    Array.from({ length: 50 }, (_, index) => `${number} ${index}`);

  // As the app does, each thread sends its next reply only when the last has been answered.
  await Promise.all(
    numbers.map(async (number, lane) => {
      const { id } = await agency.text(number, 'Hello');
      const bodies = bodiesFor(number);
      const send = (body: string): Promise<Message> => reply(agency, id, body, { clientId: body });
      const stragglers: Promise<unknown>[] = [];
      for (const [index, body] of bodies.entries()) {
        const roll = rolls[lane * 50 + index] ?? 0;
        const copies = roll < 10 ? [send(body), send(body)] : [send(body)];
        if (roll >= 90) stragglers.push(send(bodies[roll % (index + 1)] ?? body));
        await Promise.race(copies);
        stragglers.push(...copies);
      }
      await Promise.all(stragglers);
    }),
  );
  await server.settle();

  const left: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<{ body: string }> = await agency.api.get(
      `/practice/outbox?limit=200&cursor=${cursor}`,
    );
    left.unshift(...page.items.map(({ body }) => body).reverse());
    cursor = page.nextCursor;
  }
  expect(left).toHaveLength(1000);
  for (const number of numbers)
    expect(left.filter(body => body.startsWith(number))).toEqual(bodiesFor(number));
}, 180_000);

test('a reply whose answer was lost is one text and one row when it is sent again', async () => {
  const agency = await server.agency();
  const { id: threadId } = await agency.text(DANA, 'Is Rosa coming?');
  const request = { clientId: 'first', channel: 'sms', threadId, body: 'Yes, at 9.' };
  const first = await server.ask<Message>(agency.admin, 'POST', '/messages', request);
  await server.settle();
  // Even what would refuse a new text does not turn a repeat into a failure.
  await agency.api.patch(`/contacts/${(await threadNow(agency, threadId)).contactId}`, {
    smsOptOut: true,
  });
  const again = await server.ask<Message>(agency.admin, 'POST', '/messages', request);
  await server.settle();

  expect([first.status, again.status, again.body.id]).toEqual([201, 200, first.body.id]);
  expect(await agency.outbox()).toHaveLength(1);
  expect(
    (await timeline(agency, threadId)).filter(({ body }) => body === request.body),
  ).toHaveLength(1);
});

test('receipts that come as delivered, then sent, leave it delivered and are told once', async () => {
  const agency = await server.agency();
  const thread = await agency.text(DANA, 'Is Rosa coming?');
  const { id } = await reply(agency, thread.id, 'Yes.');
  await server.settle();
  const colleague = await listen(server.url, agency.admin);
  for (const status of ['delivered', 'sent', 'delivered'] as const) {
    await server.ctx.write(agency.business.id, async tx =>
      advanceStatus(tx, await getOwned(tx, 'messages', id), { status }),
    );
  }
  await agency.api.patch(`/threads/${thread.id}`, { unread: true });
  await eventually(() => expect(colleague.heard('thread:updated')).not.toEqual([]));

  expect(colleague.heard('message:status')).toMatchObject([{ id, status: 'delivered' }]);
  expect((await timeline(agency, thread.id)).at(-1)).toMatchObject({ status: 'delivered' });
});

test('"stop" twice opts out with one confirmation, which outlives deleting the contact', async () => {
  const agency = await server.agency();
  await agency.text(DANA, 'stop');
  const { id, contactId } = await agency.text(DANA, 'stop');
  await server.settle();
  const confirmations = (await timeline(agency, id)).filter(
    ({ kind, direction }) => kind === 'message' && direction === 'out',
  );
  expect(confirmations).toMatchObject([{ origin: 'auto', status: 'sent' }]);
  expect(await agency.outbox()).toHaveLength(1);
  await expect(reply(agency, id, 'Are you sure?')).rejects.toThrow(/409.*opted_out/);

  await agency.api.delete(`/contacts/${contactId}`);
  expect(await agency.api.post('/contacts', { name: 'Dana', phone: DANA })).toMatchObject({
    smsOptOut: true,
  });
});

test.each(['Can Rosa stop at the pharmacy?', 'Cancel my shift'])(
  '"%s" is an ordinary message',
  async body => {
    const thread = await (await server.agency()).text(DANA, body);
    expect(thread.contact.smsOptOut).toBe(false);
    expect(thread.waitingSince).not.toBeNull();
  },
);
