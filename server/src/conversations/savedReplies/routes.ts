import { pageQuerySchema } from '@home-care-crm/core/common/fields';
import { fold } from '@home-care-crm/core/common/words';
import {
  MOST_SAVED_REPLIES,
  savedReplySchema,
  type SavedReply,
  type SavedReplyInput,
} from '@home-care-crm/core/conversations/savedReplies';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import { mapPage, readPage } from '../../platform/database/paging';
import type { SavedReplyRow } from '../../platform/database/tables/replies';
import { Refusal } from '../../platform/errors';
import { route } from '../../platform/http/route';
import { newId } from '../../platform/ids';

const present = ({ id, title, body }: SavedReplyRow): SavedReply => ({ id, title, body });

async function refuseIfFull({ db, businessId }: Tx): Promise<void> {
  const { count } = await db
    .selectFrom('savedReplies')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  if (count < MOST_SAVED_REPLIES) return;
  throw new Refusal(409, 'too_many_saved_replies', {
    en: `A business can keep ${MOST_SAVED_REPLIES} saved replies. Delete one first.`,
    es: `Un negocio puede guardar ${MOST_SAVED_REPLIES} respuestas. Elimina una primero.`,
  });
}

async function keep(tx: Tx, id: string, input: SavedReplyInput): Promise<SavedReply> {
  const words = { ...input, sortKey: fold(input.title) };
  await tx.db
    .insertInto('savedReplies')
    .values({ id, businessId: tx.businessId, ...words })
    .onConflict(conflict => conflict.column('id').doUpdateSet(words))
    .execute();
  tx.emit('records:changed', { key: ['saved-replies'] });
  return { id, ...input };
}

export const savedReplyRoutes = [
  route({
    method: 'GET',
    url: '/saved-replies',
    access: 'staff',
    summary: "List the team's saved replies, by name",
    query: pageQuerySchema,
    async handle({ db, businessId, query }) {
      const page = await readPage(
        db.selectFrom('savedReplies').selectAll().where('businessId', '=', businessId),
        {
          columns: ['sortKey', 'id'],
          kinds: ['string', 'string'],
          direction: 'asc',
          keyOf: row => [row.sortKey, row.id],
        },
        query,
      );
      return mapPage(page, present);
    },
  }),
  route({
    method: 'POST',
    url: '/saved-replies',
    access: 'staff',
    summary: 'Save a reply for the team',
    body: savedReplySchema,
    handle: ({ write, body }) =>
      write(async tx => {
        await refuseIfFull(tx);
        return keep(tx, newId(), body);
      }),
  }),
  route({
    method: 'PATCH',
    url: '/saved-replies/:id',
    access: 'staff',
    summary: 'Change a saved reply',
    body: savedReplySchema,
    handle: ({ write, params, body }) =>
      write(async tx => keep(tx, (await getOwned(tx, 'savedReplies', params.id)).id, body)),
  }),
  route({
    method: 'DELETE',
    url: '/saved-replies/:id',
    access: 'staff',
    summary: 'Delete a saved reply',
    handle: ({ write, params }) =>
      write(async tx => {
        const { id } = await getOwned(tx, 'savedReplies', params.id);
        await tx.db.deleteFrom('savedReplies').where('id', '=', id).execute();
        tx.emit('records:changed', { key: ['saved-replies'] });
      }),
  }),
];
