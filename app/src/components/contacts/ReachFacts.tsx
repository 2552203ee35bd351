import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { copyText } from '../common/Copy';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FactRow } from './FactRow';

/** A contact's numbers and e-mail address, and whether they may be texted. */
export function ReachFacts({ contact }: { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const { phone, otherPhones, email, optOutBy } = contact;
  const copyable = (text: string): { value: string; trailing: ReactElement } => ({
    value: text,
    trailing: (
      <Touchable
        aria-label={t('contacts.copy', { text })}
        className="-mx-3 h-11 w-11 items-center justify-center rounded-full hover:bg-fill"
        onPress={() => void copyText(text)}
      >
        <Icon name="content-copy" size={16} color="quiet" />
      </Touchable>
    ),
  });
  return (
    <>
      {(phone ? [phone, ...otherPhones] : []).map(number => (
        <FactRow
          key={number}
          icon="phone-outline"
          label={t(number === phone ? 'contacts.phone' : 'contacts.otherPhone')}
          {...copyable(formatPhone(number, country))}
        />
      ))}
      {optOutBy && (
        <FactRow
          icon="message-off-outline"
          tone="warning"
          label={t('contacts.optedOut')}
          value={t(`contacts.optedOutBy.${optOutBy}`)}
        />
      )}
      {email ? (
        <FactRow icon="email-outline" label={t('contacts.email')} {...copyable(email)} />
      ) : null}
    </>
  );
}
