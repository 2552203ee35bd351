import { readFile } from 'node:fs/promises';
import type { Contact } from '@home-care-crm/core/contacts/types';
import type { Locator, Page } from '@playwright/test';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

test('adds, links, edits, finds and deletes contacts on a phone', async ({ agency, openApp }) => {
  const page = await openApp(agency.admin, 'contacts', { viewport: PHONE });
  const field = (name: string): Locator => page.getByRole('textbox', { name, exact: true });
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await agency.api.post('/contacts', { name: 'Walt Kim', phone: '2025550146', type: 'client' });

  await button(page, 'Add contact').click();
  await field('Name').fill('June Kim');
  await field('Phone').fill('555-0146');
  await field('Tags').fill('North');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a whole phone number')).toBeVisible();
  await field('Phone').fill('(202) 555-0146');
  await button(page, 'Save').click();
  await expect(page.getByText('Walt Kim already has this number.')).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'contact-form');
  await button(page, 'Link as family').click();
  await button(page, 'Spouse of Walt').click();
  await expect(button(page, /^Walt Kim, Spouse of June/)).toBeVisible();

  await button(page, 'Edit contact').click();
  await field('Phone').fill('202 555 0147');
  await button(page, 'Add another number').click();
  await field('Phone 2').fill('202.555.0148');
  await button(page, 'Español').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Copy (202) 555-0148')).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'contact');

  await button(page, 'Back').click();
  await shoot(page, 'contacts');
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('0148');
  await expect(button(page, /^Walt Kim/)).toBeHidden();
  await expectAccessible(page);
  await button(page, /^June Kim/).click();
  await expect(shown(page, 'North')).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Delete contact').click();
  await button(page.getByRole('dialog', { name: 'Delete June Kim?' }), 'Delete contact').click();
  await expect(shown(page, 'No results')).toBeVisible();
});

test('merges a visitor, follows the care circle and splits again', async ({ agency, openApp }) => {
  const add = (contact: object): Promise<Contact> => agency.api.post('/contacts', contact);
  const edna = await add({ name: 'Edna Whitlock', phone: '2025550141', type: 'client' });
  const rosa = await add({ name: 'Rosa Méndez', phone: '2025550111', type: 'caregiver' });
  await agency.api.post(`/contacts/${rosa.id}/circle`, { otherId: edna.id, relation: 'caregiver' });
  await add({ name: 'Dana Whitlock', phone: '2025550118', email: 'dana.w@example.com' });
  await agency.text('+12025550118', 'Could Rosa come on Saturdays too?');
  await agency.receive({ channel: 'chat', from: 'Visitor', body: 'Call me on 202-555-0118' });
  const page = await openApp(agency.admin, `inbox/${(await agency.findThread('Visitor')).id}`);

  await expect(page.getByText(/This may be Dana Whitlock/)).toBeVisible();
  await button(page, 'Preview merge').click();
  await expect(page.getByRole('dialog').getByText('2 messages')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge').click();

  const panel = page.getByRole('complementary', { name: 'Contact' });
  await expect(panel.getByText('dana.w@example.com')).toBeVisible();
  await button(panel, 'Link person').click();
  await button(page.getByRole('dialog'), /^Edna Whitlock/).click();
  await button(page, 'Daughter of Edna').click();
  await expect(page.getByText('Daughter of Edna Whitlock')).toBeVisible();
  await agency.text('+12025550111', 'Edna walked a full block!');
  const rosaCard = button(panel, 'Rosa Méndez, Caregiver of Edna, Edna walked a full block!');
  await expect(rosaCard).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'contact-panel');

  await button(panel, 'Open contact').click();
  await button(page, 'Split off: Visitor (Web chat)').click();
  await button(page.getByRole('dialog'), 'Split off').click();
  await expect(page.getByText('Visitor is now a separate contact')).toBeVisible();
  await button(page, /^Rosa Méndez, Caregiver/).click();
  await expect(shown(page, 'Caregiver of Edna Whitlock')).toBeVisible();
});

test('imports a Windows file after remapping a column, and exports', async ({
  agency,
  openApp,
}) => {
  const page = await openApp(agency.admin, 'contacts');
  const file = [
    'Name;Best reached on;Categories;Notes',
    'José Núñez;202.555.0145;Caregivers;',
    'Walt Kim;(202) 555-0146;Client;Side door',
    'June Kim;(202) 555-0146;Client;',
    ';;;Call back',
  ].join('\r\n');
  await button(page, 'Import contacts').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from(file, 'latin1');
  await (await choosing).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });

  await button(page, 'Read as a Windows file').click();
  await button(page, 'Show 2 columns that are left out').click();
  await button(page, /^Best reached on/).click();
  await page.getByRole('radio', { name: 'Mobile phone' }).click();
  await expect(page.getByText(/stays with Walt Kim/)).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'import');
  await button(page, 'Import 3 contacts').click();
  await button(page, 'Done').click();
  await expect(button(page, 'José Núñez, (202) 555-0145, Caregiver')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, 'Import and export').click();
  await button(page, /^Export contacts/).click();
  const saved = await readFile(await (await downloading).path(), 'utf8');
  expect(saved).toMatch(/^\ufeffName,Phone.*\r\nJosé Núñez,'\+12025550145/);
});
