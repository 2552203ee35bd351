import { openScreen } from '../../navigation/navigate';

/** Calls a contact, or a number, from the business number. */
export function usePlaceCall(): (to: { contactId?: string; phone?: string }) => void {
  return ({ phone }) => openScreen('Dialer', { phone });
}
