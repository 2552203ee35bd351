import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { signUpAgency, type Agency, type Person } from '../../scripts/support/agency';
import { Product, type ProductSettings } from '../../scripts/support/product';
import { signInBrowser } from './browser';

interface TestFixtures {
  /** Set with `test.use` to give each test a server of its own, with these settings. */
  settings: ProductSettings | undefined;
  server: Product;
  /** A new business on a practice number. */
  agency: Agency;
  /** Opens a path under /app/, signed in, in a browser of that person's own. */
  openApp: (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Fails the test if a page there throws or breaks the content security policy. */
  watchForErrors: (context: BrowserContext) => void;
}

async function serve(
  settings: ProductSettings,
  use: (server: Product) => Promise<void>,
): Promise<void> {
  // Stand-ins for push services and connectors listen on loopback.
  const server = await Product.prepare({ PRIVATE_HOSTS: '127.0.0.1', ...settings });
  try {
    await use(server);
  } finally {
    await server.dispose();
  }
}

export const test = base.extend<TestFixtures, { sharedServer: Product }>({
  sharedServer: [({}, use) => serve({}, use), { scope: 'worker' }],
  settings: [undefined, { option: true }],

  server: async ({ settings, sharedServer }, use, testInfo) => {
    const lend = async (server: Product): Promise<void> => {
      await server.start();
      const from = server.log.length;
      await use(server);
      const body = server.log.slice(from);
      if (body && testInfo.status !== 'passed') await testInfo.attach('server log', { body });
    };
    await (settings ? serve(settings, lend) : lend(sharedServer));
  },

  baseURL: ({ server }, use) => use(server.url),

  agency: async ({ server }, use) => use(await signUpAgency(server.url)),

  watchForErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(context => {
      context.on('weberror', thrown => errors.push(thrown.error().stack ?? thrown.error().message));
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
    });
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, watchForErrors }, use) => {
    watchForErrors(context);
    await use(context);
  },

  openApp: async ({ browser, watchForErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = 'inbox', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchForErrors(context);
      const page = await context.newPage();
      await signInBrowser(page, person);
      await page.goto(`/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
