import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';

/** The uploader's unsent files in the order given, for a message's row. Any other id is a 422. */
export async function unsentFiles(
  tx: Tx,
  uploader: string,
  ids: string[] = [],
): Promise<Attachment[]> {
  if (ids.length === 0) return [];
  const found = await tx.db
    .selectFrom('attachments')
    .select(['id', 'name', 'mimeType', 'size'])
    .where('id', 'in', ids)
    .where('businessId', '=', tx.businessId)
    .where('uploader', '=', uploader)
    .where('messageId', 'is', null)
    .execute();
  if (found.length === new Set(ids).size) {
    return found.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  }
  throw new Refusal(422, 'unknown_file', {
    en: 'One of the files is no longer here. Attach it again.',
    es: 'Uno de los archivos ya no está. Vuelve a adjuntarlo.',
  });
}

/** Gives files to a message once its row is written. From then on they last as long as it does. */
export async function attachFiles(tx: Tx, messageId: string, files: Attachment[]): Promise<void> {
  if (files.length === 0) return;
  const ids = files.map(file => file.id);
  await tx.db.updateTable('attachments').set({ messageId }).where('id', 'in', ids).execute();
}
