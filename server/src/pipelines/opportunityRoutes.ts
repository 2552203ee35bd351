import {
  opportunityChangeSchema,
  opportunityQuerySchema,
  opportunitySchema,
} from '@home-care-crm/core/pipelines/schemas';
import { route, type Route } from '../platform/http/route';
import { addOpportunity, changeOpportunity, deleteOpportunity } from './editOpportunities';
import { getOpportunity, listOpportunities } from './readOpportunities';

export const opportunityRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/opportunities',
    access: 'staff',
    summary: 'List opportunities, latest to enter its stage first',
    query: opportunityQuerySchema,
    handle: call => listOpportunities(call, call.query),
  }),
  route({
    method: 'POST',
    url: '/opportunities',
    access: 'staff',
    summary: 'Add an opportunity, by default to the first stage',
    body: opportunitySchema,
    handle: ({ write, body }) =>
      write(async tx => getOpportunity(tx, await addOpportunity(tx, body))),
  }),
  route({
    method: 'GET',
    url: '/opportunities/:id',
    access: 'staff',
    summary: 'One opportunity',
    handle: call => getOpportunity(call, call.params.id),
  }),
  route({
    method: 'PATCH',
    url: '/opportunities/:id',
    access: 'staff',
    summary: 'Move or change an opportunity',
    body: opportunityChangeSchema,
    handle: ({ write, params, body }) =>
      write(async tx => {
        await changeOpportunity(tx, params.id, body);
        return getOpportunity(tx, params.id);
      }),
  }),
  route({
    method: 'DELETE',
    url: '/opportunities/:id',
    access: 'staff',
    summary: 'Delete an opportunity',
    handle: ({ write, params }) => write(tx => deleteOpportunity(tx, params.id)),
  }),
];
