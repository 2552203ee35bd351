import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const localDay = (time: number, timeZone: string): number =>
  Math.floor(
    (time + tzOffset(timeZone, new Date(time)) * millisecondsInMinute) / millisecondsInDay,
  );

/** Calendar days in the business's time zone: a card moved at 23:50 is one day old at midnight. */
export const daysInStage = (enteredAt: number, now: number, timeZone: string): number =>
  Math.max(0, localDay(now, timeZone) - localDay(enteredAt, timeZone));
