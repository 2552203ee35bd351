import type { Contact } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '../../hooks/useContactName';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ContactTypePill, Pill } from '../common/Pill';

export function ContactHeading({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const name = useContactName()(contact);
  return (
    <View className="items-center gap-1.5">
      <Avatar name={name} size={64} />
      <AppText variant="subheading" level={2} className="max-w-full text-center">
        {name}
      </AppText>
      <View className="max-w-full flex-row flex-wrap justify-center gap-1">
        <ContactTypePill type={contact.type} />
        {contact.tags.map(tag => (
          <Pill key={tag} label={tag} />
        ))}
        <Pill label={t(`common.language.${contact.language}`)} />
        {contact.practice && <Pill label={t('contacts.practice')} tone="info" />}
      </View>
    </View>
  );
}
