import type { Message } from '@home-care-crm/core/conversations/message';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { apiCaller } from '../../../scripts/support/apiCaller';
import { hasPrograms } from '../../../scripts/support/programs';
import { giveNumber } from '../../src/numbers/givenNumbers';
import { MINUTE } from '../../src/platform/clock';
import type { Environment } from '../../src/platform/settings';
import { inbox, reply, threadNow, timeline } from '../support/conversation';
import { eventually, listen } from '../support/listener';
import { connectRealNumber } from '../support/realNumber';
import { newStorage } from '../support/storage';
import { TestServer } from '../support/testServer';
import { startSmsc, type Smsc, type TextOrder } from './smsc';

const OURS = '12025550100';
const DANA = '12025550102';
const LONG_GSM = 'Shift at 7, room 12. '.repeat(77).slice(0, 1599) + '!';
const LONG_EMOJI = `${'👍'.repeat(799)}sí`;
const THREE_PARTS = 'a'.repeat(153) + 'b'.repeat(153) + 'c';

async function serve(environment: Environment): Promise<TestServer> {
  const server = await new TestServer({ environment }).start();
  onTestFinished(() => server.close());
  return server;
}

const lineIs = (agency: Agency, text: string): Promise<void> =>
  eventually(async () => expect(await agency.api.get('/business/lines')).toMatchObject({ text }));

/** Resolves to the status of the last acknowledgement, once `parts` more have come. */
async function textUs(
  smsc: Smsc,
  text: Partial<TextOrder>,
  parts = 1,
): Promise<number | undefined> {
  const before = smsc.seen('deliver_sm_resp').length;
  await smsc.order({ do: 'text', from: DANA, to: OURS, text: 'Hello', ...text });
  return (await smsc.until('deliver_sm_resp', before + parts)).at(-1)?.status;
}

async function report(smsc: Smsc, id: string | undefined, stat: string): Promise<void> {
  const before = smsc.seen('deliver_sm_resp').length;
  await smsc.order({ do: 'receipt', id: id ?? '', stat });
  await smsc.until('deliver_sm_resp', before + 1);
}

const becomes = (agency: Agency, { id, threadId }: Message, state: object): Promise<void> =>
  eventually(async () => {
    expect((await timeline(agency, threadId)).find(item => item.id === id)).toMatchObject(state);
  });

const bodies = async (agency: Agency, threadId: string): Promise<string[]> =>
  (await timeline(agency, threadId)).map(message => message.body).slice(1);

/** An agency on a real number, which Dana has texted once. */
async function onTheLine(
  environment: Environment = {},
): Promise<{ smsc: Smsc; server: TestServer; agency: Agency; threadId: string }> {
  const smsc = await startSmsc();
  const server = await serve({ ...environment, SMPP_URL: smsc.url });
  const agency = await server.agency({ practice: false });
  await connectRealNumber(server, agency, `+${OURS}`);
  await lineIs(agency, 'up');
  await textUs(smsc, {});
  return { smsc, server, agency, threadId: (await agency.findThread(DANA)).id };
}

describe.runIf(hasPrograms('net-smpp'))('texts through a carrier', () => {
  it('joins 1,600 characters and emoji however the parts come', async () => {
    const { smsc, server, agency, threadId } = await onTheLine();
    await textUs(smsc, { text: LONG_GSM }, 11);
    await textUs(smsc, { text: LONG_EMOJI, style: 'sar' }, 24);
    await textUs(smsc, { text: LONG_EMOJI, style: 'payload' });
    await textUs(smsc, { text: THREE_PARTS, positions: [3, 1, 1, 2] }, 4);
    await textUs(smsc, { text: 'Hello' });
    await server.settle(3 * MINUTE);
    expect(await bodies(agency, threadId)).toEqual([
      LONG_GSM,
      LONG_EMOJI,
      LONG_EMOJI,
      THREE_PARTS,
      'Hello',
    ]);
    expect(server.logged.join()).not.toMatch(/555010|Hello|p@ss|p%40ss/);
  });

  it('shows what came of a text that lost a part, and keeps two texts apart', async () => {
    const { smsc, server, agency, threadId } = await onTheLine();
    await textUs(smsc, { text: THREE_PARTS, reference: 7, positions: [1, 3] }, 2);
    await textUs(smsc, { text: THREE_PARTS.toUpperCase(), reference: 7 }, 3);
    await textUs(smsc, { text: '👍'.repeat(40), positions: [1] });
    await server.settle(3 * MINUTE);
    expect(await bodies(agency, threadId)).toEqual([
      `${'a'.repeat(153)}[…]c`,
      THREE_PARTS.toUpperCase(),
      `${'👍'.repeat(33)}\uFFFD[…]`,
    ]);
  });

  it('takes short codes, names and national spellings, and only for numbers it serves', async () => {
    const { smsc, server, agency } = await onTheLine();
    await textUs(smsc, { from: '28732', ton: 3 });
    await textUs(smsc, { from: 'Pharmacy', ton: 5 });
    await textUs(smsc, { from: '2025550102', ton: 2 });
    const threads = await inbox(agency);
    expect(threads.map(({ contact, unreadCount }) => [contact.phone, unreadCount]).sort()).toEqual([
      [`+${DANA}`, 2],
      ['28732', 1],
      ['Pharmacy', 1],
    ]);

    const practising = await server.agency();
    await giveNumber(server.ctx.db, '+12025550177', practising.admin.email);
    expect(await textUs(smsc, { to: '12025550177' })).toBe(0x64);
    expect(await textUs(smsc, { to: '12025550178' })).toBe(0x0b);
    expect(await inbox(practising)).toEqual([]);
  });

  it('is delivered once every part is, even when receipts beat the answers', async () => {
    const { smsc, agency, threadId } = await onTheLine();
    const long = await reply(agency, threadId, LONG_EMOJI);
    const [last, ...others] = await smsc.until('submit', 25);
    expect(
      smsc
        .seen('submit')
        .map(part => part.text)
        .join(''),
    ).toBe(LONG_EMOJI);
    for (const { id } of others) await report(smsc, id, 'DELIVRD');
    await report(smsc, last?.id, 'ENROUTE');
    await becomes(agency, long, { status: 'sent' });
    await report(smsc, last?.id, 'DELIVRD');
    await becomes(agency, long, { status: 'delivered' });

    await smsc.order({ do: 'script', steps: ['receipt_first', 'receipt_first', 'receipt_first'] });
    await becomes(agency, await reply(agency, threadId, THREE_PARTS), { status: 'delivered' });
  });

  it("gives the carrier's refusals plain reasons, and honours STOP", async () => {
    const { smsc, agency, threadId } = await onTheLine();
    const bounced = await reply(agency, threadId, 'One');
    await report(smsc, (await smsc.until('submit'))[0]?.id, 'UNDELIV');
    await becomes(agency, bounced, { status: 'failed', failure: 'cannot_receive' });
    expect(await threadNow(agency, threadId)).toMatchObject({ hasFailure: true });

    await smsc.order({ do: 'script', steps: ['receipt_first'] });
    await agency.api.post(`/messages/${bounced.id}/retry`);
    await becomes(agency, bounced, { status: 'delivered' });

    await textUs(smsc, { text: 'STOP' });
    expect((await smsc.until('submit', 3))[2]).toMatchObject({ from: OURS, to: DANA });
    expect((await threadNow(agency, threadId)).contact.smsOptOut).toBe(true);
  });

  it('loses nothing and repeats nothing when the line is cut in mid-send', async () => {
    const { smsc, server, agency, threadId } = await onTheLine();
    const colleague = await listen(server.url, agency.admin);
    await smsc.order({ do: 'script', steps: ['accept', 'cut', '0x58'] });
    const cut = await reply(agency, threadId, THREE_PARTS);
    const next = await reply(agency, threadId, 'Next');
    await becomes(agency, cut, { status: 'failed', failure: 'maybe_sent' });
    await eventually(async () => {
      await server.settle(1000);
      expect(smsc.seen('submit')).toHaveLength(4);
    });
    await becomes(agency, next, { status: 'sent' });
    expect(smsc.seen('submit').map(({ step, text }) => `${step} ${text[0]}`)).toEqual([
      'accept a',
      'cut b',
      '0x58 N',
      'accept N',
    ]);
    expect(colleague.heard('records:changed').map(event => event.key)).toContainEqual(['lines']);
  });

  it('keeps texts queued behind a wrong password, and says why', async () => {
    const smsc = await startSmsc();
    const server = await serve({ SMPP_URL: smsc.url.replace('p%40ss', 'wrong') });
    const agency = await server.agency({ practice: false });
    await connectRealNumber(server, agency, `+${OURS}`);
    await lineIs(agency, 'wrong_password');
    const contact = { name: 'Dana', phone: DANA };
    const { threadId } = await agency.api.post<{ threadId: string }>('/contacts', contact);
    const waiting = await reply(agency, threadId, 'Hello');
    await server.settle(MINUTE);
    await becomes(agency, waiting, { status: 'queued' });
    expect(server.logged.join()).toContain("refused the account's name or password");
  });

  it('is held by one server, and taken over with its half-received texts', async () => {
    const storage = await newStorage({ lasting: true });
    onTestFinished(() => storage.remove());
    const { smsc, server: first, agency, threadId } = await onTheLine(storage.environment);
    const second = await serve({ ...storage.environment, SMPP_URL: smsc.url });
    const viaSecond = { api: apiCaller(second.url, agency.admin.accessToken) };

    const sent = await reply(viaSecond, threadId, 'From the other server');
    await becomes(agency, sent, { status: 'sent' });
    await textUs(smsc, { text: THREE_PARTS, reference: 9, positions: [1, 2] }, 2);
    expect(smsc.seen('bind_transceiver')).toHaveLength(1);

    await first.close();
    await smsc.until('bind_transceiver', 2);
    await textUs(smsc, { text: THREE_PARTS, reference: 9, positions: [3] });
    await report(smsc, smsc.seen('submit')[0]?.id, 'DELIVRD');
    expect((await timeline(viaSecond, threadId)).slice(1)).toMatchObject([
      { id: sent.id, status: 'delivered' },
      { body: THREE_PARTS },
    ]);
  });
});
