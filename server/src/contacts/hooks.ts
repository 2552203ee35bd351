import type { ContactRow } from '../platform/database/tables/contacts';
import { defineHook } from '../platform/hooks';

/** Announced after their identities are stored. An import announces many at once. */
export const contactsCreated = defineHook<ContactRow[]>();

/** Also announced when only its identities changed. */
export const contactChanged = defineHook<{ before: ContactRow; after: ContactRow }>();

/** Announced while the contact is still there; its rows then go by cascade. */
export const contactDeleting = defineHook<ContactRow>();

/** Each subject moves its own records to `kept`, before `folded` is deleted. */
export const contactsMerging = defineHook<{ kept: ContactRow; folded: ContactRow }>();

/** The identity and its messages have just moved from one contact to a new one. */
export const identitySplit = defineHook<{ from: ContactRow; to: ContactRow; identityId: string }>();
