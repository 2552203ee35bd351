import { mergeSchema, splitSchema } from '@home-care-crm/core/contacts/merging';
import { getOwned } from '../../platform/database/owned';
import { wholeList } from '../../platform/database/paging';
import { route, type Route } from '../../platform/http/route';
import { getPair } from '../pairs';
import { presentDetail } from '../present';
import { dismissMatch, matchesFor } from './matches';
import { mergeContacts, previewMerge } from './mergeContacts';
import { splitIdentity } from './splitIdentity';

export const mergeRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/contacts/:id/matches',
    access: 'staff',
    summary: 'Contacts who may be the same person',
    handle: async call =>
      wholeList(await matchesFor(call, await getOwned(call, 'contacts', call.params.id))),
  }),
  route({
    method: 'DELETE',
    url: '/contacts/:id/matches/:otherId',
    access: 'staff',
    summary: 'Stop suggesting that two contacts are the same person',
    handle: ({ write, params: { id, otherId } }) =>
      write(async tx => {
        await getPair(tx, id, otherId);
        await dismissMatch(tx, id, otherId);
      }),
  }),
  route({
    method: 'GET',
    url: '/contacts/:id/merge',
    access: 'staff',
    summary: 'Preview a merge',
    query: mergeSchema,
    handle: call => previewMerge(call, call.params.id, call.query.otherId),
  }),
  route({
    method: 'POST',
    url: '/contacts/:id/merge',
    access: 'staff',
    summary: 'Fold another contact into this one',
    status: 200,
    body: mergeSchema,
    handle: ({ write, params, body, actor }) =>
      write(async tx =>
        presentDetail(tx.db, await mergeContacts(tx, params.id, body.otherId, actor)),
      ),
  }),
  route({
    method: 'POST',
    url: '/contacts/:id/split',
    access: 'staff',
    summary: 'Move a chat, social or review account, with its messages, to a new contact',
    body: splitSchema,
    handle: ({ write, params, body, actor }) =>
      write(async tx => {
        const from = await getOwned(tx, 'contacts', params.id);
        return presentDetail(tx.db, await splitIdentity(tx, from, body.identityId, actor));
      }),
  }),
];
