import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable, type TouchableProps } from '../common/Touchable';

const LOOKS = {
  plain: { ground: 'bg-fill', ink: 'secondary' },
  on: { ground: 'bg-primary', ink: 'white' },
  start: { ground: 'bg-success', ink: 'white' },
  end: { ground: 'bg-danger', ink: 'white' },
} as const;

interface CallButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  look?: keyof typeof LOOKS;
}

/** A round button over its name, as on a phone's call screen. */
export function CallButton({
  icon,
  label,
  look = 'plain',
  ...touchable
}: CallButtonProps): ReactElement {
  const { ground, ink } = LOOKS[touchable.disabled ? 'plain' : look];
  return (
    <Touchable className="min-w-[76px] shrink items-center gap-1 rounded-2xl" {...touchable}>
      <View className={`h-14 w-14 items-center justify-center rounded-full ${ground}`}>
        <Icon name={icon} size={26} color={touchable.disabled ? 'edge' : ink} />
      </View>
      <AppText variant="caption" color="secondary" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
