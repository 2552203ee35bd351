import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { useAccount } from './useAccount';

/** A contact's name, or their number as people in the business's country write it. */
export function useContactName(): (contact: Pick<Contact, 'name' | 'named' | 'phone'>) => string {
  const { country } = useAccount().business;
  return ({ named, name, phone }) => (named || !phone ? name : formatPhone(phone, country));
}
