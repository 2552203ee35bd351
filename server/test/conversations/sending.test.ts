import { expect, test } from 'vitest';
import { signInToAgency, type Agency } from '../../../scripts/support/agency';
import { contactForNumber } from '../../src/contacts/store';
import {
  queueTexts,
  retryMessage,
  type AutomaticText,
} from '../../src/conversations/outgoing/queue';
import { HOUR } from '../../src/platform/clock';
import { getOwned } from '../../src/platform/database/owned';
import { inbox, reply, threadNow, timeline } from '../support/conversation';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

const sentBodies = async (agency: Agency): Promise<string[]> =>
  (await agency.outbox()).map(({ body }) => body).reverse();

function queuePaced(agency: Agency, texts: [string, AutomaticText['origin']][]): Promise<void> {
  return server.ctx.write(agency.business.id, async tx => {
    for (const [index, [body, origin]] of texts.entries()) {
      const contact = await contactForNumber(tx, `+120255501${40 + index}`);
      await queueTexts(tx, [{ contact, body, origin }]);
    }
  });
}

test('replies sent at once leave in the order in which they were stored', async () => {
  const agency = await server.agency();
  const { id } = await agency.text('+12025550102', 'Hello');
  await Promise.all(Array.from({ length: 20 }, (_, index) => reply(agency, id, `Part ${index}`)));
  await server.settle();
  expect(await sentBodies(agency)).toEqual(
    (await timeline(agency, id)).slice(1).map(({ body }) => body),
  );
});

test('START lifts an opt-out, YES does not, and HELP is answered regardless', async () => {
  const agency = await server.agency();
  const optedOutAfter = async (body: string): Promise<boolean> =>
    (await agency.text('+12025550103', body)).contact.smsOptOut;
  expect(await optedOutAfter('Stop.')).toBe(true);
  expect(await optedOutAfter('YES')).toBe(true);
  expect(await optedOutAfter('help')).toBe(true);
  await server.settle();
  expect(await sentBodies(agency)).toEqual([
    expect.stringContaining('unsubscribed'),
    expect.stringMatching(/Willow Home Care.*\(202\) 555-0100/),
  ]);
  expect(await optedOutAfter('start')).toBe(false);
});

test('a bare "Cancel" from a caregiver opts out and still needs a reply', async () => {
  const agency = await server.agency();
  await agency.api.post('/contacts', { name: 'Rosa', phone: '+12025550104', type: 'caregiver' });
  const { id } = await agency.text('+12025550104', 'Cancel');
  await server.settle();
  const thread = await threadNow(agency, id);
  expect(thread.contact.smsOptOut).toBe(true);
  expect(thread.waitingSince).not.toBeNull();
  expect((await agency.text('+12025550105', 'Cancel')).waitingSince).toBeNull();
});

test('paced texts leave one a second, invitations first, and stay out of the inbox', async () => {
  const agency = await server.agency();
  await queuePaced(agency, [
    ['Offer', 'campaign'],
    ['Review one', 'invite'],
    ['Review two', 'invite'],
  ]);
  await server.settle();
  await server.settle(999);
  expect(await sentBodies(agency)).toEqual(['Review one']);
  await server.settle(1);
  await server.settle(1000);
  expect(await sentBodies(agency)).toEqual(['Review one', 'Review two', 'Offer']);
  expect(await inbox(agency)).toEqual([]);
});

test('at 21:00 paced texts wait for 08:00, while a reply still leaves', async () => {
  server.now = Date.parse('2027-01-07T01:59:59.500Z');
  let agency = await server.agency();
  await queuePaced(agency, [
    ['Before nine', 'campaign'],
    ['After nine', 'campaign'],
  ]);
  await server.settle();
  await server.settle(1000);
  await reply(agency, (await agency.text('+12025550106', 'Help, no show')).id, 'On my way');
  await server.settle();
  await server.settle(11 * HOUR - 1000);
  agency = await signInToAgency(server.url, agency.admin);
  expect(await sentBodies(agency)).toEqual(['Before nine', 'On my way']);
  await server.settle(500);
  expect((await sentBodies(agency)).at(-1)).toBe('After nine');
});

test('retrying an old reply does not answer what the contact wrote since', async () => {
  const agency = await server.agency();
  const { id } = await agency.text('+12025550199', 'Who is coming?');
  const failed = await reply(agency, id, 'Rosa');
  await server.settle();
  await server.settle(1000);
  const { lastMessageAt } = await agency.text('+12025550199', 'Mom fell');
  expect(
    await server.ctx.write(agency.business.id, async tx => {
      await retryMessage(tx, await getOwned(tx, 'messages', failed.id));
      return getOwned(tx, 'threads', id);
    }),
  ).toMatchObject({ waitingSince: Date.parse(lastMessageAt), unreadCount: 1 });
});
