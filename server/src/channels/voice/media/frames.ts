import { randomInt } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { RtpHeader, RtpPacket } from 'werift';
import type { Sound } from '../voiceLine';

export const SAMPLES_PER_SECOND = 8000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = 160;

/** One packet's worth of sound. `timestamp` counts samples on its own source's clock. */
export interface Frame {
  source: number;
  timestamp: number;
  sound: Sound;
}

export type FrameSink = (frame: Frame) => void;

/** The address that peers are told, and the one listened on. They differ behind one-to-one NAT. */
export interface MediaHost {
  announced: string;
  bound: string;
}

export function mediaHostAt(announced: string): MediaHost {
  const isOurs = Object.values(networkInterfaces())
    .flat()
    .some(own => own?.address === announced);
  return { announced, bound: isOurs ? announced : '0.0.0.0' };
}

export const newSourceId = (): number => randomInt(2 ** 32);

/** An outgoing RTP stream that stays continuous when its source changes, say from ringing to speech. */
export class RtpStream {
  private readonly ssrc = newSourceId();
  private sequenceNumber = randomInt(2 ** 15);
  private source: number | null = null;
  private offset = 0;
  private lastTimestamp = randomInt(2 ** 31);
  private lastSentAt = performance.now();

  /** The stream's clock at this moment. */
  now(): number {
    const silentFrames = Math.round((performance.now() - this.lastSentAt) / FRAME_MS);
    return (this.lastTimestamp + Math.max(1, silentFrames) * FRAME_SAMPLES) >>> 0;
  }

  soundPacket({ source, timestamp, sound }: Frame, payloadType: number): RtpPacket {
    const isNewSource = source !== this.source;
    if (isNewSource) {
      this.source = source;
      this.offset = this.now() - timestamp;
    }
    this.lastTimestamp = (timestamp + this.offset) >>> 0;
    this.lastSentAt = performance.now();
    return this.packet(sound, { payloadType, timestamp: this.lastTimestamp, marker: isNewSource });
  }

  packet(
    payload: Uint8Array,
    header: Pick<RtpHeader, 'payloadType' | 'timestamp' | 'marker'>,
  ): RtpPacket {
    this.sequenceNumber = (this.sequenceNumber + 1) & 0xffff;
    const { ssrc, sequenceNumber } = this;
    return new RtpPacket(new RtpHeader({ ...header, ssrc, sequenceNumber }), Buffer.from(payload));
  }
}
