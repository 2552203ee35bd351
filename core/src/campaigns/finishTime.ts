import { TZDate } from '@date-fns/tz';
import { set } from 'date-fns/set';
import { nextSendTime, PACE_MS, WINDOW_CLOSES_HOUR } from '../texting/sendWindow';

/** When the last of `count` texts leaves, at the line's pace and within the send window. */
export function finishTime(startsAt: number, count: number, timeZone: string): number {
  const start = nextSendTime(startsAt, timeZone);
  const closing = { hours: WINDOW_CLOSES_HOUR, minutes: 0, seconds: 0, milliseconds: 0 };
  const closesAt = set(new TZDate(start, timeZone), closing).getTime();
  const room = Math.ceil((closesAt - start) / PACE_MS);
  return count > room
    ? finishTime(closesAt, count - room, timeZone)
    : start + Math.max(count - 1, 0) * PACE_MS;
}
