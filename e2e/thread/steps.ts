import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from '../../scripts/support/agency';

export const composerOf = (page: Page): Locator =>
  page.getByRole('textbox', { name: /^(Message|Staff note)$/ });

export const rowWith = (page: Page, words: string): Locator =>
  page.getByRole('log').getByRole('article').filter({ hasText: words });

export async function write(page: Page, words: string): Promise<void> {
  await composerOf(page).fill(words);
  await page.getByRole('button', { name: /^(Send|Add note)$/ }).click();
}

export async function replyBy(page: Page, channel: RegExp): Promise<void> {
  await page.getByRole('button', { name: /^Reply by/ }).click();
  await page.getByRole('radio', { name: channel }).click();
  await expect(composerOf(page)).toBeFocused();
}

export function textAs({ api }: Person, threadId: string, body: string): Promise<unknown> {
  return api.post('/messages', { clientId: randomUUID(), channel: 'sms', threadId, body });
}
