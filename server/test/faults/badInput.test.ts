import { CHANNELS } from '@home-care-crm/core/conversations/channels';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Schema, SchemaFieldDescription } from 'yup';
import type { Route } from '../../src/platform/http/route';
import { reply } from '../support/conversation';
import { listen } from '../support/listener';
import { serverForFile } from '../support/testServer';

const TRIES_PER_ROUTE = Number(process.env.FAULT_ROUNDS ?? 12);

const HOSTILE = fc.oneof(
  fc.constantFrom<unknown>(
    ...['', ' ', '\0', 'a\0b', '\ud800', "'; drop table contacts; --", '<img src=x>', '=1+1', '%'],
    ...[
      '__proto__',
      'constructor',
      'x'.repeat(3000),
      '9999-99-99T99:99:99Z',
      '0000-01-01T00:00:00Z',
    ],
    ...[-1, 0, 1.5, 2 ** 31, 2 ** 53, 1e300, null, true, [], [[]], [null], { toString: 1 }],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const server = serverForFile();

/** Mostly what the schema asks for, so that bad values reach past the validation too. */
function valueFor(
  field: SchemaFieldDescription,
  name: string,
  ids: string[],
): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: plausible(field, name, ids), weight: 5 },
    { arbitrary: HOSTILE, weight: 1 },
  );
}

function plausible(
  field: SchemaFieldDescription,
  name: string,
  ids: string[],
): fc.Arbitrary<unknown> {
  if ('fields' in field) {
    const entries = Object.entries(field.fields).map(
      ([key, inner]) => [key, valueFor(inner, key, ids)] as const,
    );
    const requiredKeys = entries
      .map(([key]) => key)
      .filter(key => !(field.fields[key] as { optional?: boolean }).optional);
    return fc.record(Object.fromEntries(entries), { requiredKeys });
  }
  if ('innerType' in field && field.innerType && !Array.isArray(field.innerType)) {
    return fc.array(valueFor(field.innerType, name, ids), { maxLength: 3 });
  }
  if ('oneOf' in field && field.oneOf.length > 0) return fc.constantFrom(...field.oneOf);
  if (field.type === 'boolean') return fc.boolean();
  if (field.type === 'number') return fc.integer({ min: 1, max: 5 });
  if (/ids?$/i.test(name)) return fc.constantFrom(...ids);
  if (/(At|Until)$/.test(name))
    return fc.constantFrom('2027-01-07T15:00:00Z', '9999-12-31T23:59:59Z');
  return fc.constantFrom('(202) 555-0102', 'Hi {first_name} {link}', 'a@example.com', ...CHANNELS);
}

const inputFor = (schema: Schema | undefined, ids: string[]): fc.Arbitrary<unknown> =>
  schema ? valueFor(schema.describe(), '', ids) : HOSTILE;

function requestsFor(route: Route, ids: string[]): { path: string; body: unknown }[] {
  const parts = fc.record({
    id: fc.constantFrom(...ids, '%00', '%', 'x'.repeat(300)),
    query: inputFor(route.query, ids),
    body: inputFor(route.body, ids),
  });
  return fc.sample(parts, TRIES_PER_ROUTE).map(({ id, query, body }) => {
    const pairs = Object.entries(query ?? {}).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
    const search = route.query ? new URLSearchParams(pairs as [string, string][]).toString() : '';
    const path = `${route.url.replace(/:\w+/g, id)}?${search}`;
    return { path, body: route.method === 'GET' ? undefined : JSON.stringify(body) };
  });
}

test(
  'no generated input gets a 500 from any route',
  { timeout: TRIES_PER_ROUTE * 15_000 },
  async () => {
    const agency = await server.agency();
    const thread = await agency.text('+12025550102', 'Hello');
    const message = await reply(agency, thread.id, 'Hello to you');
    const ids = [thread.id, thread.contactId, message.id, agency.admin.user.id];
    const deletingLast = server.running.routes.toSorted(
      (a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'),
    );

    const failures: string[] = [];
    for (const route of deletingLast) {
      for (const { path, body } of requestsFor(route, ids)) {
        const { status } = await server.ask(agency.admin, route.method, path, body);
        if (status >= 500) failures.push(`${route.method} ${path} ${String(body)}`.slice(0, 400));
      }
    }
    expect(failures, server.logged.join('\n')).toEqual([]);
  },
);

test('every socket event answers bad input, and the socket lives on', async () => {
  const { socket } = await listen(server.url, (await server.agency()).admin);
  for (const { name, payload } of server.running.socketEvents) {
    for (const input of fc.sample(inputFor(payload, ['unknown']), TRIES_PER_ROUTE)) {
      const answer: unknown = await socket.emitWithAck(name, input);
      expect(answer, name).not.toMatchObject({ error: { code: 'unexpected' } });
    }
  }
  expect(socket.connected).toBe(true);
});
