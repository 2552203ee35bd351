import type { Language } from '../common/language';
import type { IsoTime } from '../common/types';

export const CONTACT_TYPES = ['client', 'caregiver', 'other'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

/** Staff can lift their own opt-out, never one that the contact texted. */
export type OptOutAuthor = 'contact' | 'staff';

export interface Contact {
  id: string;
  businessId: string;
  threadId: string;
  name: string;
  /** False while the contact is named after their number. */
  named: boolean;
  /** The main number, in E.164. */
  phone: string | null;
  email: string | null;
  type: ContactType;
  tags: string[];
  smsOptOut: boolean;
  optOutBy: OptOutAuthor | null;
  language: Language;
  practice: boolean;
  createdAt: IsoTime;
}

export type IdentityKind = 'phone' | 'chat' | 'social' | 'review';

/** One way in which a contact is known: a number, or the id that a chat or a site gives. */
export interface Identity {
  id: string;
  kind: IdentityKind;
  address: string;
  /** The site's name, such as Facebook. */
  sourceName: string | null;
  displayName: string | null;
}

export interface ContactDetail extends Contact {
  /** In E.164. */
  otherPhones: string[];
  /** Their chats, social accounts and review profiles. */
  accounts: Identity[];
}
