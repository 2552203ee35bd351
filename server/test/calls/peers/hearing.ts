const RATE = 8000;
const WINDOW = 800;

/** The part of a window's power that lies at one frequency, from 0 to 1. */
function shareAt(window: Int16Array, hertz: number): number {
  let [real, imaginary, power] = [0, 0, 1];
  window.forEach((sample, index) => {
    real += sample * Math.cos((2 * Math.PI * hertz * index) / RATE);
    imaginary += sample * Math.sin((2 * Math.PI * hertz * index) / RATE);
    power += sample ** 2;
  });
  return (2 * (real ** 2 + imaginary ** 2)) / (window.length * power);
}

/** Whether some tenth of a second of telephone sound is mostly this tone. */
export function holdsTone(samples: Int16Array, hertz: number): boolean {
  for (let start = 0; start + WINDOW <= samples.length; start += WINDOW) {
    if (shareAt(samples.subarray(start, start + WINDOW), hertz) > 0.4) return true;
  }
  return false;
}

/** The samples of a 16-bit WAV file, also of one that is still being written. */
export function samplesOf(wav: Buffer): Int16Array {
  const data = wav.subarray(wav.indexOf('data') + 8);
  return Int16Array.from({ length: data.length >> 1 }, (_, index) => data.readInt16LE(index * 2));
}
