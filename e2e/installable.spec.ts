import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow', settings: {} });

test('the app installs, opens while the server is down, and survives its restart', async ({
  agency,
  openApp,
  server,
}) => {
  await agency.text('+12025550102', 'Is Rosa coming today?');
  const page = await openApp(agency.admin, 'inbox');
  await expect(page.getByText('Is Rosa coming today?')).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  expect((await devTools.send('Page.getAppManifest')).errors).toEqual([]);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every test browser is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Is Rosa coming today?');

  await server.stop();
  await page.reload();
  await expect(page.getByText('Is Rosa coming today?')).toBeVisible();

  await server.start();
  await agency.text('+12025550103', 'I can cover the night shift');
  await expect(page.getByText('I can cover the night shift')).toBeVisible({ timeout: 60_000 });
});
