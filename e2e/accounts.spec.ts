import type { Page } from '@playwright/test';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();
const type = (page: Page, label: string, text: string): Promise<void> =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

test.use({ viewport: PHONE });

test('a new agency signs up, finds an empty inbox and no pipelines, and sets itself up', async ({
  page,
  agency,
}) => {
  await page.goto('/app/');
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'sign-in');
  await press(page, 'Set up a new agency');
  await type(page, 'Your name', 'Priya Shah');
  await type(page, 'E-mail', agency.admin.email);
  await type(page, 'Password', 'short');
  await press(page, 'Continue');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await shoot(page, 'sign-up');
  await type(page, 'Password', 'a long enough password');
  await press(page, 'Continue');
  await type(page, 'Agency name', 'Maple Home Care');
  await press(page, 'Create agency');

  // The address is taken: the first step comes back, and nothing that was typed is lost.
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await type(page, 'E-mail', ` Priya.${agency.admin.email} `);
  await press(page, 'Continue');
  await press(page, 'Create agency');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect business number' })).toBeVisible();
  await shoot(page, 'inbox-empty');
  await page.getByRole('tab', { name: 'Pipelines' }).click();
  await expect(page.getByText('No pipelines yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Menu' }).click();
  await shoot(page, 'menu');
  await press(page, 'Settings');
  await shoot(page, 'settings');
  await press(page, /^Review link/);
  await type(page, 'Review link', 'reviews.example/maple');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Review link' })).toHaveValue(
    'https://reviews.example/maple',
  );
  await press(page, 'Back');
  await press(page, /^Business profile/);
  await press(page, 'Time zone: Eastern Time');
  await page.getByRole('radio', { name: /^Central Time/ }).click();
  await Promise.all([page.waitForResponse('/business'), press(page, 'Save')]);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Time zone: Central Time' })).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'business-profile');
});

test('a colleague joins by link, has no Settings, resets their password and is removed', async ({
  page,
  agency,
  openApp,
}) => {
  const admin = await openApp(agency.admin, 'settings/staff');
  const takeLink = async (): Promise<string> => {
    const link = await admin.getByText(/\?token=/).innerText();
    await press(admin, 'Done');
    return link;
  };
  const email = `joel.${agency.admin.email}`;
  await press(admin, 'Invite a colleague');
  await type(admin, 'E-mail', email);
  await press(admin, 'Make invitation link');
  await shoot(admin, 'staff-link');

  await page.goto(await takeLink());
  await expect(page.getByText(`Join Willow Home Care as ${email}.`)).toBeVisible();
  await type(page, 'Your name', 'Joel Carter');
  await type(page, 'Password', 'the first password');
  await press(page, 'Join');
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByRole('button', { name: 'My account' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toHaveCount(0);

  await press(page, 'My account');
  await expectAccessible(page);
  await shoot(page, 'my-account');
  await press(page, 'Change password');
  await type(page, 'Current password', 'the first password');
  await type(page, 'New password', 'the second password');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Sign out');
  await type(page, 'E-mail', email);
  await type(page, 'Password', 'the first password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();

  await expectAccessible(admin);
  await shoot(admin, 'staff');
  await press(admin, /^Joel Carter/);
  await press(admin, 'Make a password reset link');
  await press(page, 'Forgot your password?');
  await type(page, 'Link', await takeLink());
  await press(page, 'Continue');
  await type(page, 'New password', 'the third password');
  await press(page, 'Save and sign in');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await page.goto('/app/account');
  await press(page, /^Language/);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Mi cuenta' })).toBeVisible();

  await press(admin, /^Joel Carter/);
  await press(admin, 'Remove from the team');
  await press(admin, 'Remove');
  await expect(page.getByText(/You were signed out|Tu sesión se cerró/)).toBeVisible();
});
