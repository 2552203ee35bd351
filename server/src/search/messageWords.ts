import { bodiesWritten } from '../conversations/hooks';
import { inBatches } from '../platform/database/batches';
import type { MessageRow } from '../platform/database/tables/conversations';
import { businessTerm, messageTerms } from './terms';

/** A campaign's words would match everyone who was sent it. */
const isWrittenByPerson = ({ origin, body }: MessageRow): boolean =>
  body !== '' && ['contact', 'staff', 'import'].includes(origin);

export const messageIndexing = bodiesWritten.reaction(async ({ db, businessId }, messages) => {
  const edited = messages.filter(({ version }) => version > 1).map(({ id }) => id);
  if (edited.length > 0) {
    await db.deleteFrom('messageWords').where('messageId', 'in', edited).execute();
  }
  for (const batch of inBatches(messages.filter(isWrittenByPerson))) {
    const rows = batch.map(({ id: messageId, body }) => ({
      businessId,
      messageId,
      words: [businessTerm(businessId), ...messageTerms(body)].join(' '),
    }));
    await db.insertInto('messageWords').values(rows).execute();
  }
});
