import type { CallOutcome } from '@home-care-crm/core/calls/types';
import type { Direction } from '@home-care-crm/core/conversations/message';
import type { BusinessRecord, Flag } from './values';

export interface CallRow extends BusinessRecord {
  threadId: string;
  direction: Direction;
  outcome: CallOutcome | null;
  durationSec: number;
  userId: string | null;
  practice: Flag;
  startedAt: number;
}

export interface CallTables {
  calls: CallRow;
}
