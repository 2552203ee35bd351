import { randomInt } from 'node:crypto';
import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import g711 from 'alawmulaw';
import { RtpPacket } from 'werift';
import { SetupError } from '../../../platform/errors';
import type { PortRange } from '../trunkSettings';
import { PCMA, PCMU, readCarrierTerms, writeOwnSdp, type CarrierTerms } from './carrierSdp';
import {
  FRAME_MS,
  FRAME_SAMPLES,
  newSourceId,
  RtpStream,
  type Frame,
  type FrameSink,
  type MediaHost,
} from './frames';

/** Each key's place is its event code in RFC 4733. */
const KEY_CODES = '0123456789*#';
const KEY_FRAMES = 8;
const KEY_END_REPEATS = 3;
const KEY_VOLUME = 10;
const KEY_ENDED = 0x80;

/** RTP takes even ports. A random start keeps a call off the port that the last one just left. */
async function bindEvenPort(address: string, [first, last]: PortRange): Promise<Socket> {
  const lowest = first + (first % 2);
  const count = Math.floor((last - lowest) / 2) + 1;
  const start = randomInt(count);
  for (let step = 0; step < count; step += 1) {
    const socket = createSocket('udp4');
    try {
      await once(socket.bind(lowest + 2 * ((start + step) % count), address), 'listening');
      return socket;
    } catch {
      socket.close();
    }
  }
  throw new SetupError('Every port in SIP_MEDIA_PORTS is in use.');
}

/** The sound of one call between this server and the carrier: plain RTP. */
export class CarrierAudio {
  onFrame: FrameSink | null = null;
  private readonly stream = new RtpStream();
  private readonly sessionId = newSourceId();
  private version = 0;
  private terms: CarrierTerms | null = null;
  private pressing: Promise<void> = Promise.resolve();
  private isKeyDown = false;
  private isClosed = false;

  private constructor(
    private readonly socket: Socket,
    private readonly host: MediaHost,
  ) {
    socket.on('message', (data, sender) => this.receive(data, sender));
    // A datagram that cannot be sent is a lost packet, which RTP expects.
    socket.on('error', () => undefined);
  }

  static async open(host: MediaHost, ports: PortRange): Promise<CarrierAudio> {
    return new CarrierAudio(await bindEvenPort(host.bound, ports), host);
  }

  get takesKeys(): boolean {
    return this.terms?.keyType !== undefined;
  }

  accept(sdp: string): void {
    this.terms = readCarrierTerms(sdp);
  }

  describe(role: 'offer' | 'answer'): string {
    this.version += 1;
    const { sessionId, version } = this;
    const own = { address: this.host.announced, port: this.socket.address().port };
    return writeOwnSdp({ ...own, sessionId, version }, role === 'answer' ? this.terms : null);
  }

  send(frame: Frame): void {
    if (!this.terms || this.isKeyDown) return;
    const { codec } = this.terms;
    const sound = codec === PCMA ? g711.alaw.encode(g711.mulaw.decode(frame.sound)) : frame.sound;
    this.transmit(this.stream.soundPacket({ ...frame, sound }, codec));
  }

  press(key: string): void {
    this.pressing = this.pressing.then(() => this.sendKey(KEY_CODES.indexOf(key)));
  }

  close(): void {
    if (!this.isClosed) this.socket.close();
    this.isClosed = true;
  }

  private async sendKey(code: number): Promise<void> {
    const payloadType = this.terms?.keyType;
    if (payloadType === undefined) return;
    const timestamp = this.stream.now();
    this.isKeyDown = true;
    for (let step = 1; step < KEY_FRAMES + KEY_END_REPEATS; step += 1) {
      const event = Buffer.from([code, KEY_VOLUME | (step >= KEY_FRAMES ? KEY_ENDED : 0), 0, 0]);
      event.writeUInt16BE(Math.min(step, KEY_FRAMES) * FRAME_SAMPLES, 2);
      this.transmit(this.stream.packet(event, { payloadType, timestamp, marker: step === 1 }));
      await delay(FRAME_MS);
    }
    this.isKeyDown = false;
    await delay(3 * FRAME_MS);
  }

  private transmit(packet: RtpPacket): void {
    if (this.isClosed || !this.terms) return;
    const { direction, port, address } = this.terms;
    const isOnHold = direction === 'sendonly' || direction === 'inactive';
    if (!isOnHold) this.socket.send(packet.serialize(), port, address);
  }

  private receive(data: Buffer, sender: RemoteInfo): void {
    // Anyone can reach this port, and only the carrier may be heard.
    if (sender.address !== this.terms?.address) return;
    let packet: RtpPacket;
    try {
      packet = RtpPacket.deSerialize(data);
    } catch {
      return;
    }
    const { payloadType, ssrc, timestamp } = packet.header;
    if (payloadType !== PCMU && payloadType !== PCMA) return;
    const { payload } = packet;
    const sound = payloadType === PCMA ? g711.mulaw.encode(g711.alaw.decode(payload)) : payload;
    this.onFrame?.({ source: ssrc, timestamp, sound });
  }
}
