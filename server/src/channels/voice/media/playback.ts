import g711 from 'alawmulaw';
import type { Sound } from '../voiceLine';
import { FRAME_MS, FRAME_SAMPLES, newSourceId, SAMPLES_PER_SECOND, type FrameSink } from './frames';

const SILENT_FRAME = new Uint8Array(FRAME_SAMPLES).fill(0xff);

/** Sine waves sounded together. No frequencies make a silence. */
export function tone(frequencies: number[], seconds: number): Sound {
  const wave = (index: number): number =>
    frequencies.reduce(
      (sum, hertz) => sum + 5000 * Math.sin((2 * Math.PI * hertz * index) / SAMPLES_PER_SECOND),
      0,
    );
  const length = seconds * SAMPLES_PER_SECOND;
  return g711.mulaw.encode(Int16Array.from({ length }, (_, index) => wave(index)));
}

export const RINGBACK = Buffer.concat([tone([440, 480], 2), tone([], 4)]);
export const BEEP = tone([1000], 0.4);

/**
 * Plays in real time until the returned function is called. After its end a sound starts over or
 * gives way to silence: carriers drop a call that sends nothing.
 */
export function play(
  sound: Sound,
  sink: FrameSink,
  { repeat = false, onEnd }: { repeat?: boolean; onEnd?: () => void } = {},
): () => void {
  const source = newSourceId();
  const startedAt = performance.now();
  const frameCount = Math.ceil(sound.length / FRAME_SAMPLES);
  let sent = 0;
  const timer = setInterval(() => {
    // Timers run late on a busy server, so the clock says how many frames are due.
    for (; sent * FRAME_MS <= performance.now() - startedAt; sent += 1) {
      const start = (repeat ? sent % frameCount : sent) * FRAME_SAMPLES;
      const piece = sound.subarray(start, start + FRAME_SAMPLES);
      const isWhole = piece.length === FRAME_SAMPLES;
      sink({ source, timestamp: sent * FRAME_SAMPLES, sound: isWhole ? piece : SILENT_FRAME });
      if (sent === frameCount) onEnd?.();
    }
  }, FRAME_MS);
  return () => clearInterval(timer);
}
