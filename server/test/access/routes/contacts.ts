import { STAFF, type RouteCase, type RouteCases } from '../routeCase';

const onTheirContact = (body?: object): RouteCase => ({
  ...STAFF,
  trespass: ({ thread }) => [{ path: `/contacts/${thread.contactId}`, body }],
});

export const cases: RouteCases = {
  'GET /contacts': STAFF,
  'POST /contacts': STAFF,
  'POST /contacts/by-phone': STAFF,
  'GET /contacts/:id': onTheirContact(),
  'PATCH /contacts/:id': onTheirContact({ name: 'Taken' }),
  'DELETE /contacts/:id': onTheirContact(),
};
