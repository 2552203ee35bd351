import { daysInStage } from '@home-care-crm/core/pipelines/daysInStage';
import type { Opportunity } from '@home-care-crm/core/pipelines/types';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formats';
import { useAccount } from '../useAccount';
import { useContactName } from '../useContactName';
import { useNow } from '../useNow';

/** Elsewhere an amount is shown with no sign, rather than with a wrong one. */
const DOLLAR_COUNTRIES = ['US', 'PR', 'CA', 'AU', 'NZ', 'MX'];

export function useMoney(): (amount: number) => string {
  const sign = DOLLAR_COUNTRIES.includes(useAccount().business.country) ? '$' : '';
  return amount =>
    sign + formatNumber(amount, { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2 });
}

/** Days are counted here as well as on the server, so that a board left open turns over at midnight. */
export function useCardWords(card: Opportunity): { name: string; value?: string; days: string } {
  const { t } = useTranslation();
  const { timeZone } = useAccount().business;
  const nameOf = useContactName();
  const money = useMoney();
  const count = daysInStage(Date.parse(card.stageEnteredAt), useNow(), timeZone);
  return {
    name: nameOf(card.contact),
    value: card.value === null ? undefined : money(card.value),
    days: t('pipelines.days', { count }),
  };
}
