import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import type { Message } from '@home-care-crm/core/conversations/message';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { signInToAgency, signUpAgency, type Agency } from '../../../scripts/support/agency';
import { FROM_SOURCE, Product } from '../../../scripts/support/product';
import { hasPrograms } from '../../../scripts/support/programs';
import { zoneWhereItIsMorning } from '../../../scripts/support/timeZones';
import { startSmsc } from '../sms/smsc';
import { reply } from '../support/conversation';
import { newStorage } from '../support/storage';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 2);
const NUMBER = '+12025550100';
const PATIENCE = { timeout: 90_000, interval: 100 };

async function wholeTimeline({ api }: Agency, threadId: string): Promise<Message[]> {
  const messages: Message[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Message> = await api.get(
      `/threads/${threadId}/messages?limit=200&cursor=${cursor}`,
    );
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages;
}

/** Repeats `act` until the server dies. Returns the words of each try that was acknowledged. */
async function untilKilled(act: (words: string) => Promise<unknown>): Promise<string[]> {
  const acknowledged: string[] = [];
  for (;;) {
    const words = randomUUID();
    if (
      !(await act(words).then(
        () => true,
        () => false,
      ))
    )
      return acknowledged;
    acknowledged.push(words);
    await sleep(15);
  }
}

describe.runIf(hasPrograms('net-smpp'))('kill -9 under load', () => {
  test(
    'loses nothing acknowledged, and sends nothing twice',
    { timeout: 120_000 + ROUNDS * 60_000 },
    async () => {
      const smsc = await startSmsc();
      const storage = await newStorage({ lasting: true });
      const product = await Product.prepare(
        { ...storage.environment, SMPP_URL: smsc.url },
        FROM_SOURCE,
      );
      onTestFinished(() => product.dispose().then(() => storage.remove()));
      await product.start();

      let practice = await signUpAgency(product.url);
      let real = await signUpAgency(product.url, { practice: false });
      await product.run(['number', 'add', NUMBER, '--for', real.admin.email]);
      await real.api.post('/business/number', { number: NUMBER });
      await real.api.patch('/business', {
        timeZone: zoneWhereItIsMorning(),
        reviewLink: 'https://reviews.example',
      });
      const { threadId } = await real.api.post<Contact>('/contacts', { phone: '+12025550102' });
      const inbound = await practice.text('+12025550103', 'First');

      const received: string[] = [];
      const replied: string[] = [];
      const pacedThreads: string[] = [];
      for (const [round, loadMs] of fc
        .sample(fc.integer({ min: 100, max: 1200 }), ROUNDS)
        .entries()) {
        const tags = [`round ${round}`];
        const phone = `+1301555${String(round).padStart(4, '0')}`;
        const person = await real.api.post<Contact>('/contacts', { phone, tags, type: 'client' });
        pacedThreads.push(person.threadId);
        const submitted = smsc.seen('submit').length;
        await reply(real, threadId, `Is the line up? ${round}`);
        await vi.waitFor(
          () => expect(smsc.seen('submit').length).toBeGreaterThan(submitted),
          PATIENCE,
        );

        await real.api.post('/review-invites', {
          contactIds: [person.id],
          template: 'Review {link}',
        });
        await real.api.post('/campaigns', {
          name: 'News',
          body: 'News',
          audience: { types: ['client'], tags },
          scheduledAt: null,
        });
        const load = Promise.all([
          untilKilled(body => practice.receive({ channel: 'sms', from: '+12025550103', body })),
          untilKilled(body => reply(real, threadId, body)),
        ]);
        await sleep(loadMs);
        await product.stop('SIGKILL');
        const [inward, outward] = await load;
        received.push(...inward);
        replied.push(...outward);

        await product.start();
        practice = await signInToAgency(product.url, practice.admin);
        real = await signInToAgency(product.url, real.admin);
      }

      const sent = await vi.waitFor(async () => {
        const paced = await Promise.all(pacedThreads.map(id => wholeTimeline(real, id)));
        expect(paced.map(messages => messages.length)).toEqual(pacedThreads.map(() => 2));
        const all = [...paced.flat(), ...(await wholeTimeline(real, threadId))];
        expect(all.filter(({ status }) => status === 'queued')).toEqual([]);
        return all;
      }, PATIENCE);

      const stored = new Set(
        [...sent, ...(await wholeTimeline(practice, inbound.id))].map(({ body }) => body),
      );
      expect([...received, ...replied].filter(words => !stored.has(words))).toEqual([]);
      await vi.waitFor(() => {
        const carried = smsc.seen('submit').map(({ to, text }) => `+${to} ${text}`);
        expect(new Set(carried).size).toBe(carried.length);
        const missing = sent.filter(({ phone, body }) => !carried.includes(`${phone} ${body}`));
        expect(missing.filter(({ failure }) => failure !== 'maybe_sent')).toEqual([]);
      }, PATIENCE);
    },
  );
});
