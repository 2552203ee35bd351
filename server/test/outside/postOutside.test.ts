import dns from 'node:dns';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { addressProblem } from '../../src/channels/outside/addressRules';
import { postOutside, type OutsideResult } from '../../src/channels/outside/postOutside';

async function listen(answer: RequestListener): Promise<{ port: number; connections: number }> {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const seen = { port: (server.address() as AddressInfo).port, connections: 0 };
  server.on('connection', () => seen.connections++);
  return seen;
}

function post(url: string, privateHosts: string[], timeoutMs?: number): Promise<OutsideResult> {
  const headers = { 'content-type': 'application/json' };
  return postOutside({ url, headers, body: ' {"a":"é"} ', timeoutMs }, privateHosts);
}

describe('the address rules', () => {
  it.each([
    ['https://bridge.example.com/replies', null],
    ['http://bridge.example.com', 'not_https'],
    ['bridge.example.com', 'not_an_address'],
    ['file:///notes.txt', 'not_an_address'],
    ['https://localhost', 'not_public'],
    ['https://app.localhost.', 'not_public'],
    ['https://127.0.0.1', 'not_public'],
    ['https://0x7f.1', 'not_public'],
    ['https://[::1]', 'not_public'],
  ])('%s: %s', (address, problem) => {
    expect(addressProblem(address, [])).toBe(problem);
  });

  it('allows only the host and port that the operator named', () => {
    expect(addressProblem('http://localhost:81', ['LocalHost'])).toBeNull();
    expect(addressProblem('https://localhost', ['localhost:443'])).toBeNull();
    expect(addressProblem('https://localhost:82', ['localhost:81'])).toBe('not_public');
    expect(addressProblem('https://localhost@127.0.0.1', ['localhost'])).toBe('not_public');
  });
});

describe('a request to an address that a user gave', () => {
  it('never connects to a private host, however it is named', async () => {
    const server = await listen((_request, response) => response.end());
    const toLoopback = (
      _host: string,
      _options: unknown,
      done: (error: null, found: dns.LookupAddress[]) => void,
    ): void => done(null, [{ address: '127.0.0.1', family: 4 }]);
    const lookup = vi.spyOn(dns, 'lookup').mockImplementation(toLoopback as typeof dns.lookup);
    syncBuiltinESMExports();
    onTestFinished(() => {
      lookup.mockRestore();
      syncBuiltinESMExports();
    });

    for (const host of ['127.0.0.1', 'localhost', '2130706433', 'disguised.test']) {
      expect(await post(`https://${host}:${server.port}`, [])).toEqual({
        outcome: 'forbidden',
        problem: 'not_public',
      });
    }
    expect(lookup).toHaveBeenCalledOnce();
    expect(server.connections).toBe(0);
  });

  it('reaches an allowed host with the body untouched', async () => {
    const { port } = await listen((request, response) => {
      void text(request).then(body => response.writeHead(429, { 'retry-after': '7' }).end(body));
    });
    expect(await post(`http://127.0.0.1:${port}`, ['127.0.0.1'])).toEqual({
      outcome: 'answered',
      status: 429,
      body: ' {"a":"é"} ',
      retryAfter: '7',
    });
  });

  it('follows no redirect', async () => {
    const hidden = await listen((_request, response) => response.end());
    const { port } = await listen((_request, response) =>
      response.writeHead(307, { location: `http://127.0.0.1:${hidden.port}` }).end(),
    );
    const result = await post(`http://127.0.0.1:${port}`, [`127.0.0.1:${port}`]);
    expect(result).toMatchObject({ outcome: 'answered', status: 307 });
    expect(hidden.connections).toBe(0);
  });

  it('gives up on a silent host and on an oversized answer', async () => {
    const silent = await listen(() => undefined);
    const wordy = await listen((_request, response) => response.end('x'.repeat(100_000)));
    expect(await post(`http://127.0.0.1:${silent.port}`, ['127.0.0.1'], 50)).toEqual({
      outcome: 'unanswered',
      code: 'ETIMEDOUT',
      mayHaveArrived: true,
    });
    expect(await post(`http://127.0.0.1:${wordy.port}`, ['127.0.0.1'])).toMatchObject({
      outcome: 'unanswered',
    });
  });
});
