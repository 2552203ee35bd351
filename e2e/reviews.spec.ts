import type { Contact } from '@home-care-crm/core/contacts/types';
import type { Page } from '@playwright/test';
import type { Agency } from '../scripts/support/agency';
import { DESK, PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

const SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1';

const addClient = ({ api }: Agency, name: string, phone: string, more = {}): Promise<Contact> =>
  api.post('/contacts', { name, phone, type: 'client', ...more });

/** Moves the agency to wherever it is about that hour now, since the server keeps real time. */
async function setLocalHour({ api }: Agency, hour: number): Promise<void> {
  const ahead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  await api.patch('/business', { timeZone: `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}` });
}

const person = (page: Page, name: string): ReturnType<Page['getByRole']> =>
  page.getByRole('checkbox', { name: new RegExp(name) });

test('with no review link sending is off; with one, two are invited and a repeat is skipped', async ({
  agency,
  openApp,
}) => {
  await setLocalHour(agency, 12);
  await addClient(agency, 'Gloria Nakamura', '+12025550111');
  await addClient(agency, 'Teresa Alvarez', '+12025550112', { language: 'es' });
  const page = await openApp(agency.admin, 'reviews', { viewport: PHONE });
  await expect(page.getByText('No invitations yet')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Ask for reviews' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  const send = page.getByRole('button', { name: 'Send 2 invitations' });
  await expect(send).toBeDisabled();
  await page.getByRole('button', { name: 'Add it in Settings' }).click();
  await page.getByRole('textbox', { name: 'Review link' }).fill('reviews.example/willow');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Try/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Edit template' }).click();
  const english = page.getByRole('textbox', { name: 'Text in English' });
  await english.fill('Five stars please, {first_name}');
  await expect(page.getByText('ask only for good reviews')).toBeVisible();
  await page.getByRole('button', { name: 'Use this time' }).click();
  await expect(page.getByText('must contain {link}')).toBeVisible();
  await expectAccessible(page);
  await english.fill('How did we do, {first_name}? {link} STOP to opt out.');
  await page.getByRole('button', { name: 'Use this time' }).click();

  const preview = page.getByTestId('invite-preview');
  await expect(preview).toContainText('How did we do, Gloria?');
  const previewed = [await preview.innerText()];
  await page.getByRole('button', { name: 'Next person' }).click();
  await expect(preview).toContainText('Hola Teresa');
  previewed.unshift(await preview.innerText());
  await expectAccessible(page);
  await send.click();

  await expect(page.getByRole('button', { name: /(Gloria|Teresa).*Sent$/ })).toHaveCount(2);
  expect((await agency.outbox()).map(({ body }) => body)).toEqual(previewed);

  await addClient(agency, 'Walter Brandt', '+12025550113');
  await page.getByRole('button', { name: 'Ask for reviews' }).click();
  await person(page, 'Gloria').click();
  await expect(person(page, 'Gloria')).toContainText(/Asked .* Ask again .*Skipped/);
  await expect(page.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
  await person(page, 'Walter').click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(
    page.getByText(/Skipped: Gloria Nakamura was already asked in the last 30 days/),
  ).toBeVisible();
  await expect.poll(async () => (await agency.outbox()).length).toBe(3);
});

test('from a thread to an invitation, its link, a review and the figures', async ({
  agency,
  openApp,
  server,
}) => {
  await setLocalHour(agency, 2);
  await agency.api.patch('/business', { reviewLink: `${server.url}/health` });
  const dana = await addClient(agency, 'Dana Whitlock', '+12025550118');
  await agency.text('+12025550118', 'Thank you for everything');
  const page = await openApp(agency.admin, `threads/${dana.threadId}`, {
    userAgent: SAFARI,
    viewport: PHONE,
  });

  await page.getByRole('button', { name: 'Ask for a review' }).click();
  await expect(page.getByRole('button', { name: /Send at 8:00/ })).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Send now' }).click();
  await expect(page.getByText('Review invitation')).toBeVisible();

  await page.setViewportSize(DESK);
  await page.goto('/app/practice');
  await page.getByRole('button', { name: /would you share a review/ }).click();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /\/r\/\w{10}/ }).click();
  await expect(await opened).toHaveURL(`${server.url}/health`);

  await page.goto('/app/reviews');
  await expect(page.getByRole('button', { name: /Dana Whitlock.*Clicked/ })).toBeVisible();
  await agency.receive({
    channel: 'review',
    from: 'Dana W.',
    rating: 5,
    body: 'Rosa is like family.',
  });
  await page.getByRole('button', { name: '1 review needs a reply' }).click();
  await expectAccessible(page);
  await shoot(page, 'reviews-suggestion');
  await page.getByRole('button', { name: 'Yes, it is Dana Whitlock' }).click();
  for (const step of ['Sent', 'Delivered', 'Clicked', 'Reviewed']) {
    await expect(page.getByRole('group', { name: `${step}: 1` })).toBeVisible();
  }
  await page.getByRole('button', { name: /Rosa is like family/ }).click();
  await expect(page.getByText('Thank you for everything').last()).toBeVisible();
});

test('staff stop a batch at night, pause someone, bring reviews in and print the code', async ({
  agency,
  openApp,
}) => {
  await setLocalHour(agency, 2);
  await addClient(agency, 'Irene Kowalski', '+12025550121', { type: 'caregiver' });
  await addClient(agency, 'Samuel Okafor', '+12025550122');
  const page = await openApp(await agency.addColleague(), 'reviews/ask');
  await expect(page.getByText('Ask an admin to add it.').last()).toBeVisible();
  await agency.api.patch('/business', {
    reviewLink: 'reviews.example/willow',
    name: 'Willow <Care>',
  });

  await page.getByRole('button', { name: 'Pause invitations to Samuel Okafor' }).click();
  await page.getByRole('button', { name: 'For a hospital stay' }).click();
  await expect(person(page, 'Samuel')).toContainText('Paused for a hospital stay');
  await page.getByRole('button', { name: 'Select all' }).click();
  await expect(page.getByText('2 selected · 1 will be skipped')).toBeVisible();
  await expect(page.getByText('1 of them has a warning.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Send at 8:00/ }).click();
  await expect(page.getByRole('button', { name: /Irene.*8:00.*Queued/ })).toBeVisible();
  await page.getByRole('button', { name: 'Stop', exact: true }).click();
  await page.getByRole('button', { name: 'Retry the invitation to Irene Kowalski' }).click();
  await expect(page.getByRole('button', { name: /Irene.*8:00.*Queued/ })).toBeVisible();

  await page.getByRole('button', { name: 'Reviews', exact: true }).click();
  await page.getByRole('button', { name: 'Add a review' }).click();
  await page.getByRole('textbox', { name: 'Author' }).fill('Ola N.');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Import reviews' }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(
    'Author;Rating;Date\nJosé P.;5;2024-05-14\nAl;9;2024-05-15\n',
    'latin1',
  );
  await (await choosing).setFiles({ name: 'history.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Read it as a Windows file' }).click();
  await expect(page.getByText('The rating "9"')).toBeVisible();
  await shoot(page, 'reviews-import');
  await page.getByRole('button', { name: 'Import 1 review' }).click();
  await expect(page.getByRole('button', { name: /^(Ola N|José P)\./ })).toHaveCount(2);

  // A browser with no screen closes its print dialog at once, which would take the page away.
  await page.addInitScript(() => (window.print = () => undefined));
  await page.getByRole('button', { name: 'QR code' }).click();
  await page.getByRole('button', { name: 'Print' }).click();
  await expect(page.frameLocator('iframe').locator('h1').first()).toHaveText(
    'How is Willow <Care> doing?',
  );
});
