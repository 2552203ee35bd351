import { uploadQuerySchema } from '@home-care-crm/core/attachments/rules';
import {
  chatReceiptSchema,
  chatStartSchema,
  visitorMessageSchema,
} from '@home-care-crm/core/chat/schemas';
import { pageQuerySchema } from '@home-care-crm/core/common/fields';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { fileAnswer } from '../../attachments/fileAnswer';
import { inspectFile } from '../../attachments/inspectFile';
import type { BusinessScope } from '../../platform/database/owned';
import { mapPage, newestFirst, readPage } from '../../platform/database/paging';
import type { IdentityRow } from '../../platform/database/tables/contacts';
import { notFound } from '../../platform/errors';
import { route, type RouteCall } from '../../platform/http/route';
import { findChatSite } from './chatSettings';
import { noteVisit } from './presence';
import { getVisitorFile, storeVisitorFile } from './visitorFiles';
import {
  confirmReplies,
  hearVisitor,
  presentToVisitor,
  startChat,
  visibleTo,
} from './visitorMessages';
import { requireVisitor, tokenOf, visitorKey } from './visitors';

type VisitorCall = RouteCall<'/chat/:agency'>;

/** Open to any site. What a caller may do depends on the visitor's token. */
const FROM_WIDGET = { access: 'public', crossOrigin: true } as const;
const READING = [{ perMinute: 1200 }];

const scopeOf = ({ ctx, params }: VisitorCall): BusinessScope => ({
  db: ctx.db,
  businessId: params.agency,
});
const visitorOf = (call: VisitorCall, scope = scopeOf(call)): Promise<IdentityRow> =>
  requireVisitor(scope, tokenOf(call.request));

export const visitorRoutes = [
  route({
    ...FROM_WIDGET,
    method: 'GET',
    url: '/chat/:agency/site',
    summary: "The agency's name and greeting, for its widget",
    rateLimits: READING,
    async handle(call) {
      const site = await findChatSite(scopeOf(call));
      if (!site) throw notFound();
      return site;
    },
  }),
  route({
    ...FROM_WIDGET,
    method: 'POST',
    url: '/chat/:agency/start',
    summary: 'Start a chat under a random bearer token that the widget made',
    body: chatStartSchema,
    rateLimits: [{ perMinute: 20 }],
    handle: ({ ctx, params, request, body }) =>
      ctx.write(params.agency, tx => startChat(tx, tokenOf(request), body)),
  }),
  route({
    ...FROM_WIDGET,
    method: 'POST',
    url: '/chat/:agency/messages',
    summary: "Send a visitor's message; a repeated clientId answers with the first",
    body: visitorMessageSchema,
    rateLimits: [{ perMinute: 200 }, { perMinute: 40, keyOf: tokenOf }],
    handle: call =>
      call.ctx.write(call.params.agency, async tx => {
        await visitorOf(call, tx);
        return hearVisitor(tx, { identity: visitorKey(tokenOf(call.request)) }, call.body);
      }),
  }),
  route({
    ...FROM_WIDGET,
    method: 'GET',
    url: '/chat/:agency/messages',
    summary: "A visitor's own chat, newest first",
    query: pageQuerySchema,
    rateLimits: READING,
    async handle(call) {
      const visitor = await visitorOf(call);
      await noteVisit(call.ctx, visitor);
      const messages = visibleTo(call.ctx.db, visitor);
      const page = await readPage(messages, newestFirst('createdAt'), call.query);
      return mapPage(page, presentToVisitor);
    },
  }),
  route({
    ...FROM_WIDGET,
    method: 'POST',
    url: '/chat/:agency/received',
    summary: 'Confirm that the widget has these replies',
    body: chatReceiptSchema,
    rateLimits: READING,
    handle: call =>
      call.ctx.write(call.params.agency, async tx =>
        confirmReplies(tx, await visitorOf(call, tx), call.body.ids),
      ),
  }),
  route({
    ...FROM_WIDGET,
    method: 'POST',
    url: '/chat/:agency/files',
    summary: "Upload a visitor's file, to send by its id",
    query: uploadQuerySchema,
    rawBodyBytes: LIMITS.attachmentBytes,
    rateLimits: [{ perMinute: 30 }],
    async handle(call) {
      const visitor = await visitorOf(call);
      const file = await inspectFile(call.request.body as Buffer, call.query.name);
      return call.ctx.write(visitor.businessId, tx => storeVisitorFile(tx, visitor, file));
    },
  }),
  route({
    ...FROM_WIDGET,
    method: 'GET',
    url: '/chat/:agency/files/:id',
    summary: "A file in the visitor's own chat",
    rateLimits: [{ perMinute: 200 }],
    async handle(call) {
      const file = await getVisitorFile(scopeOf(call), await visitorOf(call), call.params.id);
      return fileAnswer(call.ctx.db, file, call.reply);
    },
  }),
];
