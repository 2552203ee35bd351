import { linkSchema } from '@home-care-crm/core/contacts/circle';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import { wholeList } from '../../platform/database/paging';
import { route, type Route } from '../../platform/http/route';
import { getPair, removePair } from '../pairs';
import { circleOf } from './circleOf';

async function unlink(tx: Tx, id: string, otherId: string): Promise<void> {
  await getPair(tx, id, otherId);
  await removePair(tx, 'contactLinks', id, otherId);
  tx.emit('records:changed', { key: ['contacts'] });
}

export const circleRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/contacts/:id/circle',
    access: 'staff',
    summary: "A contact's care circle, with each member's latest message",
    async handle(call) {
      const { id } = await getOwned(call, 'contacts', call.params.id);
      return wholeList(await circleOf(call, id));
    },
  }),
  route({
    method: 'POST',
    url: '/contacts/:id/circle',
    access: 'staff',
    summary: 'Say what this contact is to another, in place of any link between the two',
    body: linkSchema,
    handle: ({ write, businessId, params: { id }, body }) =>
      write(async tx => {
        await unlink(tx, id, body.otherId);
        const link = { businessId, contactId: id, ...body };
        await tx.db.insertInto('contactLinks').values(link).execute();
        return link;
      }),
  }),
  route({
    method: 'DELETE',
    url: '/contacts/:id/circle/:otherId',
    access: 'staff',
    summary: 'Remove the link between two contacts',
    handle: ({ write, params }) => write(tx => unlink(tx, params.id, params.otherId)),
  }),
];
