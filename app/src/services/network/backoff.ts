const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 10_000;

/** Doubles with each failure, with jitter so that an office does not retry in unison. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.75 + Math.random() / 4);
}
