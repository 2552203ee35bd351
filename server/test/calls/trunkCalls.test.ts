import type { CallSettings } from '@home-care-crm/core/calls/settings';
import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { describe, expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { hasPrograms } from '../../../scripts/support/programs';
import { inbox, timeline } from '../support/conversation';
import { callLog, expectLatestCall } from './callLog';
import { HEADSET_TONE } from './peers/headset';
import { holdsTone, samplesOf } from './peers/hearing';
import { PHONE_TONE } from './peers/phone';
import {
  AGENCY_NUMBER,
  agencyOn,
  carrierForTest,
  DANA,
  headsetOf,
  phoneOn,
  serverOn,
} from './peers/trunkSetUp';

const RINGBACK_TONE = 440;

const ringing = (agency: Agency): Promise<LoggedCall> =>
  expectLatestCall(agency, { direction: 'in', outcome: null });

describe.runIf(hasPrograms('kamailio', 'baresip'))('calls through Kamailio to baresip', () => {
  test('an outgoing call shows the business number, and carries sound and keys', async () => {
    const carrier = await carrierForTest();
    const [server, phone] = await Promise.all([serverOn(carrier.sipUrl), phoneOn(carrier)]);
    const agency = await agencyOn(server);
    const headset = await headsetOf(agency.admin);
    const { id } = await agency.api.post<LoggedCall>('/calls', { phone: '(202) 555-0102' });
    await expect
      .poll(() => phone.events('CALL_INCOMING'))
      .toMatchObject([{ peeruri: `sip:${AGENCY_NUMBER}@127.0.0.2` }]);
    await expect.poll(() => headset.hasHeard(RINGBACK_TONE)).toBe(true);

    phone.command('accept');
    await expect.poll(() => headset.hasHeard(PHONE_TONE)).toBe(true);
    await expect.poll(() => phone.hasHeard(HEADSET_TONE)).toBe(true);
    for (const key of '1#') await agency.api.post(`/calls/${id}/keys`, { key });
    await expect
      .poll(() => phone.events('CALL_DTMF_START'))
      .toMatchObject([{ param: '1' }, { param: '#' }]);
    await expectLatestCall(agency, { outcome: 'answered' });
    await server.settle(70_000);
    phone.command('hangup');
    await expectLatestCall(agency, { outcome: 'answered', durationSec: 70, failure: null });

    await agency.api.post('/calls', { phone: '+12025550198' });
    await expectLatestCall(agency, { outcome: 'missed', failure: 'busy' });
    await agency.api.post('/calls', { phone: '+12025550199' });
    await expectLatestCall(agency, { outcome: 'missed', failure: 'bad_number' });
    const notAnOffer = await server.ask(agency.admin, 'POST', '/calls/audio', { offer: 'm=audio' });
    expect(notAnOffer.status).toBe(422);
    expect(server.logged.join()).not.toMatch(/555|p@ss/);
  });

  test('an incoming call is answered with sound both ways in A-law, or is missed', async () => {
    const carrier = await carrierForTest();
    const [server, phone] = await Promise.all([
      serverOn(carrier.sipUrl),
      phoneOn(carrier, '2025550102', 'PCMA'),
    ]);
    const agency = await agencyOn(server);
    const endings = (): string[] => phone.events('CALL_CLOSED').map(({ param }) => param);
    phone.dial('12025550100');
    const { id, phone: callerId } = await ringing(agency);
    expect(callerId).toBe(DANA);
    const headset = await headsetOf(agency.admin);
    await agency.api.post(`/calls/${id}/answer`);
    await expect.poll(() => headset.hasHeard(PHONE_TONE)).toBe(true);
    await expect.poll(() => phone.hasHeard(HEADSET_TONE)).toBe(true);
    await agency.api.post(`/calls/${id}/hang-up`);
    await expect.poll(endings).toHaveLength(1);

    phone.dial(AGENCY_NUMBER);
    await ringing(agency);
    await server.settle(25_000);
    await expect.poll(() => endings()[1]).toMatch(/^480/);
    phone.dial(AGENCY_NUMBER);
    await ringing(agency);
    phone.command('hangup');
    await expect.poll(() => callLog(agency, '?filter=missed')).toHaveLength(2);
    expect(await inbox(agency, 'filter=needs-reply')).toMatchObject([{ unreadCount: 2 }]);

    phone.dial('+12025550177');
    await expect.poll(() => endings().at(-1)).toMatch(/^404/);
    expect(await callLog(agency)).toHaveLength(3);
  });

  test('a withheld caller hears the greeting and leaves a voicemail', async () => {
    const carrier = await carrierForTest();
    const [server, phone] = await Promise.all([
      serverOn(carrier.sipUrl),
      phoneOn(carrier, 'anonymous'),
    ]);
    const agency = await agencyOn(server);
    expect((await server.ask(agency.admin, 'POST', '/calls/greeting/finish')).status).toBe(422);
    const headset = await headsetOf(agency.admin);
    await agency.api.post('/calls/greeting/start');
    await headset.speakFor(1);
    const { greeting } = await agency.api.post<CallSettings>('/calls/greeting/finish');
    expect(greeting).toMatchObject({ mimeType: 'audio/wav' });

    phone.dial(AGENCY_NUMBER);
    const { threadId } = await ringing(agency);
    await server.settle(25_000);
    await expectLatestCall(agency, { outcome: 'missed', phone: null });
    await expect.poll(() => phone.hasHeard(HEADSET_TONE)).toBe(true);
    // The greeting, the beep, and then about two seconds in which the caller speaks.
    await expect
      .poll(() => phone.secondsHeard())
      .toBeGreaterThan((greeting?.size ?? 0) / 16_000 + 2.5);
    phone.command('hangup');
    await expectLatestCall(agency, { outcome: 'voicemail', contactName: 'Withheld number' });

    const [message] = await timeline(agency, threadId);
    const download = await fetch(`${server.url}/attachments/${message?.attachments[0]?.id}`, {
      headers: { authorization: `Bearer ${agency.admin.accessToken}` },
    });
    const wav = Buffer.from(await download.arrayBuffer());
    expect(holdsTone(samplesOf(wav), PHONE_TONE)).toBe(true);
    expect(await inbox(agency)).toMatchObject([
      { unreadCount: 1, lastMessage: { snippet: 'Voicemail' } },
    ]);
    expect(await agency.api.delete('/calls/greeting')).toMatchObject({ greeting: null });
  });
});
