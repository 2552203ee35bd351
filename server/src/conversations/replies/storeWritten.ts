import type { NoteInput } from '@home-care-crm/core/conversations/messageSchemas';
import { attachFiles, unsentFiles } from '../../attachments/attachFiles';
import type { Actor, Tx } from '../../platform/context';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { toJson } from '../../platform/database/tables/values';
import { authorColumns, type MessageDraft } from '../timeline/append';

/** Has `store` write what a member of staff wrote, and gives the row the files they uploaded. */
export async function storeWritten(
  tx: Tx,
  author: Actor,
  { clientId, body, attachmentIds }: NoteInput,
  store: (written: Omit<MessageDraft, 'threadId'>) => Promise<MessageRow>,
): Promise<MessageRow> {
  const files = await unsentFiles(tx, author.userId, attachmentIds);
  const attachments = files.length > 0 ? toJson(files) : null;
  const row = await store({
    ...authorColumns(author),
    origin: 'staff',
    clientId,
    body,
    attachments,
  });
  await attachFiles(tx, row.id, files);
  return row;
}
