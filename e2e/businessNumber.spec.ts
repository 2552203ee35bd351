import { signUpAgency } from '../scripts/support/agency';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

test('an agency practises, is given a real number and leaves practice behind', async ({
  server,
  openApp,
}) => {
  const agency = await signUpAgency(server.url, { practice: false });
  const page = await openApp(agency.admin, 'settings/number');
  await expect(page.getByText('number add NUMBER')).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'number-none');
  await page.getByRole('button', { name: 'Take a practice number' }).click();
  await expect(page.getByRole('button', { name: 'Open the Practice phone' })).toBeVisible();
  await agency.text('+12025550102', 'Only practice');

  const add = (email: string): ReturnType<typeof server.run> =>
    server.run(['number', 'add', '(202) 555-0160', '--for', email]);
  expect(await add('nobody@example.com')).toMatchObject({
    code: 1,
    stderr: 'No admin signs in as nobody@example.com.\n',
  });
  expect((await add(agency.admin.email)).stdout).toContain('+12025550160');
  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
  await shoot(page, 'number-practice');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Connect' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear practice data' }).click();
  await expect(page.getByText('Practice data cleared')).toBeVisible();
  expect(await agency.api.get('/contacts')).toMatchObject({ items: [] });
  await expect(page.getByText('No carrier is set up for it')).toHaveCount(2);
  await expectAccessible(page);
  await shoot(page, 'number-real');

  const dana = { name: 'Dana Whitlock', phone: '2025550102' };
  const { threadId } = await agency.api.post<{ threadId: string }>('/contacts', dana);
  await page.goto(`/app/threads/${threadId}`);
  await expect(page.getByText('The text line is down.')).toBeVisible();
  await shoot(page, 'number-line-down');
});
