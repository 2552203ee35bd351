import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { validate as isId } from 'uuid';
import type { Context } from '../../platform/context';
import { builtPath } from '../../web/builtPath';
import { findChatSite } from './chatSettings';

const PAGE_POLICY = "default-src 'self'; img-src blob: data:; style-src 'unsafe-inline'";
const CLOSED = `<main><h1>This chat is closed.</h1><p lang="es">Este chat está cerrado.</p></main>`;

const page = (content: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<link rel="icon" href="data:,">
<title>Chat</title>
<style>html { height: 100%; background: linear-gradient(135deg, #e0e7ff, #f3e8ff); font-family: system-ui; text-align: center }</style>
<body>${content}</body>
</html>`;

/** The widget's script, and the plain page that holds nothing but the widget. */
export async function serveChatPages(http: FastifyInstance, { db }: Context): Promise<void> {
  await http.register(async scope => {
    await scope.register(fastifyStatic, {
      root: builtPath('widget'),
      serve: false,
      preCompressed: true,
      maxAge: '10m',
      // npm gives every packed file one date, which would make a new release look unchanged.
      etag: false,
      lastModified: false,
    });
    scope.get('/chat/widget.js', (_request, reply) =>
      reply
        .headers({ 'cross-origin-resource-policy': 'cross-origin', vary: 'accept-encoding' })
        .sendFile('widget.js'),
    );
    scope.get<{ Params: { agency: string } }>('/chat/:agency', async ({ params }, reply) => {
      const { agency } = params;
      const site = isId(agency) ? await findChatSite({ db, businessId: agency }) : null;
      void reply
        .type('text/html; charset=utf-8')
        .headers({ 'content-security-policy': PAGE_POLICY, 'cache-control': 'no-cache' });
      if (!site?.enabled) return reply.code(404).send(page(CLOSED));
      const script = `<script src="/chat/widget.js" data-agency="${agency}" data-layout="page"></script>`;
      return reply.send(page(script));
    });
  });
}
