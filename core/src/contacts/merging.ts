import { object } from 'yup';
import { idField } from '../common/fields';
import type { Contact, ContactDetail } from './types';

/** Someone who may be the same person. Only staff can decide that they are. */
export interface Match {
  contact: Contact;
  reason: 'phone' | 'email' | 'name';
  /** Which of the two is the established record, and so the one to keep. */
  keepId: string;
}

export interface MergePreview {
  result: ContactDetail;
  other: Contact;
  messages: number;
  notes: number;
  /** A contact has one e-mail address, so a second is kept in a note. */
  spareEmail: string | null;
}

export const mergeSchema = object({ otherId: idField().required() });
export const splitSchema = object({ identityId: idField().required() });
