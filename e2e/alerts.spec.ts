import type { PushPayload } from '@home-care-crm/core/alerts/types';
import type { Page } from '@playwright/test';
import { startPushEndpoint, type PushEndpoint } from '../scripts/support/pushEndpoint';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

test.use({ serviceWorkers: 'allow' });

let endpoint: PushEndpoint;
test.beforeEach(async () => void (endpoint = await startPushEndpoint()));
test.afterEach(() => endpoint.close());

/** Chromium would subscribe with its maker's push service, so it is handed the loopback one. */
async function allowPush(page: Page): Promise<void> {
  await page.addInitScript(({ pushToken, p256dh, auth }) => {
    const subscription = { toJSON: () => ({ endpoint: pushToken, keys: { p256dh, auth } }) };
    Object.assign(PushManager.prototype, { subscribe: () => Promise.resolve(subscription) });
  }, endpoint.address);
  await page.context().grantPermissions(['notifications']);
  const registered = page.waitForResponse('**/alerts/device');
  await page.reload();
  expect((await registered).status()).toBe(204);
}

async function pushTitled(title: string): Promise<PushPayload> {
  const find = (): PushPayload | undefined =>
    endpoint.received.find(push => push.payload.title === title)?.payload;
  await expect.poll(find, { timeout: 60_000 }).toBeDefined();
  return find() as PushPayload;
}

/** Plays the push service's last step, checks what the service worker shows, and taps it. */
async function deliverAndTap(page: Page, payload: PushPayload): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const registrationId = new Promise<string>(resolve =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(page.url()).origin,
    registrationId: await registrationId,
    data: JSON.stringify(payload),
  });
  const tapShown = `registration.getNotifications().then(([notification]) => {
    if (notification) dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    return notification?.title;
  })`;
  await expect
    .poll(() => page.context().serviceWorkers()[0]?.evaluate(tapShown))
    .toBe(payload.title);
}

test('a text and a missed call alert staff, and a tap opens the thread', async ({
  agency,
  openApp,
}) => {
  const page = await openApp(await agency.addColleague(), 'contacts', { viewport: PHONE });
  await allowPush(page);
  await agency.receive({ channel: 'call', from: '+12025550147' });

  await agency.text('+12025550102', 'Mom fell this morning');
  const text = await pushTitled('New message');
  expect(JSON.stringify(text)).not.toMatch(/Mom|555010/);
  await deliverAndTap(page, text);
  await expect(page).toHaveURL(new RegExp(`threads/${text.threadId}`));
  await expect(page.getByText('Mom fell this morning').last()).toBeVisible();

  await deliverAndTap(page, await pushTitled('Missed call'));
  await expect(page.getByRole('heading', { name: '(202) 555-0147' })).toBeVisible();
  await expect(page.getByText('Missed call').last()).toBeVisible();
  await page.getByRole('button', { name: 'Text back' }).click();
  await expect(page.getByRole('textbox').last()).toBeFocused();
});

test('the inbox explains blocked alerts, and each person chooses their own', async ({
  agency,
  openApp,
}) => {
  await agency.addColleague();
  await agency.text('+12025550102', 'Is Rosa coming?');
  // Granting one permission denies the rest.
  const page = await openApp(agency.admin, 'inbox', { permissions: ['clipboard-read'] });
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
  await shoot(page, 'alerts-banner');
  await page.getByRole('button', { name: 'How to fix' }).click();
  await expect(page.getByRole('dialog')).toContainText('Set Notifications to Allow');

  await page.goto('/app/settings/alerts');
  await expect(page.getByText('Nobody would be alerted')).toBeVisible();
  await page.getByRole('switch', { name: 'Ringing calls' }).click();
  await expect
    .poll(() => agency.api.get('/business/alerts'))
    .toMatchObject({ defaults: { ringingCall: false } });
  await expectAccessible(page);
  await shoot(page, 'alerts-agency');

  await page.getByRole('button', { name: 'Set up mine' }).click();
  await expect(page.getByText('Set Notifications to Allow')).toBeVisible();
  await allowPush(page);
  await expect(page.getByText('This device gets alerts')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Ringing calls' })).not.toBeChecked();
  await page.getByRole('button', { name: /New messages/ }).click();
  await page.getByRole('radio', { name: 'Every conversation' }).click();
  await expect(page.getByRole('button', { name: "Use the agency's choices" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Replies that fail' }).scrollIntoViewIfNeeded();
  await shoot(page, 'alerts-own');
  await page.getByRole('button', { name: 'Send me a test' }).click();
  await expect(page.getByText('A test is on its way.')).toBeVisible();
  await pushTitled('Alerts are working');
});
