import type { Contact } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnknownNumber, LEAD_TYPES, useThreadActions } from '../../hooks/inbox/useThreadActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** Over the thread of an unknown number: one tap says what kind of lead it is. */
export function LeadPrompt({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const { makeLead } = useThreadActions();
  if (!isUnknownNumber(contact)) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 border-b border-line bg-white px-4 desk:px-5">
      <AppText variant="small" color="secondary" className="grow py-1">
        {t('inbox.lead.ask')}
      </AppText>
      <View className="shrink flex-row flex-wrap gap-x-2">
        {LEAD_TYPES.map(type => (
          <Button
            key={type}
            variant="tint"

            label={t(`inbox.action.${type}`)}
            onPress={() => makeLead(contact, type)}
          />
        ))}
      </View>
    </View>
  );
}
