import g711 from 'alawmulaw';
import wavefile from 'wavefile';
import type { Sound } from '../voiceLine';
import { SAMPLES_PER_SECOND, type Frame } from './frames';

/** About -40 dB: above a line's hiss and below the quietest speech. */
const AUDIBLE_LEVEL = 330;
const SHORTEST_SAMPLES = SAMPLES_PER_SECOND / 2;

export interface Recorded {
  wav: Buffer;
  seconds: number;
}

/** Collects frames by their timestamps, so late, repeated and missing packets keep the timing. */
export class Recording {
  private readonly tape: Uint8Array;
  private length = 0;
  private origin: { source: number; timestamp: number } | null = null;

  constructor(longestSeconds: number) {
    this.tape = new Uint8Array(longestSeconds * SAMPLES_PER_SECOND).fill(0xff);
  }

  add({ source, timestamp, sound }: Frame): void {
    if (this.origin?.source !== source)
      this.origin = { source, timestamp: timestamp - this.length };
    const position = (timestamp - this.origin.timestamp) >>> 0;
    if (position + sound.length > this.tape.length) return;
    this.tape.set(sound, position);
    this.length = Math.max(this.length, position + sound.length);
  }

  /** Null if nothing was said. */
  finish(): Recorded | null {
    const samples = g711.mulaw.decode(this.tape.subarray(0, this.length));
    const isAudible = samples.some(sample => Math.abs(sample) > AUDIBLE_LEVEL);
    if (this.length < SHORTEST_SAMPLES || !isAudible) return null;
    const file = new wavefile.WaveFile();
    file.fromScratch(1, SAMPLES_PER_SECOND, '16', samples);
    return {
      wav: Buffer.from(file.toBuffer()),
      seconds: Math.round(this.length / SAMPLES_PER_SECOND),
    };
  }
}

/** Reads back what a `Recording` made. */
export function soundOf(wav: Uint8Array): Sound {
  const samples = new wavefile.WaveFile(wav).getSamples(false, Int16Array);
  return g711.mulaw.encode(Int16Array.from(samples));
}
