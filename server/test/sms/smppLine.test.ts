import type { LineState } from '@home-care-crm/core/lines/lineState';
import { once } from 'node:events';
import { connect, createServer as createPlainServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { hasPrograms } from '../../../scripts/support/programs';
import { readCarrierAccount } from '../../src/channels/sms/carrierAccount';
import { SmppLine, type LineListener, type LineTimings } from '../../src/channels/sms/SmppLine';
import { submitText, type Submitted } from '../../src/channels/sms/submitText';
import { eventually } from '../support/listener';
import { loopbackCertificate } from '../support/loopbackCertificate';
import { startSmsc } from './smsc';

const THREE_PARTS = 'x'.repeat(400);
const THROTTLED = '0x58';

interface OpenLine {
  line: SmppLine;
  states: LineState[];
  reaches(state: LineState): Promise<void>;
  send(body: string): Promise<Submitted>;
}

function open(
  url: string,
  changes: Partial<LineTimings & Pick<LineListener, 'onDelivery'>> = {},
): OpenLine {
  const states: LineState[] = [];
  const line = new SmppLine(
    readCarrierAccount(url),
    {
      onState: state => states.push(state),
      onDelivery: changes.onDelivery ?? vi.fn().mockResolvedValue(0),
      onError: vi.fn(),
    },
    { answerMs: 20_000, keepAliveMs: 20_000, firstWaitMs: 5, longestWaitMs: 40, ...changes },
  );
  onTestFinished(() => line.close());
  return {
    line,
    states,
    reaches: state => eventually(() => expect(states.at(-1)).toBe(state)),
    send: body => submitText(line, { from: '+12025550100', to: '+12025550102', body }),
  };
}

describe.runIf(hasPrograms('net-smpp', 'openssl'))('the line to an SMSC', () => {
  it('binds as version 3.4, keeps alive both ways and unbinds', async () => {
    const smsc = await startSmsc();
    const { line, reaches } = open(smsc.url, { keepAliveMs: 10 });
    await reaches('up');
    await smsc.until('enquire_link', 2);
    await smsc.order({ do: 'enquire' });
    await smsc.until('enquire_link_resp');
    await line.close();
    await smsc.until('unbind');
    expect(smsc.seen('bind_transceiver')).toMatchObject([{ version: 0x34 }]);
  });

  it.each([
    ['GSM', '@£ ñ é ¿10_2? [ok] {€} \\ ~|^', 1],
    ['accents beyond GSM', 'Lucía llegará mañana', 1],
    ['1,600 characters', 'Shift [7]. '.repeat(146).slice(0, 1600), 13],
    ['1,600 with emoji', `a${'👍'.repeat(799)}b`, 25],
  ])('sends %s so that another codec reads the same', async (_name, body, count) => {
    const smsc = await startSmsc();
    const { reaches, send } = open(smsc.url);
    await reaches('up');
    expect(await send(body)).toMatchObject({ outcome: 'accepted', carrierIds: { length: count } });
    const parts = await smsc.until('submit', count);
    expect(parts.map(part => part.text).join('')).toBe(body);
    expect(parts[0]).toMatchObject({ from: '12025550100', to: '12025550102', wantsReceipt: 1 });
    const reference = parts[0]?.header[3];
    expect(parts.map(part => part.header)).toEqual(
      parts.map((_part, index) => (count > 1 ? [5, 0, 3, reference, count, index + 1] : [])),
    );
  });

  it('names a wrong password and an unreachable carrier, and keeps trying', async () => {
    const smsc = await startSmsc();
    const refused = open(smsc.url.replace('p%40ss', 'wrong'));
    await refused.reaches('wrong_password');
    await smsc.until('bind_transceiver', 3);
    expect(await refused.send('Hello')).toEqual({ outcome: 'later' });

    const hangsUp = createPlainServer(socket => socket.destroy());
    await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void hangsUp.close());
    const { port } = hangsUp.address() as AddressInfo;
    await open(`smpp://agency:x@127.0.0.1:${port}`).reaches('unreachable');
  });

  it.each(['cut', 'unbind', 'garbage'] as const)('binds again after %s', async trouble => {
    const smsc = await startSmsc();
    const { states, reaches, send } = open(smsc.url);
    await reaches('up');
    await smsc.order({ do: trouble });
    await eventually(() => expect(states).toEqual(['up', 'connecting', 'up']));
    expect(await send('Hello')).toMatchObject({ outcome: 'accepted' });
  });

  it('drops a carrier that has fallen silent', async () => {
    const smsc = await startSmsc();
    const { states, reaches } = open(smsc.url, { keepAliveMs: 10, answerMs: 400 });
    await reaches('up');
    await smsc.order({ do: 'fall_silent' });
    await eventually(() => expect(states).toContain('connecting'));
  });

  it('slows down when told to, and repeats only the refused part', async () => {
    const smsc = await startSmsc();
    const { line, reaches, send } = open(smsc.url);
    await reaches('up');
    await smsc.order({ do: 'script', steps: [THROTTLED, 'accept', THROTTLED, '0x14'] });
    expect(await send(THREE_PARTS)).toEqual({ outcome: 'later' });
    expect(line.isReady).toBe(false);
    expect(await send(THREE_PARTS)).toMatchObject({ outcome: 'accepted' });
    const accepted = (await smsc.until('submit', 6)).filter(part => part.step === 'accept');
    expect(accepted.map(part => part.header[5])).toEqual([1, 2, 3]);
  });

  it('keeps within the window, and knows which texts never left', async () => {
    const smsc = await startSmsc();
    const { reaches, send } = open(`${smsc.url}?window=2`);
    await reaches('up');
    await smsc.order({ do: 'script', steps: ['ignore', 'ignore'] });
    const results = Promise.all(['one', 'two', 'three'].map(send));
    await smsc.until('submit', 2);
    await smsc.order({ do: 'cut' });
    const inDoubt = { outcome: 'failed', failure: 'maybe_sent' };
    expect(await results).toEqual([inDoubt, inDoubt, { outcome: 'later' }]);
  });

  it.each([
    [['0x0B'], 'cannot_receive'],
    [['0x0A'], 'line_unavailable'],
    [['0x45'], 'refused'],
    [['accept', '0x45'], 'maybe_sent'],
    [['accept', 'cut'], 'maybe_sent'],
  ] as const)('turns %j into %s', async (steps, failure) => {
    const smsc = await startSmsc();
    const { reaches, send } = open(smsc.url);
    await reaches('up');
    await smsc.order({ do: 'script', steps: [...steps] });
    expect(await send(THREE_PARTS)).toEqual({ outcome: 'failed', failure });
  });

  it('asks for a text again when it could not be stored', async () => {
    const smsc = await startSmsc();
    const onDelivery = vi.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue(0);
    await open(smsc.url, { onDelivery }).reaches('up');
    const text = { do: 'text', from: '12025550102', to: '12025550100', text: 'Hello' } as const;
    await smsc.order(text);
    await smsc.order(text);
    expect(await smsc.until('deliver_sm_resp', 2)).toMatchObject([{ status: 0x64 }, { status: 0 }]);
  });

  it('speaks TLS, and gives the password only to a certificate that it trusts', async () => {
    const smsc = await startSmsc();
    const { key, cert, certFile } = loopbackCertificate();
    const front = createServer({ key, cert }, socket =>
      pipeline(socket, connect(smsc.port, '127.0.0.1'), socket, () => undefined),
    );
    await once(front.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void front.close());
    const url = `smpps://agency:p%40ss@127.0.0.1:${(front.address() as AddressInfo).port}`;

    await open(url).reaches('bad_certificate');
    expect(smsc.seen('bind_transceiver')).toEqual([]);
    const trusting = open(`${url}?caFile=${certFile}`);
    await trusting.reaches('up');
    expect(await trusting.send('Hello')).toMatchObject({ outcome: 'accepted' });
  });
});
