import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

const WINDOW_OPENS_HOUR = 8;
export const WINDOW_CLOSES_HOUR = 21;
/** Campaigns and invitations leave at one text a second for each number. */
export const PACE_MS = 1000;

/** `time` itself inside the send window, otherwise the next 08:00 in the time zone. */
export function nextSendTime(time: number, timeZone: string): number {
  const local = new TZDate(time, timeZone);
  const hour = local.getHours();
  if (hour >= WINDOW_OPENS_HOUR && hour < WINDOW_CLOSES_HOUR) return time;
  const day = hour < WINDOW_OPENS_HOUR ? local : addDays(local, 1);
  return set(day, { hours: WINDOW_OPENS_HOUR, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();
}
