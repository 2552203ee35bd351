import { STAFF, type RouteCases } from '../routeCase';

const TEXT = { clientId: 'trespass', channel: 'sms', body: 'Hello' };

export const cases: RouteCases = {
  'GET /threads/:id/messages': {
    ...STAFF,
    trespass: ({ thread }) => [{ path: `/threads/${thread.id}/messages` }],
  },
  'GET /threads/:id/reply-targets': {
    ...STAFF,
    trespass: ({ thread }) => [{ path: `/threads/${thread.id}/reply-targets` }],
  },
  'POST /threads/:id/notes': {
    ...STAFF,
    trespass: ({ thread }) => [{ path: `/threads/${thread.id}/notes`, body: TEXT }],
  },
  'POST /messages': {
    ...STAFF,
    trespass: ({ thread, message }, own) =>
      [
        { threadId: thread.id },
        { contactId: thread.contactId },
        { threadId: own.thread.id, identityId: message.identityId },
      ].map(ids => ({ path: '/messages', body: { ...TEXT, ...ids } })),
  },
  'POST /messages/:id/retry': {
    ...STAFF,
    trespass: ({ message }) => [{ path: `/messages/${message.id}/retry` }],
  },
};
