import type { FastifyReply } from 'fastify';
import type { Db } from '../platform/database/db';
import type { AttachmentRow } from '../platform/database/tables/attachments';
import { notFound } from '../platform/errors';

/** The body of an answer that is a file. The caller has checked who may see it. */
export async function fileAnswer(
  db: Db,
  file: AttachmentRow,
  reply: FastifyReply,
): Promise<Buffer> {
  const { bytes } = await db
    .selectFrom('attachmentBytes')
    .select('bytes')
    .where('attachmentId', '=', file.id)
    .executeTakeFirstOrThrow(notFound);
  const name = encodeURIComponent(file.name).replace(/['()]/g, '_');
  void reply.type(file.mimeType).headers({
    'content-disposition': `attachment; filename*=UTF-8''${name}`,
    'content-security-policy': "default-src 'none'; sandbox",
  });
  return bytes;
}
