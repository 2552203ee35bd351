import type { Message } from '@home-care-crm/core/conversations/message';
import { PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { expectAccessible, shoot } from '../support/looks';
import { composerOf, replyBy, rowWith, write } from './steps';

test('a reply goes from queued to sent to delivered, and each thread keeps its draft', async ({
  agency,
  openApp,
}) => {
  const dana = await agency.text('+12025550102', 'Could Rosa come on Saturdays too?');
  await agency.text('+12025550199', 'This is a landline');
  const page = await openApp(agency.admin, `inbox/${dana.id}`);
  await composerOf(page).fill('Half a thought for Dana');

  await page
    .getByRole('button', { name: /555-0199/ })
    .first()
    .click();
  await expect(page.getByText('To (202) 555-0199')).toBeVisible();
  await composerOf(page).fill('Can you read this?');
  await composerOf(page).press('Enter');
  const failed = rowWith(page, 'Can you read this?');
  await expect(failed).toContainText("Not sent. This number can't receive texts.");
  await expectAccessible(page);
  await shoot(page, 'thread-failed');
  const retried = page.waitForResponse(/\/retry$/);
  await failed.getByRole('button', { name: 'Retry' }).click();
  expect(((await (await retried).json()) as Message).status).toBe('queued');

  await page.goBack();
  await expect(composerOf(page)).toHaveValue('Half a thought for Dana');

  // The request is held back, and the server's events are noted, so that no state is missed.
  const statuses: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      const status = /"message:status".*"status":"(\w+)"/.exec(String(payload))?.[1];
      statuses.push(status ?? (String(payload).includes('heartbeat') ? 'connected' : ''));
    }),
  );
  await page.reload();
  await expect.poll(() => statuses).toContain('connected');
  await expect(composerOf(page)).toHaveValue('Half a thought for Dana');
  const reply = rowWith(page, 'Yes, from this week.');
  await page.route('**/messages', async route => {
    await expect(reply).toContainText('Queued');
    await route.continue();
  });
  await write(page, 'Yes, from this week.');
  await expect(reply).toContainText('Delivered');
  expect(statuses.filter(status => /sent|delivered/.test(status))).toEqual(['sent', 'delivered']);
  expect(await agency.outbox()).toMatchObject([
    { to: '+12025550102', body: 'Yes, from this week.' },
  ]);
});

test('STOP flags the contact and blocks texts with a notice, until START', async ({
  agency,
  openApp,
}) => {
  const thread = await agency.text('+12025550103', 'Running late');
  await agency.api.patch(`/contacts/${thread.contactId}`, {
    name: 'Tamika Owens',
    type: 'caregiver',
  });
  const page = await openApp(agency.admin, `threads/${thread.id}`, { viewport: PHONE });
  await expect(composerOf(page)).toBeEditable();

  await agency.text('+12025550103', 'Cancel');
  await expect(page.getByText('This person has opted out of texts.')).toBeVisible();
  await expect(composerOf(page)).toBeDisabled();
  await expect(page.getByText(/^Opted out · /)).toBeVisible();
  await expect(rowWith(page, 'they may have meant a shift')).toBeVisible();
  await expect(rowWith(page, 'You are unsubscribed')).toContainText('Automatic');
  expect(await agency.api.get(`/contacts/${thread.contactId}`)).toMatchObject({ smsOptOut: true });
  await expectAccessible(page);
  await shoot(page, 'thread-opted-out');

  await agency.text('+12025550103', 'START');
  await expect(composerOf(page)).toBeEditable();
});

test('a saved reply is filled in, scheduled, and held when the contact writes first', async ({
  agency,
  openApp,
}) => {
  const thread = await agency.text('+12025550104', 'Is the visit still on?');
  await agency.api.patch(`/contacts/${thread.contactId}`, { name: 'Marcus Bell' });
  const page = await openApp(agency.admin, `threads/${thread.id}`, { viewport: PHONE });

  await page.getByRole('button', { name: 'Saved replies' }).click();
  await page.getByRole('button', { name: 'New saved reply' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Reminder');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Hi {first_name}, see you at 9.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^Reminder/ }).click();
  await expect(composerOf(page)).toHaveValue('Hi Marcus, see you at 9.');

  await page.getByRole('button', { name: 'Send later' }).click();
  await page.getByRole('button', { name: /Tomorrow morning/ }).click();
  const reminder = rowWith(page, 'see you at 9');
  await expect(reminder).toContainText('Scheduled');
  await agency.text('+12025550104', 'Dad is in hospital.');
  await expect(reminder).toContainText('Held: they got in touch before it left.');
  await expectAccessible(page);
  await shoot(page, 'thread-held');
  await reminder.getByRole('button', { name: 'Edit' }).click();
  await expect(reminder).toHaveCount(0);
  await expect(composerOf(page)).toHaveValue('Hi Marcus, see you at 9.');

  await replyBy(page, /Staff note/);
  await expect(composerOf(page)).toHaveValue('');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Attach/ }).click();
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 120 } });
  await (await chooser).setFiles({ name: 'plan.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: /Remove plan.png/ }).waitFor();
  await write(page, 'The new care plan');
  await expect(
    rowWith(page, 'The new care plan').getByRole('button', { name: /plan.png/ }),
  ).toBeVisible();
  expect(await agency.outbox()).toEqual([]);
});
