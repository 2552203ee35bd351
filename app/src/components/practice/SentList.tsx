import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { PracticeOutboxItem } from '@home-care-crm/core/practice/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { formatRecent } from '../../i18n/formats';
import { AppText } from '../common/AppText';
import { CHANNEL_ICONS } from '../common/channelIcons';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

interface SentListProps {
  items: PracticeOutboxItem[];
  /** Opens the phone of whoever it was sent to. */
  onOpen: (item: PracticeOutboxItem) => void;
}

export function SentList({ items, onOpen }: SentListProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  if (items.length === 0) {
    return (
      <AppText color="secondary" className="p-4">
        {t('practice.nothingSent')}
      </AppText>
    );
  }
  return (
    <>
      {items.map(item => (
        <Touchable
          key={item.id}
          feel="row"
          className="flex-row items-center gap-3 px-4 py-2.5 hover:bg-page"
          onPress={() => onOpen(item)}
        >
          <IconDisc icon={CHANNEL_ICONS[item.channel].name} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <AppText variant="label" numberOfLines={1} className="flex-1">
                {t('practice.sentTo', { to: formatPhone(item.to, country) })}
              </AppText>
              <AppText variant="caption" color="secondary">
                {formatRecent(item.sentAt)}
              </AppText>
            </View>
            <AppText variant="small" color="secondary" numberOfLines={1}>
              {item.body}
            </AppText>
          </View>
        </Touchable>
      ))}
    </>
  );
}
