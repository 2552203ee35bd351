import { randomInt } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { LineStates } from '@home-care-crm/core/lines/lineState';
import type { Page } from '@playwright/test';
import { signUpAgency } from '../scripts/support/agency';
import { hasPrograms } from '../scripts/support/programs';
import { ROOT } from '../scripts/support/shell';
import { startCarrier, type Carrier } from '../server/test/calls/peers/carrier';
import { PHONE_TONE, startPhone, toneFile, type Phone } from '../server/test/calls/peers/phone';
import { chromiumOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

const AGENCY_NUMBER = '+12025550100';
const MICROPHONE_TONE = 1500;
const MICROPHONE_FILE = join(ROOT, '.cache/microphone.wav');

test.skip(!hasPrograms('kamailio', 'baresip'));
test.use({
  settings: {},
  launchOptions: chromiumOptions(`--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`),
});

let carrier: Carrier;
let phone: Phone;

test.beforeAll(async () => {
  mkdirSync(dirname(MICROPHONE_FILE), { recursive: true });
  writeFileSync(MICROPHONE_FILE, toneFile(MICROPHONE_TONE, 5));
  carrier = await startCarrier();
  phone = await startPhone(carrier, '+12025550102');
});
test.afterAll(() => Promise.all([phone.stop(), carrier.stop()]));

/** Taps whatever the page plays. A browser takes a steady tone for noise, so its filters go off. */
function tapSound(): void {
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = () =>
    capture({ audio: { echoCancellation: false, noiseSuppression: false } });
  const speakers: HTMLAudioElement[] = [];
  window.Audio = new Proxy(Audio, {
    construct: Speaker => speakers[speakers.push(new Speaker()) - 1] as object,
  });
  Object.assign(window, { speakers });
}

function loudestHertz(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const speaker = (Reflect.get(window, 'speakers') as HTMLAudioElement[]).at(-1);
    if (!speaker || speaker.paused) return 0;
    const audio = new AudioContext();
    const analyser = audio.createAnalyser();
    audio.createMediaStreamSource(speaker.srcObject as MediaStream).connect(analyser);
    await new Promise(resolve => setTimeout(resolve, 300));
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await audio.close();
    const hertz = (levels.indexOf(Math.max(...levels)) * audio.sampleRate) / analyser.fftSize;
    return Math.round(hertz / 100) * 100;
  });
}

test('the browser calls, answers and records a greeting on a SIP trunk', async ({
  server,
  openApp,
}) => {
  const first = 20_000 + 20 * randomInt(500);
  const trunk = { SIP_URL: carrier.sipUrl, SIP_MEDIA_PORTS: `${first}-${first + 19}` };
  await server.restart(trunk);
  const { admin, api } = await signUpAgency(server.url, { practice: false });
  await server.run(['number', 'add', AGENCY_NUMBER, '--for', admin.email]);
  await api.post('/business/number', { number: AGENCY_NUMBER });
  await expect.poll(async () => (await api.get<LineStates>('/business/lines')).voice).toBe('up');

  const page = await openApp(admin, 'settings/calls', { permissions: ['microphone'] });
  await expect(page.getByRole('button', { name: 'Record a greeting' })).toBeVisible();
  await page.evaluate(tapSound);
  await page.getByRole('button', { name: 'Record a greeting' }).click();
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9]|0:[1-5]/);
  await page.getByRole('button', { name: 'Stop and save' }).click();
  await expect(page.getByText('greeting.wav')).toBeVisible();
  await page.getByRole('switch', { name: /Text back automatically/ }).click();
  await expect(page.getByLabel('The text')).toHaveValue(/Sorry we missed your call/);
  await expectAccessible(page);
  await shoot(page, 'calls-settings');

  await page.addInitScript(tapSound);
  await page.goto('/app/calls?phone=2025550102');
  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect.poll(() => phone.events('CALL_INCOMING')).toHaveLength(1);
  phone.command('accept');
  await expect.poll(() => phone.hasHeard(MICROPHONE_TONE)).toBe(true);
  await expect.poll(() => loudestHertz(page)).toBe(PHONE_TONE);
  const callScreen = page.getByRole('dialog', { name: 'Call' });
  await callScreen.getByRole('button', { name: 'Keypad' }).click();
  await callScreen.getByRole('button', { name: '5' }).click();
  await expect.poll(() => phone.events('CALL_DTMF_START')).toMatchObject([{ param: '5' }]);
  await shoot(page, 'calls-tones');
  await callScreen.getByRole('button', { name: 'Hang up' }).click();
  await expect.poll(() => phone.events('CALL_CLOSED')).toHaveLength(1);

  phone.dial(AGENCY_NUMBER);
  await page.getByRole('button', { name: 'Answer' }).click();
  await expect(callScreen).toBeVisible();
  await expect.poll(() => loudestHertz(page)).toBe(PHONE_TONE);

  // After a crash, the next holder of the line closes the call that was left open.
  await server.stop('SIGKILL');
  await server.start(trunk);
  await expect(callScreen).toBeHidden({ timeout: 45_000 });
  expect(await api.get('/calls?limit=1')).toMatchObject({
    items: [{ direction: 'in', outcome: 'answered', failure: 'dropped' }],
  });
});
