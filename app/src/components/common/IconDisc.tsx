import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../../theme/tones';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'tint', size = 36 }: IconDiscProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].color} />
    </View>
  );
}
