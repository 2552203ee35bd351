import type { ReviewStanding } from '@home-care-crm/core/reviews/invites';
import {
  candidateQuerySchema,
  pauseSchema,
  templatesSchema,
} from '@home-care-crm/core/reviews/schemas';
import { isoTime } from '../../platform/clock';
import { notFound } from '../../platform/errors';
import { route, type Route } from '../../platform/http/route';
import { belongsToLine, reading, type Reading } from '../scope';
import { countCandidates, listCandidates, selectAll } from './candidates';
import { setPause } from './pauses';
import { presentCandidates, standingsOf } from './standing';
import { readTemplates, saveTemplates } from './templates';

async function readStanding(scope: Reading, contactId: string): Promise<ReviewStanding> {
  const [candidate] = await presentCandidates(scope, await standingsOf(scope, [contactId]));
  if (!candidate) throw notFound();
  const review = await scope.db
    .selectFrom('reviews')
    .select(['rating', 'postedAt'])
    .where('threadId', '=', candidate.threadId)
    .where(belongsToLine(scope, 'reviews'))
    .orderBy('postedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const lastReview = review ? { ...review, postedAt: isoTime(review.postedAt) } : null;
  return { ...candidate, lastReview };
}

export const askingRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/review-candidates',
    access: 'staff',
    summary: 'Contacts, each with whether they can be asked for a review',
    query: candidateQuerySchema,
    handle: async call => listCandidates(await reading(call), call.query),
  }),
  route({
    method: 'GET',
    url: '/review-candidates/ids',
    access: 'staff',
    summary: 'As many of a list of candidates as one request can invite',
    query: candidateQuerySchema.pick(['list', 'tag', 'q']),
    handle: async call => selectAll(await reading(call), call.query),
  }),
  route({
    method: 'GET',
    url: '/review-candidates/counts',
    access: 'staff',
    summary: 'The length of each list of candidates, null if over 200',
    handle: async call => countCandidates(await reading(call)),
  }),
  route({
    method: 'GET',
    url: '/contacts/:id/review-standing',
    access: 'staff',
    summary: 'Whether a contact can be asked, and their last review',
    handle: async call => readStanding(await reading(call), call.params.id),
  }),
  route({
    method: 'PUT',
    url: '/contacts/:id/review-pause',
    access: 'staff',
    summary: 'Pause or resume invitations to a contact or their care circle',
    body: pauseSchema,
    handle: async ({ write, params, body }) => ({
      contactIds: await write(tx => setPause(tx, params.id, body)),
    }),
  }),
  route({
    method: 'GET',
    url: '/review-templates',
    access: 'staff',
    summary: 'The invitation templates, by language',
    handle: readTemplates,
  }),
  route({
    method: 'PUT',
    url: '/review-templates',
    access: 'staff',
    summary: 'Save the invitation templates',
    body: templatesSchema,
    handle: ({ write, body }) => write(tx => saveTemplates(tx, body)),
  }),
];
