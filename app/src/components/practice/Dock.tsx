import { CHANNELS, type Channel } from '@home-care-crm/core/conversations/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CHANNEL_ICONS } from '../common/channelIcons';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DockProps {
  open: Channel;
  onOpen: (channel: Channel) => void;
}

/** The phone's apps: one for each channel. */
export function Dock({ open, onOpen }: DockProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      aria-label={t('practice.apps')}
      className="mx-2 mb-2 flex-row rounded-3xl bg-fill p-1"
    >
      {CHANNELS.map(channel => {
        const { name, color } = CHANNEL_ICONS[channel];
        const selected = channel === open;
        return (
          <Touchable
            key={channel}
            role="tab"
            aria-selected={selected}
            aria-label={t(`common.channel.${channel}`)}
            className={`flex-1 items-center gap-1 rounded-[20px] pb-1 pt-2 ${selected ? 'bg-white' : ''}`}
            onPress={() => onOpen(channel)}
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-xl"
              style={{ backgroundColor: COLORS[color] }}
            >
              <Icon name={name} size={20} color="white" />
            </View>
            <AppText variant="caption" color={selected ? 'ink' : 'secondary'} numberOfLines={1}>
              {t(`common.channel.${channel}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
