import type { Account } from '@home-care-crm/core/accounts/types';
import { importJWK, jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signInToAgency, type Person } from '../../../scripts/support/agency';
import { startPushEndpoint, type PushEndpoint } from '../../../scripts/support/pushEndpoint';
import { raiseAlert } from '../../src/notifications/raiseAlert';
import { reply } from '../support/conversation';
import { serverForFile } from '../support/testServer';

const DANA = '+12025550102';
const server = serverForFile({ environment: { PRIVATE_HOSTS: 'ntfy.internal, 127.0.0.1' } });

async function deviceOf(person: Person, language = 'en'): Promise<PushEndpoint> {
  const endpoint = await startPushEndpoint();
  onTestFinished(() => endpoint.close());
  const headers = { 'accept-language': language };
  const { status } = await server.ask(person, 'PUT', '/alerts/device', endpoint.address, headers);
  expect(status).toBe(204);
  return endpoint;
}

/** The titles that each device has got since this was last asked. */
async function news(...devices: PushEndpoint[]): Promise<string[][]> {
  await server.settle();
  return devices.map(device => device.received.splice(0).map(push => push.payload.title));
}

const pushTokenOf = async ({ api }: Pick<Person, 'api'>): Promise<string | null> =>
  (await api.get<Account>('/me')).user.pushToken;

describe('a new message', () => {
  it('reaches those still signed in, once, with no name, number or words', async () => {
    const agency = await server.agency();
    const sam = await agency.addColleague();
    const [mayas, sams] = [await deviceOf(agency.admin, 'es'), await deviceOf(sam)];
    const neighbours = await deviceOf((await server.agency()).admin);
    expect(await pushTokenOf(sam)).toBe(sams.address.pushToken);
    await sam.api.post('/auth/logout', { refreshToken: sam.refreshToken });
    expect(await pushTokenOf(await signInToAgency(server.url, sam))).toBeNull();

    const text = { channel: 'sms', from: DANA, body: 'Mom fell', externalId: 'a' } as const;
    await agency.receive(text);
    await server.settle();
    const { id: threadId } = await agency.findThread(DANA);
    expect(mayas.received.splice(0).map(push => push.payload)).toEqual([
      {
        id: expect.any(Number) as number,
        title: 'Mensaje nuevo',
        body: 'Abre la conversación.',
        url: `homecarecrm://app/threads/${threadId}`,
        threadId,
      },
    ]);
    await agency.receive(text);
    expect(await news(mayas, sams, neighbours)).toEqual([[], [], []]);
  });

  it("goes to the assignee, then follows the agency's and each person's choices", async () => {
    const agency = await server.agency();
    const sam = await agency.addColleague();
    const devices = [await deviceOf(agency.admin), await deviceOf(sam)];
    const alerted = async (): Promise<number[]> => {
      await agency.text(DANA, 'Hello');
      return (await news(...devices)).map(titles => titles.length);
    };
    expect(await alerted()).toEqual([1, 1]);
    const thread = await agency.findThread(DANA);
    await agency.api.patch(`/threads/${thread.id}`, { assigneeId: sam.user.id });
    expect(await alerted()).toEqual([0, 1]);
    await agency.api.patch('/business/alerts', { messages: 'all' });
    await sam.api.patch('/alerts/preferences', { messages: 'none' });
    await sam.api.patch('/alerts/preferences', { mention: false });
    expect(await alerted()).toEqual([1, 0]);
    expect(await sam.api.delete('/alerts/preferences')).toMatchObject({ followsAgency: true });
    expect(await alerted()).toEqual([1, 1]);

    expect(await agency.api.patch('/business/alerts', { messages: 'mine' })).toMatchObject({
      staff: [{ devices: 1 }, { devices: 1 }],
      isAnyoneAlerted: false,
    });
  });
});

it('tells only its sender that a reply failed', async () => {
  const agency = await server.agency();
  const sam = await agency.addColleague();
  const thread = await agency.text('+12025550199', 'Hello');
  const devices = [await deviceOf(agency.admin), await deviceOf(sam)];
  await reply(sam, thread.id, 'Hi');
  expect(await news(...devices)).toEqual([[], ['Your reply did not go through']]);
});

it('tells only the person whom a note mentions', async () => {
  const agency = await server.agency();
  const sam = await agency.addColleague('Sam Rivera');
  const thread = await agency.text(DANA, 'Hello');
  const devices = [await deviceOf(agency.admin), await deviceOf(sam)];
  await agency.api.post(`/threads/${thread.id}/notes`, { clientId: 'n', body: '@Sam can you?' });
  expect(await news(...devices)).toEqual([[], ['A colleague mentioned you']]);
});

it('signs a test alert with the key that devices subscribe with', async () => {
  const { admin, api } = await server.agency();
  expect(await api.post('/alerts/test')).toEqual({ devices: 0, accepted: 0 });
  const device = await deviceOf(admin);
  expect(await api.post('/alerts/test')).toEqual({ devices: 1, accepted: 1 });

  const { publicKey } = await api.get<{ publicKey: string }>('/alerts');
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
  const key = await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256');
  const token = /^vapid t=(\S+),/.exec(device.received[0]?.headers.authorization ?? '')?.[1] ?? '';
  const { payload } = await jwtVerify(token, key);
  expect(payload.aud).toBe(new URL(device.address.pushToken).origin);
});

it('retries a busy service, but not for a call that has stopped ringing', async () => {
  const agency = await server.agency();
  const { id: threadId } = await agency.text(DANA, 'Hello');
  const device = await deviceOf(agency.admin);
  const attemptsAt = async (kind: 'missedCall' | 'ringingCall'): Promise<number> => {
    device.answers.push(503);
    await server.ctx.write(agency.business.id, tx => raiseAlert(tx, { kind, threadId }));
    await server.settle();
    await server.settle(30_000);
    return device.received.splice(0).length;
  };
  expect(await attemptsAt('missedCall')).toBe(2);
  expect(await attemptsAt('ringingCall')).toBe(1);
});

describe('a push address', () => {
  it('is forgotten when its service says so, or its owner is removed', async () => {
    const agency = await server.agency();
    const sam = await agency.addColleague();
    const [mayas, sams] = [await deviceOf(agency.admin), await deviceOf(sam)];
    mayas.answers.push(410);
    await agency.api.delete(`/staff/${sam.user.id}`);
    await agency.text(DANA, 'One');
    expect(await news(mayas, sams)).toEqual([['New message'], []]);
    await agency.text(DANA, 'Two');
    expect(await news(mayas)).toEqual([[]]);
    expect(await pushTokenOf(agency)).toBeNull();
  });

  it('belongs to whoever registered it last', async () => {
    const [first, second] = [await server.agency(), await server.agency()];
    const shared = await deviceOf(first.admin);
    await server.ask(second.admin, 'PUT', '/alerts/device', shared.address);
    await first.text(DANA, 'Hello');
    expect(await news(shared)).toEqual([[]]);
    await second.text(DANA, 'Hello');
    expect(await news(shared)).toEqual([['New message']]);
  });

  it('is refused when it is private or malformed, and the good one stays', async () => {
    const { admin } = await server.agency();
    const { address } = await deviceOf(admin);
    for (const fault of [
      { pushToken: address.pushToken.replace('127.0.0.1', 'localhost') },
      { pushToken: 'not an address' },
      { p256dh: 'B'.repeat(87) },
      { auth: undefined },
      { service: 'apns', pushToken: 'ab'.repeat(32) },
      { service: 'pigeon' },
    ]) {
      const { status } = await server.ask(admin, 'PUT', '/alerts/device', { ...address, ...fault });
      expect(status, JSON.stringify(fault)).toBe(422);
    }
    expect(await pushTokenOf(admin)).toBe(address.pushToken);
  });
});
