import type { Page } from '@home-care-crm/core/common/types';
import type { Attachment, Message } from '@home-care-crm/core/conversations/message';
import type { ThreadPresence } from '@home-care-crm/core/conversations/presence';
import {
  MOST_SAVED_REPLIES,
  type SavedReply,
} from '@home-care-crm/core/conversations/savedReplies';
import { expect, onTestFinished, test } from 'vitest';
import type { Person } from '../../../scripts/support/agency';
import { startPushEndpoint, type PushEndpoint } from '../../../scripts/support/pushEndpoint';
import { reply, threadNow } from '../support/conversation';
import { eventually, listen, type Listener } from '../support/listener';
import { serverForFile } from '../support/testServer';

const DANA = '+12025550102';
const server = serverForFile({ environment: { PRIVATE_HOSTS: '127.0.0.1' } });

async function deviceOf({ api }: Person): Promise<PushEndpoint> {
  const endpoint = await startPushEndpoint();
  onTestFinished(() => endpoint.close());
  await api.put('/alerts/device', endpoint.address);
  return endpoint;
}

test('a note alerts only whom it mentions, answers nothing and never leaves', async () => {
  const agency = await server.agency();
  const thread = await agency.text(DANA, 'Is Rosa free?');
  const people = [
    agency.admin,
    await agency.addColleague('José Ortiz'),
    await agency.addColleague(),
  ];
  const devices = await Promise.all(people.map(deviceOf));
  await agency.api.post(`/threads/${thread.id}/notes`, { clientId: 'a', body: '@jose, ask @Maya' });
  await server.settle();

  expect(devices.map(({ received }) => received.map(({ payload }) => payload.title))).toEqual([
    [],
    ['A colleague mentioned you'],
    [],
  ]);
  expect(await agency.outbox()).toEqual([]);
  expect(await threadNow(agency, thread.id)).toEqual(thread);
});

test('a file goes with one note, and not on a line that carries no files', async () => {
  const agency = await server.agency();
  const { id } = await agency.text(DANA, 'Could you send the plan?');
  const headers = { 'content-type': 'application/pdf' };
  const upload = await server.ask<Attachment>(
    agency.admin,
    'POST',
    '/attachments?name=plan.pdf',
    '%PDF-1.4\n%%EOF\n',
    headers,
  );
  const attachmentIds = [upload.body.id];
  const note = (clientId: string): Promise<Message> =>
    agency.api.post(`/threads/${id}/notes`, { clientId, attachmentIds });

  await expect(reply(agency, id, 'Here', { attachmentIds })).rejects.toThrow(
    /422.*cannot carry files/,
  );
  expect(await note('first')).toMatchObject({ body: '', attachments: [upload.body] });
  await expect(note('second')).rejects.toThrow(/422.*unknown_file/);
});

test('presence reaches only colleagues on that thread, and ends with the connection', async () => {
  const agency = await server.agency();
  const sam = await agency.addColleague();
  const show = async (person: Person, threadId: string): Promise<Listener> => {
    const listener = await listen(server.url, person);
    await listener.socket.emitWithAck('thread:presence', { threadId, typing: false });
    return listener;
  };
  const heardBy = ({ events }: Listener): string[] =>
    events
      .map(({ payload }) => payload as unknown as ThreadPresence)
      .sort((first, second) => first.order - second.order)
      .map(({ userId, activity }) => `${userId} ${activity}`);
  const maya = await show(agency.admin, 'dana');
  const others = [
    await show(agency.admin, 'edna'),
    await show((await server.agency()).admin, 'dana'),
  ];

  const sams = await show(sam, 'dana');
  await sams.socket.emitWithAck('thread:presence', { threadId: 'dana', typing: true });
  sams.socket.close();
  const story = ['arrived', 'viewing', 'typing', 'left'].map(
    activity => `${sam.user.id} ${activity}`,
  );
  await eventually(() => expect(heardBy(maya)).toEqual(story));
  expect(others.flatMap(heardBy)).toEqual([]);
});

test('saved replies are shared by the team, listed by name, and limited in number', async () => {
  const agency = await server.agency();
  const sam = await agency.addColleague();
  const save = (title: string): Promise<SavedReply> =>
    sam.api.post('/saved-replies', { title, body: 'Hi {first_name}' });
  const [rates, old] = [await save('rates'), await save('Old'), await save('Ánimo')];
  await agency.api.patch(`/saved-replies/${rates.id}`, {
    title: 'Weekend rates',
    body: 'From $32',
  });
  await agency.api.delete(`/saved-replies/${old.id}`);
  expect((await agency.api.get<Page<SavedReply>>('/saved-replies')).items).toMatchObject([
    { title: 'Ánimo' },
    { id: rates.id, body: 'From $32' },
  ]);

  await Promise.all(
    Array.from({ length: MOST_SAVED_REPLIES - 2 }, (_, index) => save(`Reply ${index}`)),
  );
  await expect(save('One more')).rejects.toThrow(/409.*200 saved replies/);
});
