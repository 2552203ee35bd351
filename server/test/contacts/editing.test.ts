import type { ErrorBody } from '@home-care-crm/core/common/types';
import { expect, test } from 'vitest';
import { inbox, timeline } from '../support/conversation';
import { serverForFile } from '../support/testServer';
import { add, circle, contactNow, itemsAt, namesFound } from './support';

const server = serverForFile();

test('texts from any of a contact’s numbers reach one thread', async () => {
  const agency = await server.agency();
  const dana = await add(agency, {
    name: 'Dana Whitlock',
    phone: '(202) 555-0102',
    otherPhones: ['202.555.0103', '', '+1 202 555 0102'],
    language: 'es',
  });
  expect(dana).toMatchObject({ phone: '+12025550102', otherPhones: ['+12025550103'] });
  await agency.text('12025550102', 'From my mobile');
  await agency.text('+12025550103', 'From home');
  expect(await timeline(agency, dana.threadId)).toHaveLength(2);
  expect(await namesFound(agency, 'q=0103')).toEqual(['Dana Whitlock']);
});

test('changing the main number replaces it, and the others stay', async () => {
  const agency = await server.agency();
  const { id } = await add(agency, { phone: '2025550102', otherPhones: ['2025550103'] });
  const change = (body: object): Promise<unknown> => agency.api.patch(`/contacts/${id}`, body);
  expect(await change({ phone: '2025550104' })).toMatchObject({
    name: '+12025550104',
    otherPhones: ['+12025550103'],
  });
  expect(await namesFound(agency, 'q=0102')).toEqual([]);
  expect(await change({ phone: '2025550103', otherPhones: ['2025550104'] })).toMatchObject({
    phone: '+12025550103',
    otherPhones: ['+12025550104'],
  });
  expect(await change({ phone: null })).toMatchObject({ phone: '+12025550104', otherPhones: [] });
});

test('a number that someone else holds is refused by name, and nothing changes', async () => {
  const agency = await server.agency();
  const walt = await add(agency, { name: 'Walt Kim', phone: '2025550146' });
  const june = await add(agency, { name: 'June Kim', phone: '2025550147' });
  const change = { name: 'June K.', otherPhones: ['2025550148', '(202) 555-0146'] };
  const path = `/contacts/${june.id}`;
  const { status, body } = await server.ask<ErrorBody>(agency.admin, 'PATCH', path, change);
  expect(status).toBe(409);
  expect(body.error).toMatchObject({
    fields: { 'otherPhones[1]': 'Walt Kim already has this number.' },
    details: { contactId: walt.id, name: 'Walt Kim' },
  });
  expect(await contactNow(agency, june.id)).toEqual(june);
});

test('tags are one whatever their case, filter the list, and go when unused', async () => {
  const agency = await server.agency();
  await add(agency, { name: 'Edna', type: 'client', tags: ['North', 'north', 'Medicaid'] });
  const rosa = await add(agency, { name: 'Rosa', type: 'caregiver', tags: ['NORTH', 'Weekends'] });
  expect(await itemsAt(agency, '/contacts/tags')).toEqual(['Medicaid', 'North', 'Weekends']);
  expect(await namesFound(agency, 'tag=north')).toEqual(['Edna', 'Rosa']);
  expect(await namesFound(agency, 'tag=north&type=client')).toEqual(['Edna']);
  expect(await namesFound(agency, 'tag=north&q=ro')).toEqual(['Rosa']);
  await agency.api.patch(`/contacts/${rosa.id}`, { tags: [] });
  expect(await itemsAt(agency, '/contacts/tags')).toEqual(['Medicaid', 'North']);
  expect(await namesFound(agency, 'tag=Weekends')).toEqual([]);
  expect(await namesFound(await server.agency(), 'tag=north')).toEqual([]);
});

test('deleting takes the thread, its words and its links, and leaves the opt-out', async () => {
  const agency = await server.agency();
  const edna = await add(agency, { name: 'Edna Whitlock' });
  const dana = await add(agency, { name: 'Dana Whitlock', phone: '2025550102', tags: ['Family'] });
  await agency.api.post(`/contacts/${dana.id}/circle`, { otherId: edna.id, relation: 'daughter' });
  await agency.text('+12025550102', 'Her prescription is ready');
  await agency.text('+12025550102', 'STOP');

  await agency.api.delete(`/contacts/${dana.id}`);
  expect((await server.ask(agency.admin, 'GET', `/threads/${dana.threadId}`)).status).toBe(404);
  for (const words of ['', 'dana', '0102', 'prescription']) {
    expect(await inbox(agency, `q=${words}`)).toEqual([]);
  }
  expect(await agency.api.get('/threads/counts')).toMatchObject({ unread: 0, 'needs-reply': 0 });
  expect(await circle(agency, edna.id)).toEqual([]);
  expect(await itemsAt(agency, '/contacts/tags')).toEqual([]);

  const again = await add(agency, { name: 'Dana', phone: '2025550102', smsOptOut: false });
  expect(again).toMatchObject({ smsOptOut: true, optOutBy: 'contact' });
});
