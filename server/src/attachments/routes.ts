import { uploadQuerySchema } from '@home-care-crm/core/attachments/rules';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { getOwned } from '../platform/database/owned';
import { route } from '../platform/http/route';
import { fileAnswer } from './fileAnswer';
import { inspectFile } from './inspectFile';
import { storeFile } from './storeFile';

export const attachmentRoutes = [
  route({
    method: 'POST',
    url: '/attachments',
    access: 'staff',
    summary: "Upload a photo, PDF or audio file's bytes, to send by its id",
    query: uploadQuerySchema,
    rawBodyBytes: LIMITS.attachmentBytes,
    async handle({ request, query, actor, write }) {
      const file = await inspectFile(request.body as Buffer, query.name);
      return write(tx => storeFile(tx, actor.userId, file));
    },
  }),
  route({
    method: 'GET',
    url: '/attachments/:id',
    access: 'staff',
    summary: "An attachment's content",
    handle: async call =>
      fileAnswer(call.db, await getOwned(call, 'attachments', call.params.id), call.reply),
  }),
];
