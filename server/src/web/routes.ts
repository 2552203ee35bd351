import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { builtPath } from './builtPath';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // React Native for Web and its animations write their styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Attachments are fetched with a token, or picked on the device, and shown from memory.
  ...['img', 'media', 'font', 'connect'].map(kind => `${kind}-src 'self' data: blob:`),
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const PLAIN_PATH = /^([\w@][\w@.-]*\/)*[\w@][\w@.-]*$/;

function sendBuiltFile(reply: FastifyReply, file: string): FastifyReply {
  return reply
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('vary', 'accept-encoding')
    .sendFile(file);
}

/** Serves the web build. A path that names no file is one of the app's screens. */
export async function registerWeb(server: FastifyInstance, root = builtPath('web')): Promise<void> {
  await server.register(async scope => {
    await scope.register(fastifyStatic, {
      root,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      // npm gives every packed file one date, which would make a new release look unchanged.
      etag: false,
      lastModified: false,
      setHeaders: (response, path) => {
        const caching = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', caching);
      },
    });

    for (const path of ['/', '/app']) {
      scope.get(path, (_request, reply) => reply.redirect('/app/'));
    }
    scope.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
      const path = request.params['*'];
      if (!extname(path)) return sendBuiltFile(reply, 'index.html');
      return PLAIN_PATH.test(path) ? sendBuiltFile(reply, path) : reply.callNotFound();
    });
  });
}
