import type { ErrorBody } from '@home-care-crm/core/common/types';
import { expect, test } from 'vitest';
import { inbox } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { serverForFile } from '../support/testServer';
import { add, AS_CSV, circle, everyone, importFile, namesFound } from './support';

const server = serverForFile();

test('a Google export: every number, the mobile first, and none of its own labels', async () => {
  const agency = await server.agency();
  const file = `\ufeffFirst Name,Phonetic First Name,Last Name,Labels,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value
Inés,ee-NES,Peña,Caregivers ::: * myContacts,Work,202.555.0161,* Mobile,2025550162
Owen,,Pratt,"Family, north ::: * starred",Mobile,+1 202-555-0163 ::: +1 202-555-0164,Work Fax,2025550165`;
  expect(await importFile(server, agency, file)).toMatchObject({ created: 2, warnings: [] });
  expect(await everyone(agency)).toMatchObject([
    { name: 'Inés Peña', phone: '+12025550162', type: 'caregiver', tags: ['Caregivers'] },
    { phone: '+12025550163', otherPhones: ['+12025550164'], tags: ['Family, north'] },
  ]);
  expect(await namesFound(agency, 'q=pena')).toEqual(['Inés Peña']);
  expect(await inbox(agency)).toEqual([]);
});

test('two people share a number: both are kept and linked, once', async () => {
  const agency = await server.agency();
  const file = `First Name,Last Name,Business Fax,Home Phone,Mobile Phone,Emergency Phone
Hal,Reyes,,(202) 555-0166,,202-555-0169
Ida,Reyes,,(202) 555-0166,,
Hal,Reyes Jr.,(202) 555-0167,(202) 555-0166,(202) 555-0168,`;
  const preview = await importFile(server, agency, file, 'dryRun=true');
  expect(preview.warnings[0]).toMatchObject({ row: 3 });
  expect(preview.warnings[0]?.message).toMatch(/\(202\) 555-0166 stays with Hal Reyes/);
  expect(await namesFound(agency)).toEqual([]);

  expect(await importFile(server, agency, file)).toEqual(preview);
  const people = await everyone(agency);
  expect(people.map(({ name, phone, otherPhones }) => [name, phone, otherPhones])).toEqual([
    ['Hal Reyes', '+12025550166', []],
    ['Hal Reyes Jr.', '+12025550168', []],
    ['Ida Reyes', null, []],
  ]);
  expect(await circle(agency, people[0]?.id ?? '')).toContain('Ida Reyes: sharesNumber');

  await agency.api.patch(`/contacts/${people[2]?.id}`, { phone: '2025550170' });
  expect(await importFile(server, agency, file)).toMatchObject({ created: 0, updated: 0 });
});

test.each([
  ['2025550171.0', '+12025550171', undefined],
  ['2.025550171E+09', '+12025550171', undefined],
  ['"2,025,550,171"', '+12025550171', undefined],
  ["'+1 202 555 0171", '+12025550171', undefined],
  ['="12025550171"', '+12025550171', undefined],
  ['２０２５５５０１７１', '+12025550171', undefined],
  ['202-555-0171 / 202-555-0172', '+12025550171', undefined],
  ['(202) 555-0171 x12', '+12025550171', /without its extension/],
  ['555-0171', null, /no area code/],
  ['2.02555E+09', null, /lost digits/],
  ['ask Rosa', null, /not a phone number/],
])('the number %s', async (typed, phone, warning) => {
  const agency = await server.agency({ practice: false });
  const file = `Name,Phone\nTess,${typed}`;
  const { people, warnings } = await importFile(server, agency, file, 'dryRun=true');
  expect(people).toMatchObject([{ phone }]);
  expect(warnings.map(({ message }) => message)).toEqual(
    warning ? [expect.stringMatching(warning)] : [],
  );
});

test('an import sets opt-outs and never lifts one', async () => {
  const agency = await server.agency();
  await agency.text('+12025550173', 'STOP');
  await add(agency, { name: 'Bea', phone: '2025550174', smsOptOut: true });
  const file = `Name,Phone,DND,SMS opt-in
Abe,2025550173,false,
Bea,2025550174,,yes
Cal,2025550175,TRUE,
Dot,2025550176,,no
Eli,2025550177,maybe,
Fay,,yes,
Gus,2025550178,false,yes
,2025550179,,`;
  const { warnings } = await importFile(server, agency, file);
  expect(warnings.map(({ row }) => row)).toEqual([2, 3, 6]);
  expect((await everyone(agency)).map(({ name, optOutBy }) => [name, optOutBy])).toEqual([
    ['Abe', 'contact'],
    ...['Bea', 'Cal', 'Dot', 'Eli', 'Fay'].map(name => [name, 'staff']),
    ['Gus', null],
    ['+12025550179', null],
  ]);
});

test('a known contact gains what is missing and keeps what it had', async () => {
  const agency = await server.agency();
  await agency.text('+12025550180', 'Hello');
  await add(agency, { name: 'Dana Whitlock', phone: '2025550181', email: 'dana@example.com' });
  await add(agency, { name: 'Tess Lind', email: 'tess@example.com', type: 'client' });
  await agency.receive({ channel: 'review', from: 'Noor Ali', body: 'Kind', rating: 5 });
  const file = `Name,Phone,Email,Type
Amos Bell,2025550180,,client
Dana W.,2025550181,other@example.com,Lead
Tess Lind,2025550182,TESS@example.com,caregiver
Noor Ali,,,
Amos Bell,(202) 555-0180,,
,,,client
Kim, Walt,2025550183,,client`;
  const result = await importFile(server, agency, file);
  expect(result).toMatchObject({ created: 1, updated: 3 });
  expect(result.skipped.map(({ row }) => row)).toEqual([6, 7, 8]);
  expect(result.warnings.map(({ row }) => row)).toEqual([3, 4]);
  expect(await everyone(agency)).toMatchObject([
    { name: 'Amos Bell', type: 'client', practice: false },
    { name: 'Dana Whitlock', email: 'dana@example.com', tags: ['Lead'] },
    { name: 'Noor Ali', accounts: [{ kind: 'review' }] },
    { name: 'Noor Ali', accounts: [] },
    { name: 'Tess Lind', phone: '+12025550182', type: 'client' },
  ]);
});

test('columns can be chosen when headings are unknown or missing', async () => {
  const agency = await server.agency();
  const file = 'Edna Whitlock;Home;202-555-0184\nRosa Méndez;Mobile;202-555-0185';
  const refused = await server.ask<ErrorBody>(
    agency.admin,
    'POST',
    '/contacts/import',
    file,
    AS_CSV,
  );
  expect(refused).toMatchObject({ status: 422, body: { error: { code: 'no_columns' } } });
  const { columns } = await importFile(server, agency, file, 'dryRun=true');
  expect(columns.map(({ example }) => example)).toEqual(['Edna Whitlock', 'Home', '202-555-0184']);
  await importFile(server, agency, file, 'columns=name,ignore,phone&type=caregiver');
  expect(await namesFound(agency, 'type=caregiver')).toEqual(['Edna Whitlock', 'Rosa Méndez']);
});

test('a long file reports progress, and refreshes colleagues once', async () => {
  const agency = await server.agency();
  const colleague = await listen(server.url, agency.admin);
  const rows = Array.from({ length: 450 }, (_, at) => `Person ${at},${2026660000 + at},North`);
  const file = ['Name,Phone,Tags', ...rows, rows[0]].join('\n');
  const preview = await importFile(server, agency, file, 'dryRun=true');
  expect(preview).toMatchObject({ created: 450, skipped: [{ row: 452 }] });
  expect(await importFile(server, agency, file, 'importId=mine')).toEqual(preview);
  await eventually(() => expect(colleague.heard('records:changed')).toMatchObject([{ key: [] }]));
  expect(colleague.events[0]).toMatchObject({
    name: 'import:progress',
    payload: { importId: 'mine', total: 451 },
  });
  expect(await namesFound(agency, 'tag=north&q=449')).toEqual(['Person 449']);
});
