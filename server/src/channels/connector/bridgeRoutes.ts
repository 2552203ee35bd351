import { uploadQuerySchema } from '@home-care-crm/core/attachments/rules';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { fileAnswer } from '../../attachments/fileAnswer';
import { inspectFile } from '../../attachments/inspectFile';
import { storeFile } from '../../attachments/storeFile';
import { findOwned, getOwned } from '../../platform/database/owned';
import type { ConnectorRow } from '../../platform/database/tables/connectors';
import { notFound } from '../../platform/errors';
import { route, type RouteCall } from '../../platform/http/route';
import { connectorFor } from './connectors';
import { attachmentIdOf, takeEvent } from './events';
import { replayed, takeReceipt } from './receipts';
import { verifySigned } from './signatures';

async function signedCaller({
  ctx,
  params,
  request,
}: RouteCall<'/connectors/:id'>): Promise<{ connector: ConnectorRow; webhookId: string }> {
  const connector = await ctx.db
    .selectFrom('connectors')
    .selectAll()
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  return { connector, webhookId: verifySigned(connector.secret, request) };
}

/** A bridge has no token: each request is signed with its connector's secret. */
export const bridgeRoutes = [
  route({
    method: 'POST',
    url: '/connectors/:id/events',
    access: 'public',
    summary: 'Take a signed message, review or status from a bridge',
    rawBodyBytes: LIMITS.jsonBytes,
    status: 200,
    rateLimits: [{ perMinute: 3000 }],
    async handle(call) {
      const { connector, webhookId } = await signedCaller(call);
      return call.ctx.write(connector.businessId, async tx => {
        const current = await getOwned(tx, 'connectors', connector.id);
        await takeReceipt(tx, current, webhookId);
        return takeEvent(tx, current, call.request.body as Buffer);
      });
    },
  }),
  route({
    method: 'POST',
    url: '/connectors/:id/files',
    access: 'public',
    summary: "Take a signed file, which an event then names by this request's webhook-id",
    query: uploadQuerySchema,
    rawBodyBytes: LIMITS.attachmentBytes,
    rateLimits: [{ perMinute: 120 }],
    async handle(call) {
      const { connector, webhookId } = await signedCaller(call);
      const file = await inspectFile(call.request.body as Buffer, call.query.name);
      const id = attachmentIdOf(connector, webhookId);
      return call.ctx.write(connector.businessId, async tx => {
        if (await findOwned(tx, 'attachments', id)) throw replayed();
        return { ...(await storeFile(tx, connector.id, file, id)), id: webhookId };
      });
    },
  }),
  route({
    method: 'GET',
    url: '/connectors/:id/files/:fileId',
    access: 'public',
    summary: "A reply's file, for a request signed with the file's id as its webhook-id",
    rateLimits: [{ perMinute: 600 }],
    async handle(call) {
      const { connector, webhookId } = await signedCaller(call);
      // A signature does not cover the path, so it must name the file itself.
      if (webhookId !== call.params.fileId) throw notFound();
      const scope = { db: call.ctx.db, businessId: connector.businessId };
      const file = await getOwned(scope, 'attachments', webhookId);
      const message = await getOwned(scope, 'messages', file.messageId ?? '');
      if ((await connectorFor(scope, message))?.id !== connector.id) throw notFound();
      return fileAnswer(scope.db, file, call.reply);
    },
  }),
];
