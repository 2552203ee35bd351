import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { Page as List } from '@home-care-crm/core/common/types';
import { signUpAgency } from '../scripts/support/agency';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

const DANA = '+12025550102';
const permissions = ['microphone'];

test('practice calls ring for everyone, and are missed, returned and dialled', async ({
  agency,
  openApp,
}) => {
  const contactHangsUp = async (): Promise<void> => {
    const { items } = await agency.api.get<List<LoggedCall>>('/calls?limit=1');
    await agency.api.post(`/practice/calls/${items[0]?.id}/hang-up`);
  };
  await agency.api.post('/contacts', { name: 'Dana Whitlock', phone: DANA });
  const page = await openApp(agency.admin, 'calls', { viewport: PHONE, permissions });
  const sam = await openApp(await agency.addColleague(), 'calls', { permissions });
  const callScreen = page.getByRole('dialog', { name: 'Call' });
  await expect(page.getByText('No calls yet')).toBeVisible();

  await agency.receive({ channel: 'call', from: DANA });
  await expect(page.getByRole('alert')).toContainText('Dana Whitlock');
  await sam.getByRole('button', { name: 'Answer' }).click();
  await expect(page.getByRole('button', { name: 'Answer' })).toBeHidden();
  await sam.getByRole('button', { name: 'Hang up' }).click();
  await expect(page.getByText(/Incoming · \d+ s · Sam Rivera/)).toBeVisible();

  await agency.receive({ channel: 'call', from: '+12025550147' });
  await expect(page.getByRole('alert')).toContainText('(202) 555-0147');
  await expectAccessible(page);
  await shoot(page, 'calls-ringing');
  await contactHangsUp();
  await page.getByRole('button', { name: 'Call back (202) 555-0147' }).click();
  await expect(callScreen).toContainText('Ringing…');
  await callScreen.getByRole('button', { name: 'Practice phone' }).click();
  const contactsPhone = page.getByRole('group', { name: 'Willow Home Care to (202) 555-0147' });
  await shoot(page, 'calls-practice');
  await contactsPhone.getByRole('button', { name: 'Answer' }).click();
  await page.getByRole('button', { name: /Back to the call/ }).click();
  await expect(callScreen.getByRole('timer')).toHaveText(/0:\d\d/);
  await callScreen.getByRole('switch', { name: 'Mute' }).click();
  await expectAccessible(page);
  await shoot(page, 'calls-in-call');
  await callScreen.getByRole('button', { name: 'Thread' }).click();
  await expect(page.getByRole('button', { name: /Back to the call/ })).toBeVisible();
  await shoot(page, 'calls-folded');
  await contactHangsUp();
  await expect(page.getByText('Call ended')).toBeVisible();
  await page.goto('/app/calls');
  await shoot(page, 'calls-log');

  await page.getByRole('button', { name: 'Keypad' }).click();
  for (const key of '2025550199')
    await page.getByRole('button', { name: key, exact: true }).click();
  await expect(page.getByLabel('Phone number')).toHaveValue('(202) 555-0199');
  await expectAccessible(page);
  await shoot(page, 'calls-keypad');
  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(page.getByText('This number is not in service')).toBeVisible();

  await page.getByRole('button', { name: 'Missed', exact: true }).click();
  await page.getByRole('button', { name: /^Text back/ }).click();
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('the Dialer says why a call cannot be made', async ({ agency, server, openApp }) => {
  const page = await openApp(agency.admin, 'calls', { permissions: ['notifications'] });
  const call = page.getByRole('button', { name: 'Call', exact: true });
  await page.getByLabel('Phone number').fill('202 555 0102');
  await call.click();
  await expect(page.getByRole('dialog', { name: 'Calls need the microphone' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.context().setOffline(true);
  await expect(page.getByText('Calls are off until you are back')).toBeVisible();
  await expect(call).toBeDisabled();
  await page.getByLabel('Phone number').fill('911');
  await expect(page.getByText('your phone’s own dialer')).toBeVisible();
  await expect(call).toBeEnabled();
  await shoot(page, 'calls-offline');

  const { admin } = await signUpAgency(server.url, { practice: false });
  const noNumber = await openApp(admin, 'calls', { locale: 'es' });
  await expect(noNumber.getByRole('button', { name: /número/i })).toBeVisible();
  await expect(noNumber.getByRole('group', { name: 'Teclado' })).toBeHidden();
  await shoot(noNumber, 'calls-no-number');
});
