import { readdir } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { reply } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { serverForFile } from '../support/testServer';
import type { Neighbour, RouteCases } from './routeCase';

const cases: RouteCases = {};
for (const file of await readdir(new URL('routes', import.meta.url))) {
  const area = (await import(`./routes/${file.replace(/\.ts$/, '')}.ts`)) as { cases: RouteCases };
  Object.assign(cases, area.cases);
}

const server = serverForFile();
let own: Neighbour;
let neighbour: Neighbour;

async function settledAgency(): Promise<Neighbour> {
  const agency = await server.agency();
  const thread = await agency.text('+12025550102', 'Is Rosa coming today?');
  const message = await reply(agency, thread.id, 'Yes, at ten.');
  return { ...agency, colleague: await agency.addColleague(), thread, message, server };
}

beforeAll(async () => {
  own = await settledAgency();
  neighbour = await settledAgency();
});

test('every registered route is known, with the access that it should have', () => {
  const registered = server.running.routes.map(
    ({ method, url, access }) => `${method} ${url} ${access}`,
  );
  const known = Object.entries(cases).map(([name, { access }]) => `${name} ${access}`);
  expect(registered.sort()).toEqual(known.sort());
});

describe.each(Object.entries(cases).filter(([, { access }]) => access !== 'public'))(
  '%s',
  (name, routeCase) => {
    const [method = '', url = ''] = name.split(' ');
    const anyPath = url.replace(/:\w+/g, 'unknown');

    test('needs a token, and the right role', async () => {
      expect((await server.ask(null, method, anyPath)).status).toBe(401);
      const { status } = await server.ask(own.colleague, method, anyPath);
      expect(status === 403).toBe(routeCase.access === 'admin');
      expect(status).toBeLessThan(500);
    });

    test("shows and changes nothing of another business's", async () => {
      const attempts = (await routeCase.trespass?.(neighbour, own)) ?? [];
      if (url.includes(':')) expect(attempts).not.toEqual([]);
      for (const { path, body } of attempts) {
        expect((await server.ask(own.admin, method, path, body)).status, path).toBe(404);
      }
      if (method !== 'GET') return;
      const seen = JSON.stringify((await server.ask(own.admin, method, anyPath)).body);
      const { business, thread, colleague } = neighbour;
      for (const id of [business.id, thread.id, thread.contactId, colleague.user.id]) {
        expect(seen).not.toContain(id);
      }
    });
  },
);

test('no socket hears another business, or acts on it', async () => {
  const [ours, theirs] = [await server.agency(), await server.agency()];
  const ourSocket = await listen(server.url, ours.admin);
  const thread = await theirs.text('+12025550111', 'Private');
  const refusal: unknown = await ourSocket.socket.emitWithAck('thread:read', {
    threadId: thread.id,
  });
  expect(refusal).toMatchObject({ error: { code: 'not_found' } });
  await ours.text('+12025550111', 'Ours');
  await eventually(() => expect(ourSocket.heard('message:new')).not.toEqual([]));
  expect(ourSocket.heard('message:new').map(({ body }) => body)).toEqual(['Ours']);
  await expect(listen(server.url, { accessToken: 'forged' })).rejects.toThrow('unauthorized');
});
