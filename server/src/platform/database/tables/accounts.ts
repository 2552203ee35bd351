import type { Role, TextLine } from '@home-care-crm/core/accounts/types';
import type { Language } from '@home-care-crm/core/common/language';
import type { BusinessRecord } from './values';

export interface BusinessRow {
  id: string;
  name: string;
  timeZone: string;
  country: string;
  businessNumber: string | null;
  line: TextLine | null;
  reviewLink: string | null;
  /** The sequence number of its latest event. */
  eventSeq: number;
  /** When its number may send the next invitation or campaign text. */
  nextPacedAt: number;
  createdAt: number;
}

export interface UserRow extends BusinessRecord {
  email: string;
  displayName: string;
  role: Role;
  passwordHash: string;
  pushToken: string | null;
  language: Language | null;
  createdAt: number;
}

/** One sign-in on one device. */
export interface SessionRow extends BusinessRecord {
  userId: string;
  /** Counts refreshes; both tokens name the generation that they belong to. */
  generation: number;
  /** When this generation was first used, which shows that the device received it. */
  confirmedAt: number | null;
  expiresAt: number;
}

export interface OneTimeLinkRow extends BusinessRecord {
  tokenDigest: string;
  email: string;
  role: Role;
  /** Set on a password reset, null on an invitation. */
  userId: string | null;
  /** The admin who made it; null for the operator's command. */
  issuedBy: string | null;
  expiresAt: number;
}

export interface AccountTables {
  businesses: BusinessRow;
  users: UserRow;
  sessions: SessionRow;
  oneTimeLinks: OneTimeLinkRow;
}
