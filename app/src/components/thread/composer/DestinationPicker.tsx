import { REPLY_BLOCKS } from '@home-care-crm/core/conversations/replyTargets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { focusComposer } from '../../../hooks/thread/composerFocus';
import type { ComposerState } from '../../../hooks/thread/useComposer';
import { useAccount } from '../../../hooks/useAccount';
import { say } from '../../../i18n/language';
import { TONES } from '../../../theme/tones';
import { AppText } from '../../common/AppText';
import { CHANNEL_ICONS } from '../../common/channelIcons';
import { Icon } from '../../common/Icon';
import { SelectSheet, type Choice } from '../../common/Select';
import { Touchable } from '../../common/Touchable';
import { addressOf, channelNameOf } from './targetWords';

const NOTE = -1;

export function DestinationPicker({ composer }: { composer: ComposerState }): ReactElement {
  const { targets, target, isNote } = composer;
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const [open, setOpen] = useState(false);
  const { color, ground } = TONES[isNote ? 'warning' : 'tint'];
  const channelName = target ? channelNameOf(target) : t('common.choose');
  const label = isNote ? t('thread.note') : channelName;

  const choices = (): Choice<number>[] => [
    ...targets.map((own, index) => ({
      value: index,
      icon: CHANNEL_ICONS[own.channel].name,
      tone: own.block ? ('neutral' as const) : undefined,
      label: channelNameOf(own),
      hint: own.block ? say(REPLY_BLOCKS[own.block]) : addressOf(own, country),
    })),
    {
      value: NOTE,
      icon: 'lock',
      tone: 'warning',
      label: t('thread.note'),
      hint: t('thread.to.staff'),
    },
  ];

  return (
    <>
      <Touchable
        aria-label={t('thread.sendAsNow', { channel: label })}
        className="min-h-11 shrink justify-center rounded-full"
        onPress={() => setOpen(true)}
      >
        <View
          className={`min-h-8 flex-row items-center gap-1 rounded-full pl-2.5 pr-1.5 ${ground}`}
        >
          <Icon
            name={isNote ? 'lock' : CHANNEL_ICONS[target?.channel ?? 'sms'].name}
            size={16}
            color={color}
          />
          <AppText variant="label" color={color} numberOfLines={1} className="shrink">
            {label}
          </AppText>
          <Icon name="chevron-down" size={16} color={color} />
        </View>
      </Touchable>
      {open && (
        <SelectSheet
          visible
          title={t('thread.sendAs')}
          choices={choices()}
          value={isNote ? NOTE : target && targets.indexOf(target)}
          onChange={index => focusComposer(targets[index] ?? 'note')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
