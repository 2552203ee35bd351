import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ROOT } from '../../scripts/support/shell';
import { DESK, PHONE } from './browser';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Tries again for a while, because text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  const findFaults = async (): Promise<string[]> => {
    // Legacy mode spares a second page for each check.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_AA)
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  };
  await expect.poll(findFaults, { timeout: 30_000 }).toEqual([]);
}

/** With `SHOTS=1`, saves the screen as .cache/shots/NAME-phone.png and NAME-desk.png. */
export async function shoot(page: Page, name: string): Promise<void> {
  if (!process.env.SHOTS) return;
  const original = page.viewportSize() ?? DESK;
  for (const [width, viewport] of Object.entries({ phone: PHONE, desk: DESK })) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(700);
    await page.screenshot({ path: join(ROOT, `.cache/shots/${name}-${width}.png`) });
  }
  await page.setViewportSize(original);
}
