import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/support/postgres';
import { inbox, reply, timeline } from '../support/conversation';
import { eventually } from '../support/listener';
import { postgresUrl } from '../support/storage';
import { TestServer, type TestServerOptions } from '../support/testServer';

const TEXT = { channel: 'sms', from: '+12025550102', body: 'Secret words '.repeat(100) } as const;
const UNAVAILABLE = { status: 503, body: { error: { code: 'storage_unavailable' } } };

async function serve(options?: TestServerOptions): Promise<TestServer> {
  const server = await new TestServer(options).start();
  onTestFinished(() => server.close());
  return server;
}

test.skipIf(postgresUrl)(
  'a full disk refuses clearly, loses nothing, and mends by itself',
  async () => {
    const server = await serve();
    const agency = await server.agency();
    await agency.receive(TEXT);
    await server.settle();
    await sql`pragma max_page_count = 1`.execute(server.ctx.db);

    const answers = await Promise.all(
      Array.from({ length: 60 }, () => server.ask(agency.admin, 'POST', '/practice/inbound', TEXT)),
    );
    const refused = answers.filter(({ status }) => status !== 201);
    expect(refused).not.toEqual([]);
    for (const answer of refused) expect(answer).toMatchObject(UNAVAILABLE);

    await sql`pragma max_page_count = 1000000`.execute(server.ctx.db);
    await agency.receive(TEXT);
    expect(await inbox(agency)).toMatchObject([{ unreadCount: 62 - refused.length }]);
    expect(server.logged.join()).not.toMatch(/Secret|5550102/);
  },
);

test.runIf(postgresUrl)('the server rides out a restart of PostgreSQL', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.stop());
  const server = await serve({ environment: { DATABASE_URL: postgres.url }, realTime: true });
  const agency = await server.agency();
  const { id } = await agency.text(TEXT.from, 'Before');

  await postgres.pause();
  expect(await server.ask(agency.admin, 'POST', '/practice/inbound', TEXT)).toMatchObject(
    UNAVAILABLE,
  );
  expect(await server.ask(null, 'GET', '/health')).toMatchObject(UNAVAILABLE);
  await postgres.resume();

  await reply(agency, id, 'After');
  await eventually(async () =>
    expect(await timeline(agency, id)).toMatchObject([
      { body: 'Before' },
      { body: 'After', status: 'delivered' },
    ]),
  );
});
