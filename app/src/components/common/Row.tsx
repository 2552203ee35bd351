import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A second line. */
  hint?: string;
  /** Stands at the right, before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon disc, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron; null for nothing. Put a button here only if the row has no `onPress`. */
  trailing?: ReactNode;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

/** A line of a settings card, a sheet or a list. */
export function Row({
  label,
  hint,
  value,
  icon,
  tone,
  leading = icon && <IconDisc icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && (
    <View className="-ml-2 -mr-1">
      <Icon name="chevron-right" color="quiet" />
    </View>
  ),
  ...touchable
}: RowProps): ReactElement {
  const ink = tone === 'danger' ? 'danger' : 'ink';
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText color={touchable.disabled ? 'quiet' : ink}>{label}</AppText>
        {hint ? (
          <AppText variant="small" color="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="small" color="secondary" numberOfLines={1} className="max-w-[45%]">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Touchable
      feel="row"
      className={`${LAYOUT} hover:bg-page web:!-outline-offset-2`}
      onPress={onPress}
      {...touchable}
    >
      {content}
    </Touchable>
  );
}
