import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { copyText } from '../common/Copy';
import { IconButton } from '../common/IconButton';
import { FactRow } from './FactRow';

/** A contact's numbers and e-mail address, and whether they may be texted. */
export function ReachFacts({ contact }: { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const { phone, otherPhones, email, optOutBy } = contact;
  const copyable = (text: string): { value: string; trailing: ReactElement } => ({
    value: text,
    trailing: (
      <IconButton
        variant="glyph"
        icon="content-copy"
        color="quiet"
        label={t('contacts.copy', { text })}
        className="-mx-3"
        onPress={() => void copyText(text)}
      />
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
