import type { Language } from '../common/language';
import type { IsoTime } from '../common/types';

export const ROLES = ['admin', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** What carries the business number's texts. */
export type TextLine = 'practice' | 'carrier' | 'connector';

export interface Business {
  id: string;
  name: string;
  timeZone: string;
  /** ISO 3166 code, for reading phone numbers typed without one. */
  country: string;
  businessNumber: string | null;
  line: TextLine | null;
  reviewLink: string | null;
  createdAt: IsoTime;
}

export interface User {
  id: string;
  businessId: string;
  email: string;
  displayName: string;
  role: Role;
  /** The push address that this person registered last. */
  pushToken: string | null;
  /** Null follows the device. */
  language: Language | null;
}

export interface Account {
  user: User;
  business: Business;
}

export interface SignedIn extends Account {
  accessToken: string;
  /** Left out in cookie mode. */
  refreshToken?: string;
}

export interface OneTimeLink {
  token: string;
  url: string;
  expiresAt: IsoTime;
}

export interface StaffInvite {
  id: string;
  email: string;
  role: Role;
  expiresAt: IsoTime;
}

/** What an invitation or reset link is for, shown before it is used. */
export interface LinkPreview {
  email: string;
  businessName: string;
}
