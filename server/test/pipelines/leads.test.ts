import { randomUUID } from 'node:crypto';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { serverForFile } from '../support/testServer';
import { addCard, addPipeline, cardsIn } from './support';

const server = serverForFile();

async function chatAs({ business }: Agency, name: string, interest: string): Promise<void> {
  const intro = { clientId: 'first', name, interest, body: 'Hello' };
  await server.ask({ accessToken: randomUUID() }, 'POST', `/chat/${business.id}/start`, intro);
}

test('chat leads land by their kind, and earlier ones only when asked for', async () => {
  const agency = await server.agency();
  await chatAs(agency, 'Marcus Bell', 'client');
  await chatAs(agency, 'Lucía Herrera', 'caregiver');
  const waiting = (): Promise<unknown> => agency.api.get('/pipelines/waiting-leads');
  expect(await waiting()).toEqual({ sales: 1, recruiting: 1, other: 0 });

  const sales = await addPipeline(agency, 'sales', { includeLeads: true });
  const secondSales = await addPipeline(agency, 'sales', { includeLeads: true });
  const recruiting = await addPipeline(agency, 'recruiting');
  await chatAs(agency, 'Tamika Owens', 'caregiver');
  expect(await cardsIn(agency, sales)).toMatchObject([
    { contact: { name: 'Marcus Bell' }, stageId: sales.stages[0]?.id },
  ]);
  expect(await cardsIn(agency, secondSales)).toEqual([]);
  expect(await cardsIn(agency, recruiting)).toMatchObject([{ contact: { name: 'Tamika Owens' } }]);
  expect(await waiting()).toEqual({ sales: 0, recruiting: 1, other: 0 });
});

test('an inbox lead can be undone or corrected until it is worked on, and lands once', async () => {
  const agency = await server.agency();
  const sales = await addPipeline(agency, 'sales');
  const recruiting = await addPipeline(agency, 'recruiting');
  const { contactId } = await agency.text('+12025550102', 'Do you cover weekends?');
  const cardsAs = async (type: string): Promise<number[]> => {
    await agency.api.patch(`/contacts/${contactId}`, { type });
    return [(await cardsIn(agency, sales)).length, (await cardsIn(agency, recruiting)).length];
  };
  expect(await cardsAs('client')).toEqual([1, 0]);
  expect(await cardsAs('other')).toEqual([0, 0]);
  expect(await cardsAs('caregiver')).toEqual([0, 1]);
  expect(await cardsAs('client')).toEqual([1, 0]);

  const [card] = await cardsIn(agency, sales);
  await agency.api.patch(`/opportunities/${card?.id}`, { notes: 'Visit on Friday' });
  expect(await cardsAs('other')).toEqual([1, 0]);
  await agency.api.delete(`/opportunities/${card?.id}`);
  expect(await cardsAs('client')).toEqual([0, 0]);
});

test('sorting the address book, a merge and a card added by hand make no lead', async () => {
  const agency = await server.agency();
  const sales = await addPipeline(agency, 'sales');
  const known = await agency.api.post<Contact>('/contacts', { name: 'Edna Whitlock' });
  await agency.api.patch(`/contacts/${known.id}`, { type: 'client' });
  const newPhone = await agency.text('+12025550102', 'Edna here');
  await agency.api.post(`/contacts/${newPhone.contactId}/merge`, { otherId: known.id });

  const { contactId } = await agency.text('+12025550103', 'Hello');
  const { id } = await addCard(agency, sales, contactId);
  await agency.api.patch(`/contacts/${contactId}`, { type: 'client' });
  expect(await cardsIn(agency, sales)).toMatchObject([{ id }]);
});
