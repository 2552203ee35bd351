import { object, string } from 'yup';
import { idField } from '../common/fields';
import type { IsoTime } from '../common/types';
import type { LastMessage } from '../conversations/thread';
import type { Contact } from './types';

/** What one person can be to another, and what that makes the other. */
export const COUNTERPARTS = {
  daughter: 'parent',
  son: 'parent',
  spouse: 'spouse',
  mother: 'child',
  father: 'child',
  sister: 'sibling',
  brother: 'sibling',
  grandchild: 'grandparent',
  relative: 'relative',
  friend: 'friend',
  guardian: 'ward',
  caregiver: 'client',
  caseManager: 'client',
  sharesNumber: 'sharesNumber',
} as const;

export type Relation = keyof typeof COUNTERPARTS;
export type CircleRole = Relation | (typeof COUNTERPARTS)[Relation];
export const RELATIONS = Object.keys(COUNTERPARTS) as Relation[];

/** They serve several families, who are not one circle. */
export const WORKING_RELATIONS: Relation[] = ['caregiver', 'caseManager'];

export interface CircleMember {
  contact: Contact;
  /** What the member is to `via`, or else to the circle's owner. */
  role: CircleRole;
  /** The person whom both are linked to, when they are not linked to each other. */
  via: Contact | null;
  /** What the circle's owner is to the member. Null when there is a `via`. */
  ownerRole: CircleRole | null;
  lastMessage: LastMessage | null;
  lastMessageAt: IsoTime;
}

/** The contact in the path is the `relation` of `otherId`. */
export const linkSchema = object({
  otherId: idField().required(),
  relation: string().oneOf(RELATIONS).required(),
});
