import { textField } from '@home-care-crm/core/common/fields';
import { contactQuerySchema, contactSchema } from '@home-care-crm/core/contacts/schemas';
import { object } from 'yup';
import { getOwned } from '../platform/database/owned';
import { mapPage, readPage, type PageOrder } from '../platform/database/paging';
import { route, type Route } from '../platform/http/route';
import { contactMatcher } from '../search/findContacts';
import { addContact, editContact, requirePhone } from './edit';
import { presentContact } from './present';
import { contactForNumber, deleteContact } from './store';

export const BY_NAME: PageOrder<{ sortName: string; id: string }, 'sortName' | 'contacts.id'> = {
  columns: ['sortName', 'contacts.id'],
  kinds: ['string', 'string'],
  direction: 'asc',
  keyOf: row => [row.sortName, row.id],
};

export const contactRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/contacts',
    access: 'staff',
    summary: 'List or search contacts, by name',
    query: contactQuerySchema,
    async handle(call) {
      const { q, type } = call.query;
      const matches = await contactMatcher(call, q);
      const contacts = call.db
        .selectFrom('contacts')
        .selectAll()
        .where(matches('contacts.id', 'contacts.businessId'))
        .where(eb => eb.and({ type }));
      return mapPage(await readPage(contacts, BY_NAME, call.query), presentContact);
    },
  }),
  route({
    method: 'POST',
    url: '/contacts',
    access: 'staff',
    summary: 'Add a contact',
    body: contactSchema,
    handle: ({ write, body }) => write(tx => addContact(tx, body)).then(presentContact),
  }),
  route({
    method: 'POST',
    url: '/contacts/by-phone',
    access: 'staff',
    summary: 'Find the contact who holds a number, or add one',
    status: 200,
    body: object({ phone: textField(60).required() }),
    handle: ({ write, body }) =>
      write(tx => contactForNumber(tx, requirePhone(body.phone, tx.business.country))).then(
        presentContact,
      ),
  }),
  route({
    method: 'GET',
    url: '/contacts/:id',
    access: 'staff',
    summary: 'One contact',
    handle: call => getOwned(call, 'contacts', call.params.id).then(presentContact),
  }),
  route({
    method: 'PATCH',
    url: '/contacts/:id',
    access: 'staff',
    summary: 'Change a contact',
    body: contactSchema,
    handle: ({ write, params, body }) =>
      write(async tx => editContact(tx, await getOwned(tx, 'contacts', params.id), body)).then(
        presentContact,
      ),
  }),
  route({
    method: 'DELETE',
    url: '/contacts/:id',
    access: 'staff',
    summary: 'Delete a contact with its thread and opportunities',
    handle: ({ write, params }) =>
      write(async tx => deleteContact(tx, await getOwned(tx, 'contacts', params.id))),
  }),
];
