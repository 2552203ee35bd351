import {
  callQuerySchema,
  keyPressSchema,
  placeCallSchema,
} from '@home-care-crm/core/calls/schemas';
import { getOwned, type BusinessScope } from '../platform/database/owned';
import { wholeList } from '../platform/database/paging';
import type { CallRow } from '../platform/database/tables/calls';
import { route, type Route } from '../platform/http/route';
import { liveCalls, presentLoggedCall, presentLoggedCalls, readCallLog } from './callLog';
import { lineFor } from './lines';
import { connectCall, endCall, isRinging, missCall } from './outcomes';
import { placeCall } from './placeCall';
import { callRefusal } from './refusals';

export function requireRinging(call: CallRow, direction: CallRow['direction']): CallRow {
  if (call.endedAt !== null) throw callRefusal('call_over');
  if (!isRinging(call) || call.direction !== direction) throw callRefusal('call_taken');
  return call;
}

async function ownCall(scope: BusinessScope, id: string, userId: string): Promise<CallRow> {
  const call = await getOwned(scope, 'calls', id);
  if (call.userId !== userId) throw callRefusal('not_your_call');
  return call;
}

export const callRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/calls',
    access: 'staff',
    summary: 'The call log, newest first',
    query: callQuerySchema,
    handle: request => readCallLog(request, request.query),
  }),
  route({
    method: 'GET',
    url: '/calls/live',
    access: 'staff',
    summary: 'Calls that are ringing or under way',
    handle: async request => wholeList(await presentLoggedCalls(request, await liveCalls(request))),
  }),
  route({
    method: 'GET',
    url: '/calls/:id',
    access: 'staff',
    summary: 'One call',
    handle: async request =>
      presentLoggedCall(request, await getOwned(request, 'calls', request.params.id)),
  }),
  route({
    method: 'POST',
    url: '/calls',
    access: 'staff',
    summary: 'Call a contact or a number from the business number',
    body: placeCallSchema,
    handle: async request =>
      presentLoggedCall(request, await placeCall(request.ctx, request.actor, request.body)),
  }),
  route({
    method: 'POST',
    url: '/calls/:id/answer',
    access: 'staff',
    summary: 'Answer a ringing call; the first to do so takes it',
    status: 200,
    async handle(request) {
      const { ctx, write, params, actor } = request;
      const call = await write(async tx =>
        connectCall(tx, requireRinging(await getOwned(tx, 'calls', params.id), 'in'), actor.userId),
      );
      const isConnected = await lineFor(ctx, call).answer(call.id, actor.userId);
      if (isConnected) return presentLoggedCall(request, call);
      await write(async tx => missCall(tx, await getOwned(tx, 'calls', call.id)));
      throw callRefusal('call_over');
    },
  }),
  route({
    method: 'POST',
    url: '/calls/:id/hang-up',
    access: 'staff',
    summary: "End one's own call",
    status: 200,
    async handle(request) {
      const { ctx, write, params, actor } = request;
      const call = await write(async tx => endCall(tx, await ownCall(tx, params.id, actor.userId)));
      await lineFor(ctx, call).hangUp(call.id);
      return presentLoggedCall(request, call);
    },
  }),
  route({
    method: 'POST',
    url: '/calls/:id/keys',
    access: 'staff',
    summary: "Send a keypad tone on one's own call",
    body: keyPressSchema,
    async handle(request) {
      const call = await ownCall(request, request.params.id, request.actor.userId);
      await lineFor(request.ctx, call).press(call.id, request.body.key);
    },
  }),
];
