import { expect, test } from '../support/fixtures';
import { composerOf, rowWith, write } from './steps';

test('a link survives signing in, tabs share one outbox, and a sign-out reaches them all', async ({
  agency,
  page,
  context,
}) => {
  const { id } = await agency.text('+12025550102', 'Is Rosa coming?');
  await page.goto(`/app/threads/${id}`);
  await page.getByLabel('E-mail').fill(agency.admin.email);
  await page.getByLabel('Password', { exact: true }).fill(agency.admin.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).toHaveURL(`/app/inbox/${id}`);
  await expect(rowWith(page, 'Is Rosa coming?')).toBeVisible();

  const other = await context.newPage();
  await other.goto(`/app/threads/${id}`);
  await expect(other).toHaveURL(`/app/inbox/${id}`);
  await expect(other.getByText('To (202) 555-0102')).toBeVisible();
  await context.setOffline(true);
  await write(page, 'Yes.');
  await expect(rowWith(other, 'Yes.')).toContainText('Queued');
  await write(other, 'At nine.');
  await context.setOffline(false);
  await expect(rowWith(page, 'At nine.')).toContainText('Delivered');
  expect((await agency.outbox()).map(({ body }) => body)).toEqual(['At nine.', 'Yes.']);

  await composerOf(other).fill('A private draft');
  await page.getByRole('button', { name: 'My account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(other.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect
    .poll(() => other.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Rosa|private|Willow/);
});
