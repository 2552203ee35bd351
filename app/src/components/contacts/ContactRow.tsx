import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useContactName } from '../../hooks/useContactName';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ContactTypePill, Pill } from '../common/Pill';
import { Row } from '../common/Row';

const TAGS_SHOWN = 2;

interface ContactRowProps {
  contact: Contact;
  /** There is room for the e-mail address and tags too. */
  roomy?: boolean;
  onChoose: (contact: Contact) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  roomy,
  onChoose,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const name = useContactName()(contact);
  const { named, phone, email, type, tags, smsOptOut } = contact;
  const reach = [named && phone && formatPhone(phone, country), (roomy || !phone) && email];
  const hint = reach.filter(Boolean).join(' · ') || (phone ? undefined : t('contacts.noPhone'));
  const spoken = [name, hint, t(`common.contactType.${type}`), smsOptOut && t('contacts.optedOut')];
  return (
    <Row
      label={name}
      hint={hint}
      aria-label={spoken.filter(Boolean).join(', ')}
      leading={<Avatar name={name} size={40} />}
      trailing={
        <View className="max-w-[45%] flex-row items-center gap-1.5">
          {smsOptOut && <Icon name="message-off-outline" size={16} color="warning" />}
          {roomy && tags.slice(0, TAGS_SHOWN).map(tag => <Pill key={tag} label={tag} />)}
          {type !== 'other' && <ContactTypePill type={type} />}
        </View>
      }
      onPress={() => onChoose(contact)}
    />
  );
});
