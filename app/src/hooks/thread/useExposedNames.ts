import type { Contact } from '@home-care-crm/core/contacts/types';
import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import { namesIn } from '@home-care-crm/core/conversations/publicReply';
import { useCircle } from '../contacts/useCircle';
import type { ComposerState } from './useComposer';

/** The names of the person and their family that a public reply would give away. */
export function useExposedNames(contact: Contact, { target, draft }: ComposerState): string[] {
  const { data: circle = [] } = useCircle(contact.id);
  if (!target || !CHANNEL_TRAITS[target.channel].isPublic) return [];
  // Thanking a caregiver by name gives nobody away.
  const family = circle.map(member => member.contact).filter(({ type }) => type !== 'caregiver');
  return namesIn(
    draft.body,
    [contact, ...family].map(({ name }) => name),
  );
}
