import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { InspectedFile } from '../../attachments/inspectFile';
import { storeFile } from '../../attachments/storeFile';
import { DAY } from '../../platform/clock';
import type { Tx } from '../../platform/context';
import { getOwned, type BusinessScope } from '../../platform/database/owned';
import type { AttachmentRow } from '../../platform/database/tables/attachments';
import type { IdentityRow } from '../../platform/database/tables/contacts';
import { notFound, Refusal } from '../../platform/errors';
import { requireOpenChat } from './chatSettings';
import { visibleTo, VISITOR_UPLOADER } from './visitorMessages';

/** Anyone can open a chat, so what strangers may store is bounded for the whole business. */
const VISITOR_BYTES_PER_DAY = 500 * 2 ** 20;

export async function storeVisitorFile(
  tx: Tx,
  visitor: IdentityRow,
  file: InspectedFile,
): Promise<Attachment> {
  await requireOpenChat(tx);
  const { stored } = await tx.db
    .selectFrom('attachments')
    .select(eb => eb.fn.sum('size').as('stored'))
    .where('businessId', '=', tx.businessId)
    .where('createdAt', '>', tx.now - DAY)
    .where('uploader', 'like', `${VISITOR_UPLOADER}%`)
    .executeTakeFirstOrThrow();
  if (Number(stored) + file.bytes.length > VISITOR_BYTES_PER_DAY) {
    throw new Refusal(409, 'too_many_files', {
      en: 'This chat can take no more files today. You can still write to us.',
      es: 'Este chat no admite más archivos hoy. Aún puedes escribirnos.',
    });
  }
  return storeFile(tx, VISITOR_UPLOADER + visitor.address, file);
}

/** A visitor gets only the files of messages that they can see. */
export async function getVisitorFile(
  scope: BusinessScope,
  visitor: IdentityRow,
  id: string,
): Promise<AttachmentRow> {
  const file = await getOwned(scope, 'attachments', id);
  await visibleTo(scope.db, visitor)
    .where('id', '=', file.messageId ?? '')
    .executeTakeFirstOrThrow(notFound);
  return file;
}
