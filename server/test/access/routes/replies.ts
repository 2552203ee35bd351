import type { SavedReply } from '@home-care-crm/core/conversations/savedReplies';
import { STAFF, type Attempt, type Neighbour, type RouteCases } from '../routeCase';

const TEXT = { clientId: 'trespass', channel: 'sms', body: 'Hello' };
const SAVED = { title: 'Thanks', body: 'Thank you!' };

async function theirSavedReply({ api }: Neighbour): Promise<Attempt> {
  const { id } = await api.post<SavedReply>('/saved-replies', SAVED);
  return { path: `/saved-replies/${id}` };
}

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
  'GET /saved-replies': STAFF,
  'POST /saved-replies': STAFF,
  'PATCH /saved-replies/:id': {
    ...STAFF,
    trespass: async neighbour => [{ ...(await theirSavedReply(neighbour)), body: SAVED }],
  },
  'DELETE /saved-replies/:id': {
    ...STAFF,
    trespass: async neighbour => [await theirSavedReply(neighbour)],
  },
  'POST /messages/:id/release': {
    ...STAFF,
    trespass: ({ message }) => [{ path: `/messages/${message.id}/release` }],
  },
  'DELETE /messages/:id': {
    ...STAFF,
    trespass: ({ message }) => [{ path: `/messages/${message.id}` }],
  },
  'POST /messages/:id/retry': {
    ...STAFF,
    trespass: ({ message }) => [{ path: `/messages/${message.id}/retry` }],
  },
};
