import type { Attachment } from '@home-care-crm/core/conversations/message';
import { DAY } from '../platform/clock';
import type { Tx } from '../platform/context';
import { newId } from '../platform/ids';
import type { Job } from '../platform/jobs/job';
import { scheduleJob } from '../platform/jobs/schedule';
import type { InspectedFile } from './inspectFile';

/** Long enough for a draft, or a phone that is offline over a weekend. */
const UNSENT_FILE_LIFE = 7 * DAY;

export const forgetUnsentFile: Job<{ id: string }> = {
  kind: 'forget-unsent-file',
  async run(ctx, { id }, { businessId }) {
    await ctx.write(businessId, tx =>
      tx.db.deleteFrom('attachments').where('id', '=', id).where('messageId', 'is', null).execute(),
    );
  },
};

/** Keeps a file until `attachFiles` gives it to a message. */
export async function storeFile(
  tx: Tx,
  uploader: string,
  { name, mimeType, bytes }: InspectedFile,
  id = newId(),
): Promise<Attachment> {
  const attachment = { id, name, mimeType, size: bytes.length };
  await tx.db
    .insertInto('attachments')
    .values({ ...attachment, businessId: tx.businessId, uploader, createdAt: tx.now })
    .execute();
  await tx.db.insertInto('attachmentBytes').values({ attachmentId: id, bytes }).execute();
  await scheduleJob(tx, forgetUnsentFile, { id }, { runAt: tx.now + UNSENT_FILE_LIFE });
  return attachment;
}
