import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCarrierTerms, writeOwnSdp } from '../../src/channels/voice/media/carrierSdp';
import { RtpStream } from '../../src/channels/voice/media/frames';
import { tone } from '../../src/channels/voice/media/playback';
import { Recording, soundOf } from '../../src/channels/voice/media/recording';
import { SipStream } from '../../src/channels/voice/sip/sipStream';
import { readTrunkSettings } from '../../src/channels/voice/trunkSettings';
import { holdsTone, samplesOf } from './peers/hearing';

describe('trunk settings', () => {
  it('reads the account, with the usual port for each scheme', () => {
    expect(readTrunkSettings('sips://%2B1202:p%40ss@trunk.example')).toMatchObject({
      host: 'trunk.example',
      port: 5061,
      secure: true,
      user: '+1202',
      password: 'p@ss',
      carrierPorts: [40000, 40199],
      appPorts: [40200, 40399],
    });
  });

  it.each([
    ['trunk.example', undefined, undefined, /SIP_URL must/],
    ['sip://agency:sec%ret@trunk.example', undefined, undefined, /^(?!.*sec%ret)SIP_URL must/],
    ['sip://a:b@trunk.example', 'crm.example', undefined, /SIP_MEDIA_ADDRESS/],
    ['sip://a:b@trunk.example', undefined, '5000-4000', /SIP_MEDIA_PORTS/],
  ])('names the setting that is wrong in %s, %s, %s', (url, address, ports, message) => {
    expect(() => readTrunkSettings(url, address, ports)).toThrow(message);
  });
});

describe('SIP over TCP', () => {
  const messageWith = (body: string): string =>
    `INFO sip:a@b SIP/2.0\r\nl: ${Buffer.byteLength(body)}\r\n\r\n${body}`;

  it('finds the same messages however the stream is cut, keep-alives and all', () => {
    const bodies = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('\r\n\r\n')));
    fc.assert(
      fc.property(bodies, fc.integer({ min: 1, max: 90 }), (sent, size) => {
        const bytes = Buffer.from(sent.map(messageWith).join('\r\n'));
        const stream = new SipStream();
        const found: string[] = [];
        for (let at = 0; at < bytes.length; at += size) {
          found.push(...stream.push(bytes.subarray(at, at + size)));
        }
        expect(found).toEqual(sent.map(messageWith));
      }),
    );
  });

  it('gives up on a message that never ends', () => {
    expect(() => new SipStream().push(Buffer.alloc(70_000, 'x'))).toThrow('too long');
  });
});

describe('session descriptions', () => {
  const own = { address: '127.0.0.1', port: 4000, sessionId: 1, version: 1 };
  const offer = (...lines: string[]): string =>
    ['v=0', 'o=- 1 1 IN IP4 127.0.0.2', 's=-', 'c=IN IP4 127.0.0.2', 't=0 0', ...lines].join(
      '\r\n',
    );
  const answerTo = (...lines: string[]): string[] =>
    writeOwnSdp(own, readCarrierTerms(offer(...lines))).split('\r\n');

  it("takes the carrier's first G.711 codec and its number for keys, and refuses other streams", () => {
    const answer = answerTo(
      'm=video 5002 RTP/AVP 97',
      'm=audio 5000 RTP/AVP 18 8 0 96',
      'a=rtpmap:96 telephone-event/8000',
    );
    expect(answer.filter(line => line.startsWith('m='))).toEqual([
      'm=video 0 RTP/AVP 97',
      'm=audio 4000 RTP/AVP 8 96',
    ]);
  });

  it.each([
    ['a=sendonly', 'a=recvonly'],
    ['a=inactive', 'a=inactive'],
    ['c=IN IP4 0.0.0.0', 'a=inactive'],
    ['a=ptime:30', 'a=sendrecv'],
  ])('answers %s with %s', (line, direction) => {
    expect(answerTo('m=audio 5000 RTP/AVP 0', line)).toContain(direction);
  });

  it.each(['m=audio 5000 RTP/AVP 18', 'm=audio 5000 RTP/SAVP 0', 'm=audio 70000 RTP/AVP 0'])(
    'refuses %s',
    line => expect(() => readCarrierTerms(offer(line))).toThrow('no G.711'),
  );
});

describe('sound', () => {
  it('keeps one running stream when its source changes', () => {
    const stream = new RtpStream();
    const headerOf = (source: number, timestamp: number): { timestamp: number; ssrc: number } =>
      stream.soundPacket({ source, timestamp, sound: tone([], 0.02) }, 0).header;
    const [first, second, third] = [headerOf(1, 2 ** 32 - 160), headerOf(1, 0), headerOf(2, 77)];
    expect(second.timestamp - first.timestamp).toBe(160);
    expect(third.timestamp).toBeGreaterThan(second.timestamp);
    expect(third).toMatchObject({ ssrc: first.ssrc, marker: true });
  });

  it('records packets in their places, up to its limit', () => {
    const recording = new Recording(3);
    const sound = tone([700], 1);
    for (const second of [0, 2, 2, 3, -1]) {
      recording.add({ source: 1, timestamp: 50_000 + second * 8000, sound });
    }
    const { wav = Buffer.alloc(0), seconds } = recording.finish() ?? {};
    const heard = [0, 1, 2].map(second =>
      holdsTone(samplesOf(wav).subarray(second * 8000, (second + 1) * 8000), 700),
    );
    expect({ seconds, heard }).toEqual({ seconds: 3, heard: [true, false, true] });
    expect(soundOf(wav)).toHaveLength(24_000);
  });

  it('keeps no recording of silence', () => {
    const recording = new Recording(3);
    recording.add({ source: 1, timestamp: 0, sound: tone([], 2) });
    expect(recording.finish()).toBeNull();
  });
});
