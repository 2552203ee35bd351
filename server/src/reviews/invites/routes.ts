import { inviteQuerySchema, inviteRequestSchema } from '@home-care-crm/core/reviews/schemas';
import { wholeList } from '../../platform/database/paging';
import { route, type Route } from '../../platform/http/route';
import { reading } from '../scope';
import { draftInvites, previewInvites } from './drafts';
import { followLink, linkSecret } from './links';
import { listBatches, listInvites } from './list';
import { sendInvites } from './send';
import { stopBatch } from './stop';

/** Read by a client's family in a phone's browser, so not the API's usual error. */
const DEAD_LINK = 'This link no longer works.\n\nEste enlace ya no funciona.\n';

export const inviteRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/review-invites',
    access: 'staff',
    summary: 'Text review invitations, skipping whoever may not be asked',
    body: inviteRequestSchema,
    async handle({ ctx, write, actor, body, language }) {
      const secret = await linkSecret(ctx);
      return write(tx => sendInvites(tx, { ...body, author: actor, language, secret }));
    },
  }),
  route({
    method: 'POST',
    url: '/review-invites/preview',
    access: 'staff',
    summary: 'The text that each contact would get, or why they would get none',
    status: 200,
    body: inviteRequestSchema,
    async handle(call) {
      const scope = await reading(call);
      return previewInvites(
        scope,
        await draftInvites(scope, await linkSecret(call.ctx), call.body),
      );
    },
  }),
  route({
    method: 'GET',
    url: '/invites',
    access: 'staff',
    summary: 'Review invitations, newest first',
    query: inviteQuerySchema,
    handle: async call => listInvites(await reading(call), call.query),
  }),
  route({
    method: 'GET',
    url: '/review-invites/batches',
    access: 'staff',
    summary: 'The progress of batches that are still sending',
    handle: async call => wholeList(await listBatches(await reading(call))),
  }),
  route({
    method: 'POST',
    url: '/review-invites/batches/:id/stop',
    access: 'staff',
    summary: 'Stop the invitations of a batch that have not left',
    status: 200,
    handle: async call => ({ stopped: await stopBatch(call, call.params.id) }),
  }),
  route({
    method: 'GET',
    url: '/r/:code',
    access: 'public',
    summary: "Redirect an invitation's link to the review link",
    status: 302,
    async handle({ ctx, params, request, reply }) {
      const location = await followLink(ctx, params.code, request);
      void reply.type('text/plain; charset=utf-8').header('x-robots-tag', 'noindex');
      void (location ? reply.header('location', location) : reply.code(404));
      return location ?? DEAD_LINK;
    },
  }),
];
