import type { Contact } from '@home-care-crm/core/contacts/types';
import { firstNameOf } from '@home-care-crm/core/texting/template';
import { useContactName } from '../../../hooks/useContactName';

/** A first name, as family would say it; else the number. */
export function useShortName(): (contact: Contact) => string {
  const nameOf = useContactName();
  return contact => {
    const [first, whole] = [firstNameOf(contact), nameOf(contact)];
    return first && whole.includes(first) ? first : whole;
  };
}
