import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import { notFound } from '../platform/errors';
import { route, type Route } from '../platform/http/route';
import { presentLoggedCall } from './callLog';
import { connectCall, endCall } from './outcomes';
import { requireRinging } from './routes';

function asTheContact(
  url: `/practice/calls/:id/${'answer' | 'hang-up'}`,
  summary: string,
  act: (tx: Tx, call: CallRow) => Promise<CallRow>,
): Route {
  return route({
    method: 'POST',
    url,
    access: 'admin',
    summary,
    status: 200,
    handle: ({ write, params }) =>
      write(async tx => {
        const call = await getOwned(tx, 'calls', params.id);
        if (!call.practice) throw notFound();
        return presentLoggedCall(tx, await act(tx, call));
      }),
  });
}

export const practiceCallRoutes: Route[] = [
  asTheContact('/practice/calls/:id/answer', 'Answer a practice call, as the contact', (tx, call) =>
    connectCall(tx, requireRinging(call, 'out')),
  ),
  asTheContact(
    '/practice/calls/:id/hang-up',
    'Decline or end a practice call, as the contact',
    endCall,
  ),
];
