import { randomUUID } from 'node:crypto';
import {
  CHAT_CHANGED,
  VISITOR_NAMESPACE,
  type VisitorMessage,
  type VisitorPresence,
} from '@home-care-crm/core/chat/types';
import type { ErrorBody, Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { MINUTE } from '../../src/platform/clock';
import { inbox, reply, timeline } from '../support/conversation';
import { eventually } from '../support/listener';
import { newStorage, postgresUrl } from '../support/storage';
import { serverForFile, TestServer, type Answer } from '../support/testServer';
import { PDF, PNG } from './samples';

const server = serverForFile();
const limited = serverForFile({ environment: { RATE_LIMITS: 'on' } });
const CHAT = { channel: 'chat' };
const INTRO = { clientId: 'first', interest: 'client', name: 'Marcus Bell', body: 'I need care' };

class Visitor {
  readonly accessToken = randomUUID();

  constructor(
    private readonly agency: Agency,
    private readonly at: TestServer = server,
  ) {}

  ask<Body>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    return this.at.ask(this, method, `/chat/${this.agency.business.id}/${path}`, body);
  }

  /** Returns the id of the thread that staff see. */
  async start(intro = {}): Promise<string> {
    const { name } = { ...INTRO, ...intro };
    expect((await this.ask('POST', 'start', { ...INTRO, ...intro })).status).toBe(201);
    return (await this.agency.findThread(name)).id;
  }

  async connect(): Promise<{ socket: Socket; heard: unknown[] }> {
    const socket = io(this.at.url + VISITOR_NAMESPACE, {
      auth: { agency: this.agency.business.id, token: this.accessToken },
      transports: ['websocket'],
      forceNew: true,
    });
    onTestFinished(() => void socket.close());
    const heard: unknown[] = [];
    socket.onAny((...event) => heard.push(event));
    await eventually(() => expect(socket.connected).toBe(true));
    return { socket, heard };
  }

  async chat(): Promise<VisitorMessage[]> {
    return (await this.ask<Page<VisitorMessage>>('GET', 'messages')).body.items.reverse();
  }
}

test('a chat captures a lead once, and a reply is delivered only when the widget has it', async () => {
  const agency = await server.agency({ practice: false });
  const visitor = new Visitor(agency);
  const intro = { interest: 'caregiver', language: 'es' };
  const threadId = await visitor.start(intro);
  await visitor.start(intro);
  expect(await inbox(agency)).toMatchObject([
    { unreadCount: 1, contact: { name: 'Marcus Bell', type: 'caregiver', language: 'es' } },
  ]);

  const { id } = await reply(agency, threadId, 'We are hiring.', CHAT);
  await server.settle();
  const stranger = new Visitor(agency);
  await stranger.start({ name: 'Someone Else' });
  await stranger.ask('POST', 'received', { ids: [id] });
  expect((await visitor.chat())[1]).toMatchObject({ id, authorName: 'Maya', unconfirmed: true });
  expect((await timeline(agency, threadId))[1]?.status).toBe('sent');

  await visitor.ask('POST', 'received', { ids: [id] });
  expect((await timeline(agency, threadId))[1]?.status).toBe('delivered');
});

test("a visitor who types a client's number changes nothing of hers and sees none of it", async () => {
  const agency = await server.agency();
  const hers = await agency.text('+12025550102', 'My insulin ran out');
  const before = await agency.api.get<Contact>(`/contacts/${hers.contactId}`);
  const visitor = new Visitor(agency);
  const threadId = await visitor.start({ phone: '(202) 555-0102' });
  expect(threadId).not.toBe(hers.id);
  expect(await agency.api.get<Contact>(`/contacts/${hers.contactId}`)).toEqual(before);
  const { contact } = await agency.findThread('Marcus');
  expect(contact.phone).toBeNull();

  await agency.api.post(`/contacts/${hers.contactId}/merge`, { otherId: contact.id });
  await agency.api.post(`/threads/${hers.id}/notes`, { clientId: 'note', body: 'Her son' });
  await reply(agency, hers.id, 'By text');
  await reply(agency, hers.id, 'By chat', CHAT);
  await server.settle();
  expect((await visitor.chat()).map(({ body }) => body)).toEqual(['I need care', 'By chat']);
});

test('files reach only their own visitor, and go when the contact is deleted', async () => {
  const agency = await server.agency();
  const [visitor, stranger] = [new Visitor(agency), new Visitor(agency)];
  const threadId = await visitor.start();
  await stranger.start({ name: 'Someone Else' });
  const upload = async (): Promise<string> =>
    (await visitor.ask<Attachment>('POST', 'files', PNG)).body.id;
  const photos = { clientId: 'photos', attachmentIds: [await upload(), await upload()] };
  expect((await stranger.ask('POST', 'messages', photos)).status).toBe(422);
  expect((await visitor.ask('POST', 'messages', photos)).status).toBe(201);
  expect((await visitor.ask('POST', 'messages', photos)).status).toBe(201);
  const thread = await agency.findThread('Marcus');
  expect(thread).toMatchObject({ unreadCount: 2, lastMessage: { snippet: '2 photos' } });

  const plan = (await server.ask<Attachment>(agency.admin, 'POST', '/attachments', PDF)).body;
  expect((await visitor.ask('GET', `files/${plan.id}`)).status).toBe(404);
  await reply(agency, threadId, '', { ...CHAT, attachmentIds: [plan.id] });
  await server.settle();
  expect((await visitor.ask('GET', `files/${plan.id}`)).body).toBe(PDF.toString());
  expect((await stranger.ask('GET', `files/${plan.id}`)).status).toBe(404);

  await agency.api.delete(`/contacts/${thread.contactId}`);
  expect((await visitor.ask('GET', 'messages')).status).toBe(401);
  for (const id of [plan.id, ...photos.attachmentIds]) {
    expect((await server.ask(agency.admin, 'GET', `/attachments/${id}`)).status).toBe(404);
  }
});

test('a connected visitor is present and hears of replies; one who has gone is not', async () => {
  const agency = await server.agency();
  const visitor = new Visitor(agency);
  const threadId = await visitor.start({ phone: '202-555-0177' });
  const presence = async (): Promise<VisitorPresence | undefined> =>
    (await agency.api.get<Page<VisitorPresence>>(`/threads/${threadId}/visitors`)).items[0];
  const { socket, heard } = await visitor.connect();

  await server.settle(MINUTE);
  expect(await presence()).toMatchObject({ present: true, claimedPhone: '+12025550177' });
  await reply(agency, threadId, 'Hello', CHAT);
  await eventually(() => expect(heard).toEqual([[CHAT_CHANGED]]));

  socket.close();
  const leftAt = new Date(server.now).toISOString();
  await eventually(async () => expect(await presence()).toMatchObject({ lastSeenAt: leftAt }));
  expect((await presence())?.present).toBe(true);
  await server.settle(MINUTE);
  expect((await presence())?.present).toBe(false);
});

test('bad input and a closed chat are refused, and store nothing', async () => {
  const agency = await server.agency();
  const visitor = new Visitor(agency);
  const start = `/chat/${agency.business.id}/start`;
  const badNumber = await visitor.ask<ErrorBody>('POST', 'start', { ...INTRO, phone: '555' });
  expect(badNumber.body.error.fields).toHaveProperty('phone');
  const statuses = [
    await visitor.ask('POST', 'start', { ...INTRO, body: 'a'.repeat(10_001) }),
    await visitor.ask('POST', 'messages', { clientId: 'early', body: 'Hello' }),
    await server.ask({ accessToken: 'short' }, 'POST', start, INTRO),
    await server.ask(visitor, 'POST', '/chat/nobody/start', INTRO),
  ].map(({ status }) => status);
  expect(statuses).toEqual([422, 401, 401, 404]);

  await agency.api.patch('/business/chat', { enabled: false });
  expect((await visitor.ask('POST', 'start', INTRO)).status).toBe(409);
  expect((await server.ask(null, 'GET', `/chat/${agency.business.id}`)).status).toBe(404);
  expect(await inbox(agency)).toEqual([]);
});

test('a flood is refused with a time to wait, and the visitor next door is not', async () => {
  const agency = await limited.agency();
  const [flooder, neighbour] = [new Visitor(agency, limited), new Visitor(agency, limited)];
  const threadId = await flooder.start();
  await neighbour.start({ name: 'Someone Else' });
  const say = (visitor: Visitor): Promise<Answer<unknown>> =>
    visitor.ask('POST', 'messages', { clientId: randomUUID(), body: 'Hello' });
  const answers = await Promise.all(Array.from({ length: 50 }, () => say(flooder)));
  const refused = answers.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(10);
  expect(Number(refused[0]?.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await timeline(agency, threadId)).toHaveLength(41);
  expect((await say(neighbour)).status).toBe(201);
});

test.runIf(postgresUrl)('a visitor on one server is seen and answered from another', async () => {
  const { environment } = await newStorage();
  const [staffSide, visitorSide] = [
    new TestServer({ environment }),
    new TestServer({ environment }),
  ];
  for (const side of [staffSide, visitorSide]) {
    await side.start();
    onTestFinished(() => side.close());
  }
  const agency = await staffSide.agency();
  const visitor = new Visitor(agency, visitorSide);
  const threadId = await visitor.start();
  const { heard } = await visitor.connect();
  await staffSide.settle(MINUTE);
  await expect
    .poll(() => agency.api.get(`/threads/${threadId}/visitors`))
    .toMatchObject({ items: [{ present: true }] });
  await reply(agency, threadId, 'Hello', CHAT);
  await eventually(() => expect(heard).toEqual([[CHAT_CHANGED]]));
});
