import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signInToAgency, type Agency } from '../../../scripts/support/agency';
import { DAY, HOUR } from '../../src/platform/clock';
import { inbox, threadNow, timeline } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { newStorage } from '../support/storage';
import { serverForFile, TestServer } from '../support/testServer';
import { callLog } from './callLog';

const DANA = '+12025550102';
const server = serverForFile();

const ring = ({ api }: Agency, from = DANA, more = {}): Promise<LoggedCall> =>
  api.post('/practice/inbound', { channel: 'call', from, ...more });

async function miss(agency: Agency, from = DANA): Promise<LoggedCall> {
  return agency.api.post(`/practice/calls/${(await ring(agency, from)).id}/hang-up`);
}

describe('an incoming call', () => {
  test('rings for 25 seconds, and is then missed, unread and in need of a reply', async () => {
    const agency = await server.agency();
    const colleague = await listen(server.url, await agency.addColleague());
    const { id, threadId } = await ring(agency, '(202) 555-0102');
    await server.settle(24_999);
    expect(await callLog(agency, '/live')).toMatchObject([{ id, outcome: null, phone: DANA }]);
    expect(await threadNow(agency, threadId)).toMatchObject({ unreadCount: 0, waitingSince: null });

    await server.settle(1);
    expect(await callLog(agency, '/live')).toEqual([]);
    expect(await inbox(agency, 'filter=needs-reply&channel=call')).toMatchObject([
      { unreadCount: 1, lastMessage: { channel: 'call', snippet: 'Missed call' } },
    ]);
    expect(await timeline(agency, threadId)).toMatchObject([
      { channel: 'call', direction: 'in', call: { id, outcome: 'missed', durationSec: 0 } },
    ]);
    await eventually(() =>
      expect(colleague.heard('call:missed')).toMatchObject([{ id, threadId }]),
    );
    const late = await server.ask(agency.admin, 'POST', `/calls/${id}/answer`);
    expect(late).toMatchObject({ status: 409, body: { error: { code: 'call_over' } } });
  });

  test('is missed once, however the caller gives up and the event repeats', async () => {
    const agency = await server.agency();
    const { id, threadId } = await ring(agency, DANA, { externalId: 'a' });
    expect((await ring(agency, DANA, { externalId: 'a' })).id).toBe(id);
    await agency.api.post(`/practice/calls/${id}/hang-up`);
    await agency.api.post(`/practice/calls/${id}/hang-up`);
    await server.settle(25_000);
    expect(await callLog(agency)).toMatchObject([{ id, outcome: 'missed' }]);
    expect((await threadNow(agency, threadId)).unreadCount).toBe(1);
  });

  test('goes to the first who answers, reopens the thread and counts its length', async () => {
    const agency = await server.agency();
    const staff = [agency.admin, await agency.addColleague()];
    const thread = await agency.text(DANA, 'Please call me');
    await agency.api.patch(`/threads/${thread.id}`, { status: 'closed' });
    const { id } = await ring(agency);
    const tries = await Promise.all(
      staff.map(one => server.ask(one, 'POST', `/calls/${id}/answer`)),
    );
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 409]);
    const [winner, loser = null] = tries[0]?.status === 200 ? staff : staff.reverse();

    await server.settle(95_000);
    expect((await server.ask(loser, 'POST', `/calls/${id}/hang-up`)).status).toBe(409);
    expect(await winner?.api.post(`/calls/${id}/hang-up`)).toMatchObject({
      outcome: 'answered',
      durationSec: 95,
      userId: winner?.user.id,
      userName: winner?.user.displayName,
    });
    expect(await threadNow(agency, thread.id)).toMatchObject({
      status: 'open',
      unreadCount: 0,
      waitingSince: null,
      lastMessage: { wordless: { type: 'call', durationSec: 95 } },
    });
  });

  test('is still missed when the server restarts while it rings', async () => {
    const storage = await newStorage({ lasting: true });
    const restarted = await new TestServer({ environment: storage.environment }).start();
    onTestFinished(() => restarted.close().then(() => storage.remove()));
    const agency = await restarted.agency();
    await ring(agency);
    await restarted.close();
    await (await restarted.start()).settle(25_000);
    const again = await signInToAgency(restarted.url, agency.admin);
    expect(await callLog(again)).toMatchObject([{ outcome: 'missed' }]);
  });
});

describe('an outgoing call', () => {
  test('clears Needs reply only when the contact answers', async () => {
    const agency = await server.agency();
    const { contactId, threadId } = await miss(agency);
    const first = await server.ask<LoggedCall>(agency.admin, 'POST', '/calls', { contactId });
    expect(first).toMatchObject({
      status: 201,
      body: { threadId, direction: 'out', outcome: null, userId: agency.admin.user.id },
    });
    await server.settle(25_000);
    expect(await inbox(agency, 'filter=needs-reply')).toMatchObject([{ unreadCount: 1 }]);

    const { id } = await agency.api.post<LoggedCall>('/calls', { phone: '202.555.0102' });
    await agency.api.post(`/practice/calls/${id}/answer`);
    await server.settle(4000);
    await agency.api.post(`/practice/calls/${id}/hang-up`);
    expect(await inbox(agency, 'filter=needs-reply')).toEqual([]);

    const page = await agency.api.get<Page<LoggedCall>>('/calls?limit=2');
    expect([...page.items, ...(await callLog(agency, `?cursor=${page.nextCursor}`))]).toMatchObject(
      [
        { direction: 'out', outcome: 'answered', durationSec: 4 },
        { direction: 'out', outcome: 'missed' },
        { direction: 'in', outcome: 'missed' },
      ],
    );
    expect(await callLog(agency, '?filter=missed')).toMatchObject([{ direction: 'in' }]);
  });

  test('is refused, and leaves nothing behind, where it cannot be right', async () => {
    const agency = await server.agency();
    const noPhone = await agency.api.post<Contact>('/contacts', { name: 'Edna' });
    const refusals: [object, number, string][] = [
      [{}, 422, 'bad_input'],
      [{ phone: '555' }, 422, 'bad_input'],
      [{ phone: '911' }, 422, 'emergency_number'],
      [{ contactId: noPhone.id }, 422, 'no_phone'],
      [{ phone: '+1 876 555 0102' }, 409, 'abroad'],
    ];
    for (const [body, status, code] of refusals) {
      const answer = await server.ask(agency.admin, 'POST', '/calls', body);
      expect(answer).toMatchObject({ status, body: { error: { code } } });
    }
    expect((await agency.api.get<Page<Contact>>('/contacts')).items).toHaveLength(1);
    expect(await callLog(agency)).toEqual([]);

    await agency.api.patch('/calls/settings', { callsAbroad: true });
    await agency.api.post('/calls', { phone: '+1 876 555 0102' });
    const refusedNumber = await agency.api.post('/calls', { phone: '202 555 0199' });
    expect(refusedNumber).toMatchObject({ outcome: 'missed', failure: 'bad_number' });
    const { admin } = await server.agency({ practice: false });
    expect((await server.ask(admin, 'POST', '/calls', { phone: DANA })).status).toBe(422);
  });

  test('ends when its caller is removed, or is forgotten in practice', async () => {
    const agency = await server.agency();
    const sam = await agency.addColleague();
    await sam.api.post('/calls', { phone: DANA });
    await agency.api.delete(`/staff/${sam.user.id}`);
    expect(await callLog(agency, '/live')).toEqual([]);

    await agency.api.post(`/calls/${(await ring(agency)).id}/answer`);
    await server.settle(25_000);
    await server.settle(HOUR);
    expect(await callLog(await signInToAgency(server.url, agency.admin), '/live')).toEqual([]);
  });
});

test('the text back is off by default, then goes once a day and never past an opt-out', async () => {
  const agency = await server.agency();
  await miss(agency);
  await agency.text('+12025550103', 'STOP');
  await agency.api.patch('/calls/settings', { textBack: true });
  for (const from of [DANA, DANA, '+12025550103', '+442079460102']) await miss(agency, from);
  await agency.api.patch('/calls/settings', { textBackBody: 'We will call you back.' });
  await server.settle(DAY);
  const nextDay = await signInToAgency(server.url, agency.admin);
  const { threadId } = await miss(nextDay);
  await server.settle();

  const sent = (await nextDay.outbox()).filter(({ body }) => !body.includes('unsubscribed'));
  expect(sent).toMatchObject([
    { to: DANA, body: 'We will call you back.' },
    { to: DANA, body: expect.stringContaining('Willow Home Care: Sorry we missed') as string },
  ]);
  expect((await threadNow(nextDay, threadId)).waitingSince).not.toBeNull();
});

test('calls follow their contact through a merge, and go with them', async () => {
  const agency = await server.agency();
  const kept = await agency.api.post<Contact>('/contacts', { name: 'Dana Whitlock' });
  const { id, contactId } = await ring(agency);
  await agency.api.post(`/contacts/${kept.id}/merge`, { otherId: contactId });
  await server.settle(25_000);
  expect(await callLog(agency)).toMatchObject([
    { id, outcome: 'missed', threadId: kept.threadId, contactName: 'Dana Whitlock' },
  ]);
  await agency.api.delete(`/contacts/${kept.id}`);
  expect(await callLog(agency)).toEqual([]);
});
