import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { describe, expect, it } from 'vitest';
import { receive } from '../../src/conversations/inbound/receive';
import { queueMessages } from '../../src/conversations/outgoing/queue';
import { businessOnNumber } from '../../src/numbers/businessOnNumber';
import { giveNumber } from '../../src/numbers/givenNumbers';
import { inbox, reply, timeline } from '../support/conversation';
import { connectRealNumber } from '../support/realNumber';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

describe('a real number', () => {
  it('can be connected only by the business that was given it', async () => {
    const [ours, theirs] = [await server.agency(), await server.agency()];
    const { db } = server.ctx;
    await giveNumber(db, '(202) 555-0150', ours.admin.email.toUpperCase());
    await giveNumber(db, '+12025550150', ours.admin.email);
    await expect(giveNumber(db, '2025550150', theirs.admin.email)).rejects.toThrow('another');
    await expect(giveNumber(db, '555', ours.admin.email)).rejects.toThrow('whole phone number');
    const { email: staff } = await ours.addColleague();
    await expect(giveNumber(db, '2025550151', staff)).rejects.toThrow('No admin');

    const number = '202-555-0150';
    for (const body of [{ number }, { number: 'abc' }, {}, { practice: true, number }]) {
      expect((await server.ask(theirs.admin, 'POST', '/business/number', body)).status).toBe(422);
    }
    expect(await theirs.api.get('/business/numbers')).toMatchObject({ given: [] });
    expect(await businessOnNumber(db, '+12025550150')).toBeUndefined();

    expect(await ours.api.post('/business/number', { number })).toMatchObject({
      businessNumber: '+12025550150',
      line: 'carrier',
    });
    for (const spelling of ['+12025550150', '12025550150', '2025550150', '0012025550150']) {
      expect((await businessOnNumber(db, spelling))?.id).toBe(ours.business.id);
    }
    expect(await ours.api.get('/business/lines')).toEqual({
      text: 'not_set_up',
      voice: 'not_set_up',
    });
    const back = await server.ask(ours.admin, 'POST', '/business/number', { practice: true });
    expect(back.status).toBe(409);
  });

  it('takes over no opt-out and no waiting text from practice', async () => {
    const agency = await server.agency();
    const add = (phone: string, smsOptOut: boolean): Promise<Contact> =>
      agency.api.post('/contacts', { name: phone, phone, smsOptOut });
    const [willing, unwilling] = [await add('2025550102', false), await add('2025550103', true)];
    await agency.text('+12025550102', 'STOP');
    await agency.text('+12025550103', 'START');
    const { threadId, phone } = willing;
    const [planned] = await server.ctx.write(agency.business.id, tx => {
      const text = { threadId, phone, channel: 'sms', origin: 'staff' } as const;
      return queueMessages(tx, [{ ...text, transport: 'practice', sendAt: tx.now + 60_000 }]);
    });

    await connectRealNumber(server, agency, '+12025550152');
    await server.settle(61_000);
    expect(await agency.api.get(`/contacts/${willing.id}`)).toMatchObject({ smsOptOut: false });
    expect(await agency.api.get(`/contacts/${unwilling.id}`)).toMatchObject({ smsOptOut: true });
    const messages = await timeline(agency, threadId);
    expect(messages.find(({ id }) => id === planned?.id)).toMatchObject({
      failure: 'line_unavailable',
    });
  });
});

it('clears what practice made, and only that', async () => {
  const [agency, neighbour] = [await server.agency(), await server.agency()];
  await neighbour.text('+12025550102', 'Theirs');
  const dana = await agency.api.post<Contact>('/contacts', { name: 'Dana', phone: '2025550102' });
  await agency.api.post('/contacts', { name: 'Walt', phone: '2025550103', smsOptOut: true });
  const identity = { kind: 'phone', source: '', address: '+12025550102' } as const;
  await server.ctx.write(agency.business.id, tx =>
    receive(tx, { channel: 'sms', source: 'carrier', identity, body: 'Real words' }),
  );
  for (let index = 0; index < 55; index++) {
    await agency.receive({ channel: 'sms', from: '+12025550102', body: `Practice ${index}` });
  }
  await agency.text('+12025550103', 'START');
  await reply(agency, (await agency.text('+12025550104', 'A stranger')).id, 'Hello');
  await agency.receive({ channel: 'review', from: 'Howard', body: 'Kind', rating: 5 });
  await agency.receive({ channel: 'chat', from: 'Marcus', body: 'Hi' });
  await server.settle(2000);
  expect(await agency.api.get('/business/numbers')).toMatchObject({ hasPracticeData: true });

  await agency.api.delete('/business/practice-data');
  expect(await agency.api.get('/business/numbers')).toMatchObject({ hasPracticeData: false });
  expect((await agency.api.get<Page<Contact>>('/contacts')).items).toMatchObject([
    { name: 'Dana', phone: '+12025550102' },
    { name: 'Walt', smsOptOut: true },
  ]);
  expect(await inbox(agency)).toMatchObject([
    { id: dana.threadId, unreadCount: 1, lastMessage: { snippet: 'Real words' } },
  ]);
  expect(await timeline(agency, dana.threadId)).toMatchObject([{ body: 'Real words' }]);
  expect(await agency.api.get('/threads/counts')).toMatchObject({ unread: 1 });
  expect(await agency.outbox()).toEqual([]);
  expect(await inbox(neighbour)).toHaveLength(1);
});
