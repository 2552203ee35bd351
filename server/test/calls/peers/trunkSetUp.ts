import { randomInt } from 'node:crypto';
import type { LineStates } from '@home-care-crm/core/lines/lineState';
import { expect, onTestFinished } from 'vitest';
import type { Agency, Person } from '../../../../scripts/support/agency';
import { giveNumber } from '../../../src/numbers/givenNumbers';
import type { Environment } from '../../../src/platform/settings';
import { TestServer } from '../../support/testServer';
import { startCarrier, type Carrier } from './carrier';
import { connectHeadset, type Headset } from './headset';
import { startPhone, type Phone } from './phone';

export const AGENCY_NUMBER = '+12025550100';
export const DANA = '+12025550102';

/** Each of these ends with the test that asked for it. */
export async function carrierForTest(): Promise<Carrier> {
  const carrier = await startCarrier();
  onTestFinished(() => carrier.stop());
  return carrier;
}

export async function phoneOn(carrier: Carrier, number = DANA, codec?: string): Promise<Phone> {
  const phone = await startPhone(carrier, number, codec);
  onTestFinished(() => phone.stop());
  return phone;
}

export async function serverOn(sipUrl: string, more: Environment = {}): Promise<TestServer> {
  const first = 20_000 + 20 * randomInt(500);
  const environment = { SIP_URL: sipUrl, SIP_MEDIA_PORTS: `${first}-${first + 19}`, ...more };
  const server = await new TestServer({ environment }).start();
  onTestFinished(() => server.close());
  return server;
}

export async function headsetOf({ api }: Person): Promise<Headset> {
  const headset = await connectHeadset(
    async offer => (await api.post<{ answer: string }>('/calls/audio', { offer })).answer,
  );
  onTestFinished(() => headset.close());
  return headset;
}

export async function expectVoiceLine({ api }: Agency, state: LineStates['voice']): Promise<void> {
  await expect.poll(async () => (await api.get<LineStates>('/business/lines')).voice).toBe(state);
}

export async function agencyOn(
  server: TestServer,
  state: LineStates['voice'] = 'up',
): Promise<Agency> {
  const agency = await server.agency({ practice: false });
  await giveNumber(server.ctx.db, AGENCY_NUMBER, agency.admin.email);
  await agency.api.post('/business/number', { number: AGENCY_NUMBER });
  await expectVoiceLine(agency, state);
  return agency;
}
