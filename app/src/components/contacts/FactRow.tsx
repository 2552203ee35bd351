import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

const LAYOUT = 'min-h-11 flex-row items-center gap-3';

interface FactRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  onPress?: () => void;
  /** A button, for a row that has no `onPress`. */
  trailing?: ReactNode;
}

/** One thing known about a person: a small label over its value. It has no gutters. */
export function FactRow({
  icon,
  tone,
  label,
  value,
  onPress,
  trailing,
}: FactRowProps): ReactElement {
  const fact = (
    <>
      <IconDisc icon={icon} tone={tone} size={32} />
      <View className="flex-1 py-1">
        <AppText variant="caption" color="quiet" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="small" selectable={!onPress}>
          {value}
        </AppText>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View className={LAYOUT}>
        {fact}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable feel="row" aria-label={`${label}: ${value}`} className={LAYOUT} onPress={onPress}>
      {fact}
      <Icon name="chevron-right" size={20} color="quiet" />
    </Touchable>
  );
}
