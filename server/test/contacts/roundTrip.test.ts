import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { serverForFile } from '../support/testServer';
import { add, everyone, importFile, namesFound } from './support';

const server = serverForFile();

async function exported(agency: Agency): Promise<string> {
  return (await server.ask<string>(agency.admin, 'GET', '/contacts/export')).body;
}

async function factsOf(agency: Agency): Promise<unknown[]> {
  const real = (await everyone(agency)).filter(({ practice }) => !practice);
  return real.map(({ name, phone, otherPhones, email, type, tags, optOutBy, language }) => ({
    name,
    phone,
    otherPhones,
    email,
    type,
    tags,
    optOutBy,
    language,
  }));
}

test('an export reads back unchanged, here or elsewhere, and holds no formula', async () => {
  const agency = await server.agency();
  await add(agency, { name: '=HYPERLINK("http://x.test")', tags: ['@home', '-5', 'a;=1+1'] });
  await add(agency, { name: "'=quoted", phone: '2025550101', otherPhones: ['+442079460000'] });
  await add(agency, { name: 'Núñez, José "Pepe"', language: 'es', tags: ['North, east'] });
  await add(agency, { name: 'Mary Smith', tags: ['Clients'], smsOptOut: true });
  await add(agency, { name: 'Mary Smith', type: 'caregiver' });
  await add(agency, { phone: '2025550102', email: 'who@example.com' });
  await agency.text('+12025550102', 'STOP');
  await agency.text('+12025550103', 'Only practice');

  const file = await exported(agency);
  const cells = parse(file).flat();
  expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
  const untouched = { created: 0, updated: 0, warnings: [] };
  expect(await importFile(server, agency, file)).toMatchObject({ ...untouched, skipped: [] });

  const elsewhere = await server.agency();
  expect(await importFile(server, elsewhere, file)).toMatchObject({ created: 6, skipped: [{}] });
  expect(await factsOf(elsewhere)).toEqual(await factsOf(agency));
  expect(await importFile(server, elsewhere, file)).toMatchObject(untouched);
});

test('an export that was edited updates its own contacts, and no other business’s', async () => {
  const [agency, neighbour] = [await server.agency(), await server.agency()];
  await add(agency, { name: 'Edna Witlock', phone: '2025550104' });
  const file = (await exported(agency)).replace('Witlock', 'Whitlock');
  await importFile(server, neighbour, file);
  expect(await namesFound(agency)).toEqual(['Edna Witlock']);
  expect(await importFile(server, agency, file)).toMatchObject({ created: 0, updated: 1 });
  expect(await namesFound(agency)).toEqual(['Edna Whitlock']);
});

test('for any rows, the preview is what happens and a second run adds nobody', async () => {
  const agency = await server.agency();
  const row = fc.tuple(
    fc.constantFrom('', 'Dana', 'Dana W.', 'Dana Whitlock', 'Paul Whitlock'),
    fc.constantFrom('', '2025550105', '2025550106'),
    fc.constantFrom('', '', '2025550106', '2025550107'),
    fc.constantFrom('', '', 'a@example.com', 'b@example.com'),
    fc.constantFrom('', '', 'yes'),
  );
  const fileOf = (rows: string[][]): string => ['Name,Mobile,Phone,Email,DND', ...rows].join('\n');
  const file = fc.array(row, { maxLength: 6 }).map(fileOf);
  await fc.assert(
    fc.asyncProperty(file, file, async (earlier, later) => {
      for (const table of ['contacts', 'optOuts'] as const) {
        await server.ctx.db
          .deleteFrom(table)
          .where('businessId', '=', agency.business.id)
          .execute();
      }
      await importFile(server, agency, earlier);
      const preview = await importFile(server, agency, later, 'dryRun=true');
      expect(await importFile(server, agency, later)).toEqual(preview);
      expect(await importFile(server, agency, later)).toMatchObject({ created: 0 });
    }),
    { numRuns: 40 },
  );
});
