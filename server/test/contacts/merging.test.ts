import { randomUUID } from 'node:crypto';
import type { Match, MergePreview } from '@home-care-crm/core/contacts/merging';
import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import { expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { inbox, reply, threadNow, timeline } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { serverForFile } from '../support/testServer';
import { add, contactNow, itemsAt, merge, namesFound } from './support';

const server = serverForFile();

const addDana = (agency: Agency): Promise<ContactDetail> =>
  add(agency, { name: 'Dana Whitlock', phone: '2025550118', email: 'dana@example.com' });

async function chat(agency: Agency, from: string, body: string): Promise<ContactDetail> {
  await agency.receive({ channel: 'chat', from, body });
  return contactNow(agency, (await agency.findThread(from)).contactId);
}

async function suggested(agency: Agency, id: string): Promise<string[]> {
  const matches = await itemsAt<Match>(agency, `/contacts/${id}/matches`);
  return matches.map(({ contact, reason }) => `${contact.name}: ${reason}`);
}

async function words(agency: Agency, threadId: string): Promise<string[]> {
  return (await timeline(agency, threadId)).map(({ body, event }) => event?.type ?? body);
}

test('a visitor who types a client’s number is only a suggestion', async () => {
  const agency = await server.agency();
  const dana = await addDana(agency);
  const visitor = await chat(agency, 'Visitor', 'It is me, call (202) 555-0118.');
  const other = await chat(agency, 'Guest', 'Write to DANA@example.com.');

  expect(await contactNow(agency, dana.id)).toEqual(dana);
  expect(await timeline(agency, dana.threadId)).toEqual([]);
  expect(await itemsAt(agency, `/contacts/${visitor.id}/matches`)).toMatchObject([
    { contact: { id: dana.id }, reason: 'phone', keepId: dana.id },
  ]);
  expect(await suggested(agency, other.id)).toEqual(['Dana Whitlock: email']);

  await agency.api.delete(`/contacts/${dana.id}/matches/${visitor.id}`);
  expect(await suggested(agency, visitor.id)).toEqual([]);
});

test('a number given in the chat form is suggested on both sides', async () => {
  const agency = await server.agency();
  const dana = await addDana(agency);
  const visitor = await chat(agency, 'Visitor', 'Hello');
  await server.ctx.db
    .updateTable('identities')
    .set({ claimedPhone: dana.phone })
    .where('contactId', '=', visitor.id)
    .execute();
  expect(await suggested(agency, visitor.id)).toEqual(['Dana Whitlock: phone']);
  expect(await suggested(agency, dana.id)).toEqual(['Visitor: phone']);
});

test('like names are suggested only where one is known by an account alone', async () => {
  const agency = await server.agency();
  const dana = await addDana(agency);
  await add(agency, { name: 'Dana Whitlock', phone: '2025550119' });
  await add(agency, { name: 'Dana Ortiz', phone: '2025550120' });
  expect(await suggested(agency, dana.id)).toEqual([]);

  await agency.receive({ channel: 'review', from: 'Dana W.', body: 'Kind', rating: 5 });
  await agency.receive({ channel: 'social', from: 'Dana', body: 'Hello' });
  expect(await suggested(agency, dana.id)).toEqual(['Dana W.: name']);
  const reviewer = await agency.findThread('Dana W');
  expect(await suggested(agency, reviewer.contactId)).toEqual([
    'Dana Whitlock: name',
    'Dana Whitlock: name',
  ]);
});

test('a merge gives what its preview showed, and loses nothing', async () => {
  const agency = await server.agency();
  const colleague = await listen(server.url, await agency.addColleague());
  const dana = await addDana(agency);
  await agency.text('+12025550118', 'By text');
  await agency.api.patch(`/threads/${dana.threadId}`, { status: 'closed', unread: false });
  await server.settle(1000);
  const visitor = await chat(agency, 'Visitor', 'By chat');
  const note = { clientId: randomUUID(), body: 'Wants weekends' };
  await agency.api.post(`/threads/${visitor.threadId}/notes`, note);
  await agency.api.patch(`/contacts/${visitor.id}`, {
    email: 'dw@example.org',
    type: 'client',
    tags: ['North'],
    language: 'es',
    smsOptOut: true,
  });

  const path = `/contacts/${dana.id}/merge?otherId=${visitor.id}`;
  const preview = await agency.api.get<MergePreview>(path);
  const merged = await merge(agency, dana.id, visitor.id);
  expect(preview).toMatchObject({ result: merged, messages: 2, notes: 1 });
  expect(merged).toMatchObject({
    name: 'Dana Whitlock',
    email: 'dana@example.com',
    type: 'client',
    tags: ['North'],
    language: 'es',
    smsOptOut: true,
    practice: false,
    accounts: [{ kind: 'chat', displayName: 'Visitor' }],
  });
  expect(await words(agency, dana.threadId)).toEqual(
    expect.arrayContaining(['By text', 'By chat', note.body, 'merged', 'Visitor: dw@example.org']),
  );
  expect(await inbox(agency)).toMatchObject([
    { id: dana.threadId, unreadCount: 1, channels: ['sms', 'chat'] },
  ]);
  expect(await agency.api.get('/threads/counts')).toMatchObject({ unread: 1, 'needs-reply': 1 });
  expect(await namesFound(agency, 'tag=north')).toEqual(['Dana Whitlock']);
  await eventually(() =>
    expect(colleague.heard('thread:removed')).toMatchObject([{ mergedInto: dana.threadId }]),
  );

  await agency.receive({ channel: 'chat', from: 'Visitor', body: 'Still here' });
  expect((await words(agency, dana.threadId)).at(-1)).toBe('Still here');
  await expect(merge(agency, dana.id, visitor.id)).rejects.toThrow('404');
  await expect(merge(agency, dana.id, dana.id)).rejects.toThrow('422');
});

test('a texted STOP survives a merge, and staff still cannot lift it', async () => {
  const agency = await server.agency();
  const dana = await addDana(agency);
  const { contactId } = await agency.text('+12025550119', 'STOP');
  expect(await merge(agency, dana.id, contactId)).toMatchObject({
    otherPhones: ['+12025550119'],
    optOutBy: 'contact',
  });
  const lift = agency.api.patch(`/contacts/${dana.id}`, { smsOptOut: false });
  await expect(lift).rejects.toThrow('409');
});

test('a wrongly attached account splits off with its messages and replies', async () => {
  const agency = await server.agency();
  const dana = await addDana(agency);
  await agency.text('+12025550118', 'By text');
  await agency.api.patch(`/threads/${dana.threadId}`, { needsReply: false, unread: false });
  await server.settle(1000);
  const visitor = await chat(agency, 'Dana W.', 'By chat');
  const { accounts } = await merge(agency, dana.id, visitor.id);
  await reply(agency, dana.threadId, 'Chat answer', { channel: 'chat' });
  await server.settle(1000);
  await agency.receive({ channel: 'chat', from: 'Dana W.', body: 'Wrong Dana' });

  const account = { identityId: accounts[0]?.id };
  const parted = await agency.api.post<ContactDetail>(`/contacts/${dana.id}/split`, account);
  expect(parted).toMatchObject({ name: 'Dana W.', phone: null, accounts });
  expect(await words(agency, parted.threadId)).toEqual([
    'By chat',
    'Chat answer',
    'Wrong Dana',
    'split',
  ]);
  expect(await words(agency, dana.threadId)).toEqual(['By text', 'merged', 'split']);
  expect(await threadNow(agency, parted.threadId)).toMatchObject({ unreadCount: 1 });
  expect(await threadNow(agency, dana.threadId)).toMatchObject({
    unreadCount: 0,
    waitingSince: null,
    channels: ['sms'],
    lastMessage: { snippet: 'By text' },
  });
  expect(await agency.api.get('/threads/counts')).toMatchObject({ unread: 1, 'needs-reply': 1 });
  expect(await suggested(agency, parted.id)).toEqual([]);
  await expect(agency.api.post(`/contacts/${parted.id}/split`, account)).rejects.toThrow('409');
});

test('a review follows its author through a merge and a split, and outlives them', async () => {
  const agency = await server.agency();
  const dana = await addDana(agency);
  await agency.receive({ channel: 'review', from: 'D. Whitlock', body: 'Kind', rating: 5 });
  const { accounts } = await merge(agency, dana.id, (await inbox(agency))[0]?.contactId ?? '');
  expect(await itemsAt(agency, '/reviews')).toMatchObject([{ threadId: dana.threadId }]);
  const account = { identityId: accounts[0]?.id };
  const author = await agency.api.post<ContactDetail>(`/contacts/${dana.id}/split`, account);
  expect(await itemsAt(agency, '/reviews')).toMatchObject([{ threadId: author.threadId }]);
  await agency.api.delete(`/contacts/${author.id}`);
  expect(await itemsAt(agency, '/reviews')).toMatchObject([{ threadId: null, text: 'Kind' }]);
});

test('invitations survive a merge', async () => {
  const agency = await server.agency();
  const [dana, twin] = [await addDana(agency), await add(agency, { phone: '2025550119' })];
  await agency.api.patch('/business', { reviewLink: 'https://reviews.example.com/willow' });
  await agency.api.post('/review-invites', { contactIds: [twin.id], template: 'Please: {link}' });
  await server.settle(1000);
  await merge(agency, dana.id, twin.id);
  expect(await itemsAt(agency, '/invites')).toMatchObject([{ contactId: dana.id }]);
  expect((await timeline(agency, dana.threadId))[0]).toMatchObject({ origin: 'invite' });
});
