import type { ContactInput } from '@home-care-crm/core/contacts/schemas';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { Locator, Page } from '@playwright/test';
import type { Agency } from '../../scripts/support/agency';
import { expect } from '../support/fixtures';

const minutesAgo = (minutes: number): string =>
  new Date(Date.now() - minutes * 60_000).toISOString();

/** Newest first: Marcus (chat), an unknown number, Dana, José, Howard (review). All unread. */
export async function fillInbox(agency: Agency): Promise<Record<'dana' | 'jose', Thread>> {
  const contacts: ContactInput[] = [
    { name: 'Dana Whitlock', phone: '+12025550118', type: 'client' },
    { name: "José O'Brien", phone: '+12025550116', type: 'caregiver' },
  ];
  for (const contact of contacts) await agency.api.post('/contacts', contact);
  const events = [
    {
      channel: 'review',
      from: 'Howard Lin',
      body: 'Kind and always on time.',
      rating: 5,
      age: 1020,
    },
    {
      channel: 'sms',
      from: '+12025550116',
      body: 'I can cover Mr. Alvarez tonight at 6.',
      age: 36,
    },
    { channel: 'sms', from: '+12025550118', body: 'Her prescription is at the pharmacy.', age: 20 },
    { channel: 'sms', from: '+12025550118', body: 'Could Rosa come on Saturdays too?', age: 15 },
    { channel: 'sms', from: '+12025550147', body: 'Are you hiring?', age: 9 },
    { channel: 'chat', from: 'Marcus Bell', body: 'Dad comes home from rehab Friday.', age: 2 },
  ] as const;
  for (const { age, ...event } of events)
    await agency.receive({ ...event, createdAt: minutesAgo(age) });
  return { dana: await agency.findThread('Dana'), jose: await agency.findThread('Brien') };
}

export const EVERYONE = [
  'Marcus Bell',
  '(202) 555-0147',
  'Dana Whitlock',
  "José O'Brien",
  'Howard Lin',
];

export const listOf = (page: Page): Locator => page.getByRole('region', { name: 'Conversations' });

export const rowOf = (page: Page, name: string): Locator =>
  listOf(page).locator(`[aria-label^="${name}, "]`);

/** A row's label is its name, then everything else that it shows. */
export async function expectRows(page: Page, names: string[]): Promise<void> {
  const shown = (): Promise<(string | undefined)[]> =>
    listOf(page)
      .locator('[aria-label*=", "]')
      .evaluateAll(rows => rows.map(row => row.getAttribute('aria-label')?.split(', ')[0]));
  await expect.poll(shown).toEqual(names);
}

export function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  return within.getByRole('button', { name, exact: true }).click();
}

/** A real finger, which Playwright's own touchscreen cannot drag. */
export async function drag(
  page: Page,
  target: Locator,
  by: { x: number; y: number },
): Promise<void> {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to drag.');
  const device = await page.context().newCDPSession(page);
  const at = (part: number): { x: number; y: number }[] => [
    { x: box.x + box.width / 2 + by.x * part, y: box.y + box.height / 2 + by.y * part },
  ];
  // Sent together, or a busy machine would turn the start into a long press.
  await Promise.all([
    device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) }),
    device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(0.15) }),
  ]);
  for (const part of [0.2, 0.25, 0.5, 0.75, 1]) {
    await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(part) });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
