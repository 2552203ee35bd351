import type { SignedIn } from '@home-care-crm/core/accounts/types';
import type { LaunchOptions, Page } from '@playwright/test';
import type { Person } from '../../scripts/support/agency';
import { programs } from '../../scripts/support/programs';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

/** The system's Chromium, with a pretend microphone and calls allowed over loopback. */
export function chromiumOptions(...moreArgs: string[]): LaunchOptions {
  return {
    executablePath: programs.chromium.find(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      ...moreArgs,
    ],
  };
}

/** Leaves the browser as the sign-in screen would: the cookie, and the account that it remembers. */
export async function signInBrowser(page: Page, { email, password }: Person): Promise<void> {
  const response = await page.request.post('/auth/login', {
    data: { email, password, cookie: true },
    failOnStatusCode: true,
  });
  const { user, business } = (await response.json()) as SignedIn;
  await page.goto('/health');
  await page.evaluate(account => localStorage.setItem('account', JSON.stringify(account)), {
    user,
    business,
  });
}
