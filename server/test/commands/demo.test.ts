import type { Page } from '@home-care-crm/core/common/types';
import { CHANNELS } from '@home-care-crm/core/conversations/channels';
import { expect, test } from 'vitest';
import { signInToAgency } from '../../../scripts/support/agency';
import { inbox } from '../support/conversation';
import { emptyProduct, onPostgres } from './launch';

test.skipIf(onPostgres)(
  'the demo prints its sign-in and has every channel',
  { timeout: 120_000 },
  async () => {
    const product = await emptyProduct();
    await product.start({}, 'demo');
    const [, email = '', password = ''] =
      /as (\S+) with the password (\S+)/.exec(product.log) ?? [];
    const agency = await signInToAgency(product.url, { email, password });

    const channels = new Set((await inbox(agency)).flatMap(thread => thread.channels));
    expect(channels).toEqual(new Set(CHANNELS));
    const { items } = await agency.api.get<Page<{ status: string }>>('/invites');
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(['sent', 'clicked']));
    expect(await agency.api.get('/reviews/figures?period=6m')).toMatchObject({
      sent: 20,
      reviewed: 7,
    });
  },
);
