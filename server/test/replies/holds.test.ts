import type { Message } from '@home-care-crm/core/conversations/message';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { practiceTransport } from '../../src/channels/practice/transport';
import { DAY, isoTime, MINUTE } from '../../src/platform/clock';
import { inbox, reply, threadNow, timeline } from '../support/conversation';
import { serverForFile } from '../support/testServer';

const DANA = '+12025550102';
const NEW_NUMBER = '+12025550103';
const line = { isUp: true };
const server = serverForFile({ transports: [{ ...practiceTransport, isReady: () => line.isUp }] });

let agency: Agency;
let thread: Thread;

beforeEach(async () => {
  line.isUp = true;
  agency = await server.agency();
  thread = await agency.text(DANA, 'Who is coming at 7?');
  await server.settle(1000);
});

async function left(afterMs = 0): Promise<string[]> {
  await server.settle(afterMs);
  return (await agency.outbox()).map(({ to, body }) => `${to} ${body}`).reverse();
}

const inMinutes = (minutes: number): { sendAt: string } => ({
  sendAt: isoTime(server.now + minutes * MINUTE),
});
const release = ({ id }: Message): Promise<Message> =>
  agency.api.post(`/messages/${id}/release`, {});
const changeNumber = (): Promise<unknown> =>
  agency.api.patch(`/contacts/${thread.contactId}`, { phone: NEW_NUMBER });
const lastItem = async (): Promise<Message | undefined> =>
  (await timeline(agency, thread.id)).at(-1);

describe('a scheduled reply', () => {
  test('answers nothing and holds nothing up until it leaves, at its time', async () => {
    const { id } = await reply(agency, thread.id, 'Later', inMinutes(5));
    expect(await threadNow(agency, thread.id)).toEqual(thread);
    await reply(agency, thread.id, 'Now');
    expect(await left(4 * MINUTE)).toEqual([`${DANA} Now`]);

    expect(await left(MINUTE)).toHaveLength(2);
    expect(await lastItem()).toMatchObject({ id, sendAt: null, createdAt: isoTime(server.now) });
    expect((await threadNow(agency, thread.id)).lastMessage?.id).toBe(id);
  });

  test('is held when the contact writes first, and leaves once when released', async () => {
    const scheduled = await reply(agency, thread.id, 'See you at 9', inMinutes(5));
    await agency.text(DANA, 'Dad is in hospital.');
    expect(await left(6 * MINUTE)).toEqual([]);
    expect(await timeline(agency, thread.id)).toContainEqual(
      expect.objectContaining({ id: scheduled.id, status: 'queued', holdReason: 'contact_wrote' }),
    );

    await release(scheduled);
    await expect(release(scheduled)).rejects.toThrow(/409.*not_waiting/);
    expect(await left()).toEqual([`${DANA} See you at 9`]);
    expect(await threadNow(agency, thread.id)).toMatchObject({
      waitingSince: null,
      hasFailure: false,
    });
  });

  test('can be discarded, unlike one that has left', async () => {
    const [scheduled, sent] = [
      await reply(agency, thread.id, 'Later', inMinutes(5)),
      await reply(agency, thread.id, 'Now'),
    ];
    await agency.api.delete(`/messages/${scheduled.id}`);
    await expect(agency.api.delete(`/messages/${sent.id}`)).rejects.toThrow(/409/);
    expect(await left(6 * MINUTE)).toEqual([`${DANA} Now`]);
  });

  test('fails in plain sight if staff opt the contact out meanwhile', async () => {
    await reply(agency, thread.id, 'Later', inMinutes(5));
    await agency.api.patch(`/contacts/${thread.contactId}`, { smsOptOut: true });
    expect(await left(5 * MINUTE)).toEqual([]);
    expect(await lastItem()).toMatchObject({ status: 'failed', failure: 'opted_out' });
    expect(await threadNow(agency, thread.id)).toMatchObject({
      hasFailure: true,
      waitingSince: thread.waitingSince,
    });
  });

  test.each([-1, 0, (400 * DAY) / MINUTE])('is refused for %i minutes from now', async minutes => {
    await expect(reply(agency, thread.id, 'Later', inMinutes(minutes))).rejects.toThrow(
      /422.*sendAt/,
    );
  });
});

describe('when the number changes', () => {
  test('a queued text is held, never redirected, and goes to the new number only if released', async () => {
    line.isUp = false;
    const queued = await reply(agency, thread.id, 'Rosa is.');
    await changeNumber();
    line.isUp = true;
    expect(await left()).toEqual([]);
    expect(await lastItem()).toMatchObject({ holdReason: 'number_changed', phone: DANA });
    expect(await threadNow(agency, thread.id)).toMatchObject({
      hasFailure: true,
      waitingSince: thread.waitingSince,
    });

    await release(queued);
    expect(await left()).toEqual([`${NEW_NUMBER} Rosa is.`]);
  });

  test('a text written to the old one is held, and discarding it leaves the thread as it was', async () => {
    const { identityId } = (await lastItem()) as Message;
    await changeNumber();
    const held = await reply(agency, thread.id, 'Rosa is.', { phone: DANA, identityId });
    expect(held.holdReason).toBe('number_changed');
    await agency.api.delete(`/messages/${held.id}`);
    expect(await left()).toEqual([]);
    const { lastMessage, waitingSince } = thread;
    expect(await threadNow(agency, thread.id)).toMatchObject({
      lastMessage,
      waitingSince,
      hasFailure: false,
    });
  });

  test('a first text to someone, held, brings their thread into the inbox', async () => {
    const { id, threadId } = await agency.api.post<Thread['contact']>('/contacts', {
      name: 'Edna',
      phone: '+12025550104',
    });
    await reply(agency, threadId, 'Welcome!', inMinutes(5));
    expect(await inbox(agency)).toHaveLength(1);
    await agency.api.patch(`/contacts/${id}`, { phone: NEW_NUMBER });
    expect((await inbox(agency))[0]).toMatchObject({ id: threadId, hasFailure: true });
  });
});

describe('a reply that waited offline', () => {
  const waited = (more = {}): Promise<Message> =>
    reply(agency, thread.id, 'Rosa is.', {
      writtenAfter: thread.lastMessageAt,
      phone: DANA,
      ...more,
    });

  test('is held if a colleague answered meanwhile', async () => {
    await reply(await agency.addColleague(), thread.id, 'It is Rosa.');
    expect((await waited()).holdReason).toBe('colleague_answered');
    expect(await left()).toEqual([`${DANA} It is Rosa.`]);
  });

  test("goes by itself after a note, a scheduled text, its author's own or the contact's", async () => {
    const colleague = await agency.addColleague();
    await colleague.api.post(`/threads/${thread.id}/notes`, {
      clientId: 'note',
      body: 'I will check.',
    });
    await reply(colleague, thread.id, 'Later', inMinutes(5));
    await reply(agency, thread.id, 'One moment.');
    await agency.text(DANA, 'Hello?');
    await waited();
    expect(await left()).toEqual([`${DANA} One moment.`, `${DANA} Rosa is.`]);
  });

  test('leaves at once if its time has come, unless the contact wrote first', async () => {
    expect(await waited(inMinutes(-1))).toMatchObject({ sendAt: null, holdReason: null });
    await agency.text(DANA, 'Never mind.');
    expect((await waited(inMinutes(5))).holdReason).toBe('contact_wrote');
  });

  test('follows its identity out of a thread that is gone, or else says that it is gone', async () => {
    const { identityId } = (await lastItem()) as Message;
    expect(await waited({ threadId: 'merged-away', identityId })).toMatchObject({
      threadId: thread.id,
    });
    await expect(waited({ threadId: 'deleted' })).rejects.toThrow(/404.*thread_gone/);
  });
});
