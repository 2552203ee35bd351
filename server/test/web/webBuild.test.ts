import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import fc from 'fast-check';
import fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { registerWeb } from '../../src/web/routes';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
const server = fastify();
let folder: string;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'home-care-crm-web-'));
  const root = join(folder, 'web');
  await mkdir(root);
  await writeFile(join(folder, 'private.txt'), 'private');
  await writeFile(join(root, 'index.html'), '<p>shell</p>');
  await writeFile(join(root, 'sw.js'), 'worker');
  await writeFile(join(root, SCRIPT), 'script');
  await writeFile(join(root, `${SCRIPT}.br`), brotliCompressSync('script'));
  await registerWeb(server, root);
});

afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

test.each(['/', '/app'])('%s leads to the app', async url => {
  expect((await server.inject(url)).headers.location).toBe('/app/');
});

test.each(['/app/', '/app/threads/42', '/app/join?token=a.b'])('%s is the app', async url => {
  const { body, headers } = await server.inject({ url, headers: { 'accept-encoding': 'br' } });
  expect(body).toBe('<p>shell</p>');
  expect(headers['cache-control']).toBe('no-cache');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test('a hashed file is cached for good, and compressed for those who ask', async () => {
  const url = `/app/${SCRIPT}`;
  const packed = await server.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
  expect(brotliDecompressSync(packed.rawPayload).toString()).toBe('script');
  expect(packed.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
    vary: 'accept-encoding',
  });
  expect(packed.headers['content-type']).toContain('javascript');
  expect((await server.inject(url)).body).toBe('script');
});

test('the service worker is fetched afresh', async () => {
  expect((await server.inject('/app/sw.js')).headers['cache-control']).toBe('no-cache');
});

test("an older release's script is a 404 that nobody caches", async () => {
  const { statusCode, headers } = await server.inject(`/app/${SCRIPT.replace('0123', '9999')}`);
  expect(statusCode).toBe(404);
  expect(headers['cache-control']).toBeUndefined();
});

test('no path leaves the build or breaks the server', async () => {
  const piece = fc.constantFrom('..', '%2e%2e', '%2f', '%5c', '%00', '/', 'sw.js', 'private.txt');
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 6 }), async pieces => {
      const { statusCode, body } = await server.inject(`/app/${pieces.join('')}`);
      expect(statusCode).toBeLessThan(500);
      expect(body).not.toBe('private');
    }),
  );
});
