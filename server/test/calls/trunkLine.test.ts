import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createServer } from 'node:tls';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signInToAgency } from '../../../scripts/support/agency';
import { hasPrograms } from '../../../scripts/support/programs';
import { heldTrunk } from '../../src/channels/voice/trunkLine';
import { loopbackCertificate } from '../support/loopbackCertificate';
import { newStorage, postgresUrl } from '../support/storage';
import { expectLatestCall } from './callLog';
import { PHONE_TONE } from './peers/phone';
import {
  AGENCY_NUMBER,
  agencyOn,
  carrierForTest,
  DANA,
  expectVoiceLine,
  headsetOf,
  phoneOn,
  serverOn,
} from './peers/trunkSetUp';

test('without a carrier, or with one whose certificate is not trusted, calls are refused', async () => {
  const { key, cert } = loopbackCertificate();
  const impostor = createServer({ key, cert });
  await once(impostor.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void impostor.close());
  const { port } = impostor.address() as AddressInfo;
  for (const [sipUrl, state, status] of [
    ['', 'not_set_up', 422],
    [`sips://agency:secret@127.0.0.1:${port}`, 'bad_certificate', 409],
  ] as const) {
    const server = await serverOn(sipUrl);
    const { admin } = await agencyOn(server, state);
    const refusal = await server.ask(admin, 'POST', '/calls', { phone: DANA });
    expect(refusal).toMatchObject({ status, body: { error: { code: 'line_down' } } });
  }
});

describe.runIf(hasPrograms('kamailio', 'baresip'))('the trunk to Kamailio', () => {
  test('a wrong password shows in Settings and the log', async () => {
    const server = await serverOn(`sip://agency:guess@${(await carrierForTest()).address}`);
    await agencyOn(server, 'wrong_password');
    await expect
      .poll(() => server.logged.join())
      .toContain("refused the account's name or password");
  });

  test('a cut line loses no ringing call, and comes back by itself', async () => {
    const carrier = await carrierForTest();
    const [server, phone] = await Promise.all([serverOn(carrier.sipUrl), phoneOn(carrier)]);
    const agency = await agencyOn(server);
    phone.dial(AGENCY_NUMBER);
    await expectLatestCall(agency, { outcome: null });
    await carrier.stop();
    await expectVoiceLine(agency, 'unreachable');
    await expectLatestCall(agency, { outcome: 'missed' });

    await carrier.start();
    await expectVoiceLine(agency, 'up');
    phone.dial(AGENCY_NUMBER);
    await expectLatestCall(agency, { outcome: null });
  });

  test.runIf(postgresUrl)('one server holds it for all, and another takes over', async () => {
    const carrier = await carrierForTest();
    const { environment } = await newStorage();
    const holder = await serverOn(carrier.sipUrl, environment);
    const { admin } = await agencyOn(holder);
    const [other, phone] = await Promise.all([
      serverOn(carrier.sipUrl, environment),
      phoneOn(carrier),
    ]);
    const agency = await signInToAgency(other.url, admin);
    const headset = await headsetOf(agency.admin);
    await agency.api.post('/calls', { phone: DANA });
    await expect.poll(() => phone.events('CALL_INCOMING')).toHaveLength(1);
    phone.command('accept');
    await expect.poll(() => headset.hasHeard(PHONE_TONE)).toBe(true);
    expect(heldTrunk(other.ctx).line).toBeNull();

    await holder.close();
    await expectLatestCall(agency, { outcome: 'answered', failure: 'dropped' });
    await expect.poll(() => phone.events('CALL_CLOSED')).toHaveLength(1);
    await expect.poll(() => heldTrunk(other.ctx).line).not.toBeNull();
    await expectVoiceLine(agency, 'up');
    phone.dial(AGENCY_NUMBER);
    await expectLatestCall(agency, { direction: 'in', outcome: null });
  });
});
