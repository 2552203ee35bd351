import type { CircleMember, Relation } from '@home-care-crm/core/contacts/circle';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { serverForFile } from '../support/testServer';
import { add, circle, itemsAt, merge } from './support';

const server = serverForFile();

const link = (agency: Agency, one: Contact, relation: Relation, other: Contact): Promise<unknown> =>
  agency.api.post(`/contacts/${one.id}/circle`, { otherId: other.id, relation });

test('a family sees the client’s whole circle; a caregiver only her clients', async () => {
  const agency = await server.agency();
  const edna = await add(agency, { name: 'Edna' });
  const walt = await add(agency, { name: 'Walt' });
  const dana = await add(agency, { name: 'Dana' });
  const rosa = await add(agency, { name: 'Rosa', phone: '2025550111' });
  await link(agency, dana, 'daughter', edna);
  await link(agency, rosa, 'caregiver', edna);
  await link(agency, rosa, 'caregiver', walt);
  await agency.text('+12025550111', 'Edna walked a full block!');

  expect(await circle(agency, edna.id)).toEqual(['Dana: daughter', 'Rosa: caregiver']);
  expect(await circle(agency, dana.id)).toEqual(['Edna: parent', 'Rosa: caregiver of Edna']);
  expect(await circle(agency, rosa.id)).toEqual(['Edna: client', 'Walt: client']);
  expect(await itemsAt<CircleMember>(agency, `/contacts/${dana.id}/circle`)).toMatchObject([
    { ownerRole: 'daughter', lastMessage: null },
    { ownerRole: null, lastMessage: { snippet: 'Edna walked a full block!' } },
  ]);
});

test('two people have one link, which either can replace or remove', async () => {
  const agency = await server.agency();
  const [edna, dana] = [await add(agency, { name: 'Edna' }), await add(agency, { name: 'Dana' })];
  await link(agency, dana, 'sister', edna);
  await link(agency, edna, 'mother', dana);
  expect(await circle(agency, dana.id)).toEqual(['Edna: mother']);
  await expect(link(agency, dana, 'friend', dana)).rejects.toThrow('422');
  await agency.api.delete(`/contacts/${dana.id}/circle/${edna.id}`);
  expect(await circle(agency, edna.id)).toEqual([]);
});

test('a merge joins two circles without doubling anyone', async () => {
  const agency = await server.agency();
  const edna = await add(agency, { name: 'Edna' });
  const paul = await add(agency, { name: 'Paul' });
  const dana = await add(agency, { name: 'Dana' });
  const twin = await add(agency, { name: 'Dana W.' });
  await link(agency, dana, 'daughter', edna);
  await link(agency, edna, 'relative', twin);
  await link(agency, paul, 'brother', twin);
  await link(agency, twin, 'sharesNumber', dana);
  await merge(agency, dana.id, twin.id);
  expect(await circle(agency, dana.id)).toEqual(['Edna: parent', 'Paul: brother']);
});
