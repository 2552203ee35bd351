import type { ErrorBody } from '@home-care-crm/core/common/types';
import type { Attachment, Message } from '@home-care-crm/core/conversations/message';
import { expect, onTestFinished, test } from 'vitest';
import { Bridge } from '../../../examples/bridge/bridge';
import type { Agency } from '../../../scripts/support/agency';
import { signatureHeaders } from '../../src/channels/connector/signatures';
import { giveNumber } from '../../src/numbers/givenNumbers';
import { MINUTE, SECOND } from '../../src/platform/clock';
import { inbox, reply, timeline } from '../support/conversation';
import { serverForFile } from '../support/testServer';
import { connectBridge, type ConnectedBridge } from './exampleBridge';
import { PDF, PNG } from './samples';

const server = serverForFile({ environment: { PRIVATE_HOSTS: '127.0.0.1' } });
const SOCIAL = { channel: 'social' };
const HELLO = { id: 'a', ...SOCIAL, from: { id: 'u1', name: 'Lucía Herrera' }, body: 'Hola' };
const REVIEW = { id: 'r1', author: { name: 'Dana W.' }, rating: 2, text: 'Late twice' };

async function connect(agency: Agency, settings = {}): Promise<ConnectedBridge> {
  const connected = await connectBridge(agency, settings);
  onTestFinished(connected.close);
  return connected;
}

async function greeted(): Promise<ConnectedBridge & { agency: Agency; threadId: string }> {
  const agency = await server.agency();
  const connected = await connect(agency);
  await connected.bridge.post('message.received', HELLO, 'hello');
  return { ...connected, agency, threadId: (await agency.findThread('lucia')).id };
}

const latest = async (agency: Agency, threadId: string): Promise<Message | undefined> =>
  (await timeline(agency, threadId)).at(-1);

async function refusalOf(answer: Promise<Response>): Promise<string> {
  const response = await answer;
  return `${response.status} ${((await response.json()) as ErrorBody).error.code}`;
}

test('a social message arrives once, and its reply goes back signed, with its file', async () => {
  const { agency, bridge, threadId, delivered } = await greeted();
  expect(await (await bridge.post('message.received', HELLO)).json()).toEqual({ repeat: true });
  await bridge.post('message.received', { ...HELLO, id: 'b', files: null });
  expect(await inbox(agency)).toMatchObject([{ unreadCount: 2 }]);

  const file = (await server.ask<Attachment>(agency.admin, 'POST', '/attachments', PDF)).body;
  const { id } = await reply(agency, threadId, '¡Sí!', { ...SOCIAL, attachmentIds: [file.id] });
  await server.settle();
  expect(delivered).toEqual([{ id, ...SOCIAL, to: 'u1', from: null, body: '¡Sí!', files: [file] }]);
  expect(await latest(agency, threadId)).toMatchObject({
    status: 'delivered',
    sourceName: 'Facebook',
  });
  expect(await (await bridge.download(file.id)).text()).toBe(PDF.toString());

  const other = (await connect(agency)).bridge;
  expect((await other.download(file.id)).status).toBe(404);
  expect((await other.post('message.status', { id, status: 'failed' })).status).toBe(404);
});

test('a bad signature, a replay, and oversized or malformed events change nothing', async () => {
  const { agency, bridge, connector, threadId } = await greeted();
  const fresh = { ...HELLO, id: 'b' };
  const impostor = new Bridge({ ...connector, secret: 'whsec_d3Jvbmc=', deliver() {} });
  const raw = (body: string, headers = {}): Promise<Response> =>
    fetch(connector.eventsUrl, {
      method: 'POST',
      body,
      headers: { ...signatureHeaders(connector.secret, 'mended', body), ...headers },
    });
  const send = (change: object): Promise<Response> =>
    bridge.post('message.received', { ...fresh, ...change }, 'mended');

  expect([
    await refusalOf(impostor.post('message.received', fresh)),
    await refusalOf(raw('{}', { 'webhook-timestamp': '1700000000' })),
    await refusalOf(bridge.post('message.received', fresh, 'hello')),
    await refusalOf(send({ body: 'a'.repeat(300_000) })),
    await refusalOf(raw('{"type":')),
    await refusalOf(send({ channel: 'sms' })),
    await refusalOf(send({ files: ['never-uploaded'] })),
  ]).toEqual([
    '401 bad_signature',
    '401 bad_signature',
    '409 replayed',
    '413 too_large',
    '422 unreadable',
    '422 channel_not_chosen',
    '422 unknown_file',
  ]);
  for (const body of ['null', '7', '[]', '{"type":"review.posted","data":"five"}']) {
    expect(await refusalOf(raw(body)), body).toBe('422 bad_input');
  }
  for (const change of [{ body: ' ' }, { from: { id: 2 ** 60 } }, { sentAt: 'yesterday' }]) {
    expect(await refusalOf(send(change))).toBe('422 bad_input');
  }
  expect(await timeline(agency, threadId)).toHaveLength(1);
  expect((await send({})).status).toBe(200);
});

test('a reply is retried under one id, and fails in plain sight in the end', async () => {
  const { agency, threadId, delivered, tries, faults } = await greeted();
  faults.push(503, 429);
  const { id } = await reply(agency, threadId, 'First', SOCIAL);
  for (const wait of [0, 2, 5]) await server.settle(wait * SECOND);
  expect([tries, delivered.length]).toEqual([[id, id, id], 1]);

  faults.push(400);
  await reply(agency, threadId, 'Second', SOCIAL);
  await server.settle();
  expect(await latest(agency, threadId)).toMatchObject({ status: 'failed', failure: 'refused' });

  faults.push(...Array<number>(7).fill(500));
  const third = await reply(agency, threadId, 'Third', SOCIAL);
  for (const wait of [0, 1, 1, 1, 1, 1, 2]) await server.settle(wait * MINUTE);
  expect(await latest(agency, threadId)).toMatchObject({ status: 'failed', failure: 'maybe_sent' });
  await agency.api.post(`/messages/${third.id}/retry`);
  await server.settle();
  expect(delivered.map(({ body }) => body)).toEqual(['First', 'Third']);
});

test('an edited review changes in place, and is answerable only with a reply address', async () => {
  const agency = await server.agency();
  const { bridge, connector, url, delivered } = await connect(agency, { replyUrl: null });
  await bridge.post('review.posted', REVIEW);
  await bridge.post('review.posted', { ...REVIEW, rating: 5, text: 'They put it right' });
  const { id } = await agency.findThread('Dana');
  expect(await timeline(agency, id)).toMatchObject([
    { review: { rating: 5, text: 'They put it right', source: 'Facebook', canReply: false } },
  ]);
  const answer = (): Promise<Message> => reply(agency, id, 'Thank you', { channel: 'review' });
  await expect(answer()).rejects.toThrow('409');

  await agency.api.patch(`/connectors/${connector.id}`, { replyUrl: url });
  await answer();
  await server.settle();
  expect(delivered).toMatchObject([{ channel: 'review', to: 'r1' }]);

  await bridge.post('review.posted', { ...REVIEW, id: 'r2' });
  expect(await inbox(agency)).toHaveLength(2);
  await agency.api.delete(`/connectors/${connector.id}`);
  await expect(answer()).rejects.toThrow('409');
});

test("a connector carries a real number's texts, pictures and STOP included", async () => {
  const agency = await server.agency();
  const settings = { channels: ['sms'] };
  const { bridge, connector, delivered } = await connect(agency, settings);
  const path = `/connectors/${connector.id}`;
  const text = { id: 't1', channel: 'sms', from: { id: '12025550102' }, files: ['p1', 'p2'] };
  await expect(agency.api.patch(path, { carriesTexts: true })).rejects.toThrow('no_real_number');
  expect(await refusalOf(bridge.post('message.received', text))).toBe('422 no_real_number');

  await giveNumber(server.ctx.db, '+12025550150', agency.admin.email);
  await agency.api.post('/business/number', { number: '+12025550150' });
  for (const fileId of text.files) await bridge.upload(fileId, 'rash.png', PNG);
  expect(await refusalOf(bridge.upload('p1', 'rash.png', PNG))).toBe('409 replayed');
  await bridge.post('message.received', text);
  const thread = await agency.findThread('(202) 555-0102');
  expect(thread.lastMessage).toMatchObject({ channel: 'sms', snippet: '2 photos' });

  await reply(agency, thread.id, 'Waiting for a line');
  await agency.api.patch(path, { carriesTexts: true });
  await server.settle();
  const sent = { to: '+12025550102', from: '+12025550150', body: 'Waiting for a line' };
  expect(delivered).toMatchObject([sent]);

  await bridge.post('message.received', { ...text, id: 't2', files: [], body: 'STOP' });
  await server.settle();
  expect(delivered).toHaveLength(2);
  await expect(reply(agency, thread.id, 'Too late')).rejects.toThrow('opted_out');
  await agency.api.delete(path);
  expect(await agency.api.get('/business')).toMatchObject({ line: 'carrier' });
});

test('the secret is shown once, can be replaced, and the check tells whether it matches', async () => {
  const { agency, bridge, connector } = await greeted();
  const path = `/connectors/${connector.id}`;
  expect(JSON.stringify(await agency.api.get('/connectors'))).not.toContain(connector.secret);
  expect(await agency.api.post(`${path}/check`)).toMatchObject({ ok: true });
  await agency.api.post(`${path}/secret`);
  expect(await agency.api.post(`${path}/check`)).toMatchObject({ ok: false });
  expect((await bridge.post('message.received', HELLO)).status).toBe(401);
  await expect(agency.api.patch(path, { replyUrl: 'https://localhost/' })).rejects.toThrow('422');
});
