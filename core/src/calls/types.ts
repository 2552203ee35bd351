import type { IsoTime } from '../common/types';

export type CallOutcome = 'answered' | 'missed' | 'voicemail';

export interface Call {
  id: string;
  threadId: string;
  direction: 'in' | 'out';
  /** Null while it rings. */
  outcome: CallOutcome | null;
  durationSec: number;
  userId: string | null;
  startedAt: IsoTime;
}
