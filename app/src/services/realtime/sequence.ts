/** Follows one connection's sequence numbers, and says of each whether something was missed. */
export function followSequence(): (name: string, seq: number) => boolean {
  let last: number | null = null;
  return (name, seq) => {
    // A heartbeat repeats the latest number; an event takes the next.
    const missed = last === null || seq > last + (name === 'heartbeat' ? 0 : 1);
    last = Math.max(last ?? seq, seq);
    return missed;
  };
}
