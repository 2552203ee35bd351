import { boolean, object, type InferType } from 'yup';
import { idField } from '../common/fields';

/** What a device says of itself: the thread that it shows, if any. */
export const presenceReportSchema = object({
  threadId: idField().nullable().defined(),
  typing: boolean().required(),
});

export type PresenceReport = InferType<typeof presenceReportSchema>;

/** What the others who show that thread are told. It is never stored, and has no `seq`. */
export interface ThreadPresence {
  threadId: string;
  userId: string;
  /** One person may have the thread open on two devices. */
  connectionId: string;
  /** Grows with each of a connection's reports, which can overtake each other between servers. */
  order: number;
  /** `arrived` asks those who were there first to report again. */
  activity: 'arrived' | 'viewing' | 'typing' | 'left';
}

export const PRESENCE_REPEAT_MS = 20_000;
