import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../../theme/tones';
import type { IconName } from '../../common/Icon';
import { IconDisc } from '../../common/IconDisc';

interface ItemCardProps {
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

/** The frame of a call or a review: a disc where an avatar would be, and a small card. */
export function ItemCard({ icon, tone, children }: ItemCardProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-4 py-2 desk:px-5">
      <View className="pt-1">
        <IconDisc icon={icon} tone={tone} size={32} />
      </View>
      <View className="max-w-xl flex-1 gap-0.5 rounded-xl border border-line px-3 py-2">
        {children}
      </View>
    </View>
  );
}
