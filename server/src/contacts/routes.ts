import { textField } from '@home-care-crm/core/common/fields';
import { contactQuerySchema, contactSchema } from '@home-care-crm/core/contacts/schemas';
import { object } from 'yup';
import { getOwned } from '../platform/database/owned';
import { mapPage, wholeList } from '../platform/database/paging';
import { route, type Route } from '../platform/http/route';
import { contactMatcher } from '../search/findContacts';
import { pageByName } from '../search/pageByName';
import { addContact, editContact, requirePhone } from './edit';
import { presentContact, presentDetail } from './present';
import { contactForNumber, deleteContact } from './store';
import { tagMatcher, tagsInUse } from './tags';

export const contactRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/contacts',
    access: 'staff',
    summary: 'List or search contacts, by name',
    query: contactQuerySchema,
    async handle(call) {
      const { q, type, tag } = call.query;
      const matchers = tag ? [await tagMatcher(call, tag)] : [];
      if (q || !tag) matchers.push(await contactMatcher(call, q));
      const contacts = call.db
        .selectFrom('contacts')
        .selectAll()
        .where(eb => eb.and(matchers.map(meets => meets('contacts.id', 'contacts.businessId'))))
        .where(eb => eb.and({ type }));
      return mapPage(await pageByName(contacts, call.query), presentContact);
    },
  }),
  route({
    method: 'POST',
    url: '/contacts',
    access: 'staff',
    summary: 'Add a contact',
    body: contactSchema,
    handle: ({ write, body }) =>
      write(async tx => presentDetail(tx.db, await addContact(tx, body))),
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
    url: '/contacts/tags',
    access: 'staff',
    summary: 'The tags in use, in alphabetical order',
    handle: call => tagsInUse(call).then(wholeList),
  }),
  route({
    method: 'GET',
    url: '/contacts/:id',
    access: 'staff',
    summary: 'One contact',
    handle: async call => presentDetail(call.db, await getOwned(call, 'contacts', call.params.id)),
  }),
  route({
    method: 'PATCH',
    url: '/contacts/:id',
    access: 'staff',
    summary: 'Change a contact',
    body: contactSchema,
    handle: ({ write, params, body }) =>
      write(async tx => {
        const contact = await getOwned(tx, 'contacts', params.id);
        return presentDetail(tx.db, await editContact(tx, contact, body));
      }),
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
