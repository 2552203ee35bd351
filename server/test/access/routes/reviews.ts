import type { Review } from '@home-care-crm/core/reviews/types';
import { addContact, invite, REVIEW_LINK, TEMPLATE } from '../../reviews/support';
import { PUBLIC, STAFF, type Neighbour, type RouteCases } from '../routeCase';

let serial = 0;

async function invitation(agency: Neighbour): Promise<{ id: string; batchId: string }> {
  await agency.api.patch('/business', { reviewLink: REVIEW_LINK });
  const contact = await addContact(agency, 'Dana Whitlock');
  const [first] = (await invite(agency, [contact])).invites;
  return first ?? { id: '', batchId: '' };
}

const review = ({ api }: Neighbour): Promise<Review> =>
  api.post('/reviews', { source: 'Google', author: 'Dana W.', rating: 5, text: `${++serial}` });

export const cases: RouteCases = {
  'GET /r/:code': PUBLIC,
  'GET /invites': STAFF,
  'POST /review-invites': {
    ...STAFF,
    async trespass({ thread }, own) {
      await own.api.patch('/business', { reviewLink: REVIEW_LINK });
      const body = { contactIds: [thread.contactId], template: TEMPLATE };
      return [{ path: '/review-invites', body }];
    },
  },
  'POST /review-invites/preview': STAFF,
  'GET /review-invites/batches': STAFF,
  'POST /review-invites/batches/:id/stop': {
    ...STAFF,
    trespass: async other => [
      { path: `/review-invites/batches/${(await invitation(other)).batchId}/stop` },
    ],
  },
  'GET /review-candidates': STAFF,
  'GET /review-candidates/ids': STAFF,
  'GET /review-candidates/counts': STAFF,
  'GET /contacts/:id/review-standing': {
    ...STAFF,
    trespass: ({ thread }) => [{ path: `/contacts/${thread.contactId}/review-standing` }],
  },
  'PUT /contacts/:id/review-pause': {
    ...STAFF,
    trespass: ({ thread }) => [
      { path: `/contacts/${thread.contactId}/review-pause`, body: { cause: 'other' } },
    ],
  },
  'GET /review-templates': STAFF,
  'PUT /review-templates': STAFF,
  'GET /reviews': STAFF,
  'GET /reviews/figures': STAFF,
  'POST /reviews': STAFF,
  'POST /reviews/import': STAFF,
  'PUT /reviews/:id/author': {
    ...STAFF,
    trespass: async (other, own) => [
      { path: `/reviews/${(await review(other)).id}/author`, body: { inviteId: null } },
      {
        path: `/reviews/${(await review(own)).id}/author`,
        body: { inviteId: (await invitation(other)).id },
      },
    ],
  },
  'DELETE /reviews/:id': {
    ...STAFF,
    trespass: async other => [{ path: `/reviews/${(await review(other)).id}` }],
  },
};
