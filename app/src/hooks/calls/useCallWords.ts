import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { formatPhone } from '@home-care-crm/core/contacts/phone';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../useAccount';
import { useNow } from '../useNow';

/** Who is on the other end, and their number where the name is not just that. */
export function useOtherParty({ contactName, phone }: LoggedCall): {
  name: string;
  number: string | null;
} {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  if (phone === null) return { name: t('calls.withheld'), number: null };
  const number = formatPhone(phone, country);
  const isNamed = contactName !== phone && contactName !== number;
  return isNamed ? { name: contactName, number } : { name: number, number: null };
}

/** "4:07", ticking. */
export function useStopwatch(since: string | number | null): string {
  const now = useNow(500);
  const seconds = Math.max(0, Math.floor((now - new Date(since ?? now).getTime()) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Ringing…", or how long it has lasted. */
export function useProgress({ answeredAt }: LoggedCall): string {
  const { t } = useTranslation();
  const elapsed = useStopwatch(answeredAt);
  return answeredAt ? elapsed : t('calls.ringing');
}
