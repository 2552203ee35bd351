import type { CallFailure, CallOutcome } from '@home-care-crm/core/calls/types';
import type { Attachment, Direction } from '@home-care-crm/core/conversations/message';
import type { BusinessRecord, Flag, JsonText } from './values';

export interface CallRow extends BusinessRecord {
  threadId: string;
  direction: Direction;
  /** The other party's number, or null if they withheld it. */
  phone: string | null;
  outcome: CallOutcome | null;
  /** Of the conversation, or of the voicemail. */
  durationSec: number;
  userId: string | null;
  failure: CallFailure | null;
  /** The automatic text went out for this call. */
  textedBack: Flag;
  practice: Flag;
  startedAt: number;
  answeredAt: number | null;
  /** Null while it rings or is under way. */
  endedAt: number | null;
}

export interface CallSettingsRow {
  businessId: string;
  textBack: Flag;
  /** Null for the standard words, in the caller's language. */
  textBackBody: string | null;
  callsAbroad: Flag;
  greeting: JsonText<Attachment> | null;
  /** The contact under whom withheld numbers are logged. */
  withheldContactId: string | null;
}

export interface CallTables {
  calls: CallRow;
  callSettings: CallSettingsRow;
}
