import type { Contact } from '@home-care-crm/core/contacts/types';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signInToAgency, signUpAgency } from '../../../scripts/support/agency';
import { FROM_SOURCE, Product } from '../../../scripts/support/product';
import { reply } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { newStorage, postgresUrl } from '../support/storage';

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  test(
    'share events, the pace and the 30-day rule, and one outlives the other',
    { timeout: 120_000 },
    async () => {
      const { environment } = await newStorage();
      const launch = async (): Promise<Product> => {
        const product = await Product.prepare(environment as Record<string, string>, FROM_SOURCE);
        onTestFinished(() => product.dispose());
        await product.start();
        return product;
      };
      const [first, second] = await Promise.all([launch(), launch()]);
      const viaFirst = await signUpAgency(first.url);
      const viaSecond = await signInToAgency(second.url, viaFirst.admin);
      const onSecond = await listen(second.url, viaFirst.admin);

      const thread = await viaFirst.text('+12025550102', 'Through the first');
      await eventually(() =>
        expect(onSecond.heard('message:new')).toMatchObject([{ body: 'Through the first' }]),
      );

      await viaFirst.api.patch('/business', { reviewLink: 'https://reviews.example' });
      const phones = ['+12025550111', '+12025550112', '+12025550113'];
      const people = await Promise.all(
        phones.map(phone => viaFirst.api.post<Contact>('/contacts', { phone })),
      );
      const invitation = {
        contactIds: people.map(({ id }) => id),
        template: '{link}',
        sendNow: true,
      };
      const tries = await Promise.allSettled(
        [viaFirst, viaSecond].map(({ api }) => api.post('/review-invites', invitation)),
      );
      expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

      await eventually(async () => expect(await viaSecond.outbox()).not.toEqual([]));
      await reply(viaFirst, thread.id, 'Acknowledged just before the crash');
      await first.stop('SIGKILL');

      await eventually(async () => expect(await viaSecond.outbox()).toHaveLength(4));
      const { items } = await viaSecond.api.get<{ items: { to: string; sentAt: string }[] }>(
        '/practice/outbox',
      );
      const paced = items
        .filter(({ to }) => phones.includes(to))
        .map(({ sentAt }) => Date.parse(sentAt));
      expect(paced).toHaveLength(3);
      for (const [index, earlier] of paced.slice(1).entries()) {
        expect((paced[index] ?? 0) - earlier).toBeGreaterThanOrEqual(900);
      }
    },
  );
});
