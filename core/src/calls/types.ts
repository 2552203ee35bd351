import type { IsoTime } from '../common/types';

export type CallOutcome = 'answered' | 'missed' | 'voicemail';

export interface Call {
  id: string;
  threadId: string;
  direction: 'in' | 'out';
  /** Null while it rings. An outgoing call that nobody took is `missed`. */
  outcome: CallOutcome | null;
  durationSec: number;
  userId: string | null;
  startedAt: IsoTime;
}

/** Why a call ended when neither side chose to end it. */
export type CallFailure = 'busy' | 'bad_number' | 'line_failed' | 'dropped';

/** A call with all that the call log and the call screens show. */
export interface LoggedCall extends Call {
  /** The other party's number, or null if they withheld it. */
  phone: string | null;
  contactId: string;
  contactName: string;
  userName: string | null;
  answeredAt: IsoTime | null;
  endedAt: IsoTime | null;
  failure: CallFailure | null;
  practice: boolean;
}
