import type { Contact } from '@home-care-crm/core/contacts/types';
import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import { namesIn } from '@home-care-crm/core/conversations/publicReply';
import type { ComposerState } from './useComposer';

/** The names of the person and their family that a public reply would give away. */
export function useExposedNames(contact: Contact, { target, draft }: ComposerState): string[] {
  if (!target || !CHANNEL_TRAITS[target.channel].isPublic) return [];
  return namesIn(draft.body, [contact.name]);
}
