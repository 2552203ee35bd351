import NetInfo from '@react-native-community/netinfo';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import {
  asksForServerAddress,
  restoreServerAddress,
  saveServerAddress,
  serverAddress,
} from '../../src/services/api/serverAddress';
import { watchDeviceSignals } from '../../src/services/network/deviceSignals';
import { serializeWithinBounds } from '../../src/services/query/serializeWithinBounds';
import { sampleMessage } from '../support/sampleMessage';

test('a build with no address remembers the server of the link that it is given', async () => {
  expect(asksForServerAddress).toBe(true);
  await saveServerAddress('https://crm.maplecare.example/app/join?token=abc');
  await restoreServerAddress();
  expect(serverAddress()).toBe('https://crm.maplecare.example');
});

test("watching the network turns off NetInfo's calls to an outside address", () => {
  watchDeviceSignals(jest.fn());
  expect(jest.mocked(NetInfo.configure).mock.calls[0]?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('the stored cache keeps the newest queries that fit, and the newest end of a long thread', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const items = Array.from({ length: 5000 }, (_, index) => sampleMessage(5000 - index));
  client.setQueryData(
    ['timeline'],
    { items, nextCursor: null, newerCursor: null },
    { updatedAt: 99 },
  );
  for (let age = 1; age <= 20; age++)
    client.setQueryData([age], 'x'.repeat(100_000), { updatedAt: 99 - age });

  const stored = serializeWithinBounds({
    buster: '',
    timestamp: 0,
    clientState: dehydrate(client),
  });
  const { queries } = (JSON.parse(stored) as PersistedClient).clientState;
  expect(stored.length).toBeLessThan(1_000_000);
  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(['timeline', 1, 2, 3, 4, 5, 6, 7, 8]);
  expect(queries[0]?.state.data).toMatchObject({
    items: items.slice(0, 60),
    nextCursor: expect.stringContaining('item-4941') as string,
  });
});
