import { ADMIN, STAFF, type RouteCases } from '../routeCase';

export const cases: RouteCases = {
  'POST /practice/inbound': ADMIN,
  'GET /practice/outbox': ADMIN,
  'GET /threads': STAFF,
  'GET /threads/counts': STAFF,
  'GET /threads/:id': { ...STAFF, trespass: ({ thread }) => [{ path: `/threads/${thread.id}` }] },
  'PATCH /threads/:id': {
    ...STAFF,
    trespass: ({ thread, colleague }, own) => [
      { path: `/threads/${thread.id}`, body: { status: 'closed' } },
      { path: `/threads/${own.thread.id}`, body: { assigneeId: colleague.user.id } },
    ],
  },
  'PATCH /threads': {
    ...STAFF,
    trespass: ({ thread }) => [
      { path: '/threads', body: { ids: [thread.id], change: { status: 'closed' } } },
    ],
  },
};
