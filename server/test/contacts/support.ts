import type { Page } from '@home-care-crm/core/common/types';
import type { CircleMember } from '@home-care-crm/core/contacts/circle';
import type { ImportResult } from '@home-care-crm/core/contacts/importing';
import type { ContactInput } from '@home-care-crm/core/contacts/schemas';
import type { Contact, ContactDetail } from '@home-care-crm/core/contacts/types';
import { expect } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import type { TestServer } from '../support/testServer';

export const add = ({ api }: Agency, input: ContactInput): Promise<ContactDetail> =>
  api.post('/contacts', input);

export const contactNow = ({ api }: Agency, id: string): Promise<ContactDetail> =>
  api.get(`/contacts/${id}`);

export const merge = ({ api }: Agency, id: string, otherId: string): Promise<ContactDetail> =>
  api.post(`/contacts/${id}/merge`, { otherId });

export async function itemsAt<Item>({ api }: Agency, path: string): Promise<Item[]> {
  return (await api.get<Page<Item>>(path)).items;
}

export async function namesFound(agency: Agency, query = ''): Promise<string[]> {
  return (await itemsAt<Contact>(agency, `/contacts?limit=200&${query}`)).map(({ name }) => name);
}

/** By name. */
export async function everyone(agency: Agency): Promise<ContactDetail[]> {
  const listed = await itemsAt<Contact>(agency, '/contacts?limit=200');
  return Promise.all(listed.map(({ id }) => contactNow(agency, id)));
}

/** Each member as "name: role", with whom it is through. */
export async function circle(agency: Agency, id: string): Promise<string[]> {
  const members = await itemsAt<CircleMember>(agency, `/contacts/${id}/circle`);
  return members.map(
    ({ contact, role, via }) => `${contact.name}: ${role}${via ? ` of ${via.name}` : ''}`,
  );
}

export const AS_CSV = { 'content-type': 'text/csv' };

export async function importFile(
  server: TestServer,
  { admin }: Agency,
  file: string | Buffer,
  query = '',
): Promise<ImportResult> {
  const path = `/contacts/import?${query}`;
  const { status, body } = await server.ask<ImportResult>(admin, 'POST', path, file, AS_CSV);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}
