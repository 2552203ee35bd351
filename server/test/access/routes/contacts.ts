import { ADMIN, STAFF, type Attempt, type RouteCase, type RouteCases } from '../routeCase';

const onTheirContact = (tail = '', body?: object): RouteCase => ({
  ...STAFF,
  trespass: ({ thread }) => [{ path: `/contacts/${thread.contactId}${tail}`, body }],
});

/** Tried with their contact on either side. */
const onAPair = (attempt: (id: string, otherId: string) => Attempt): RouteCase => ({
  ...STAFF,
  trespass: ({ thread: theirs }, { thread: ours }) => [
    attempt(theirs.contactId, ours.contactId),
    attempt(ours.contactId, theirs.contactId),
  ],
});

export const cases: RouteCases = {
  'GET /contacts': STAFF,
  'POST /contacts': STAFF,
  'POST /contacts/by-phone': STAFF,
  'POST /contacts/import': STAFF,
  'GET /contacts/export': ADMIN,
  'GET /contacts/tags': STAFF,
  'GET /contacts/:id': onTheirContact(),
  'PATCH /contacts/:id': onTheirContact('', { name: 'Taken' }),
  'DELETE /contacts/:id': onTheirContact(),
  'GET /contacts/:id/circle': onTheirContact('/circle'),
  'POST /contacts/:id/circle': onAPair((id, otherId) => ({
    path: `/contacts/${id}/circle`,
    body: { otherId, relation: 'son' },
  })),
  'DELETE /contacts/:id/circle/:otherId': onAPair((id, otherId) => ({
    path: `/contacts/${id}/circle/${otherId}`,
  })),
  'GET /contacts/:id/matches': onTheirContact('/matches'),
  'DELETE /contacts/:id/matches/:otherId': onAPair((id, otherId) => ({
    path: `/contacts/${id}/matches/${otherId}`,
  })),
  'GET /contacts/:id/merge': onAPair((id, otherId) => ({
    path: `/contacts/${id}/merge?otherId=${otherId}`,
  })),
  'POST /contacts/:id/merge': onAPair((id, otherId) => ({
    path: `/contacts/${id}/merge`,
    body: { otherId },
  })),
  'POST /contacts/:id/split': {
    ...STAFF,
    trespass: ({ thread, message }, own) =>
      [thread, own.thread].map(({ contactId }) => ({
        path: `/contacts/${contactId}/split`,
        body: { identityId: message.identityId },
      })),
  },
};
