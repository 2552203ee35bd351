import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { GRADIENTS } from '../../theme/tokens';

const SHAPES = {
  top: [
    'M0 0H390V92C330 122 270 124 200 112S70 118 0 174Z',
    'M0 0H390V56C330 82 270 84 200 72S70 76 0 128Z',
  ],
  bottom: [
    'M0 174H390V54C320 104 260 100 190 90S60 84 0 110Z',
    'M0 174H390V88C320 136 260 134 190 124S60 116 0 140Z',
  ],
};

export function Waves({ edge }: { edge: keyof typeof SHAPES }): ReactElement {
  const id = useId();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`absolute inset-x-0 h-[150px] ${edge === 'top' ? 'top-0' : 'bottom-0'}`}
    >
      <Svg width="100%" height="100%" viewBox="0 0 390 174" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={0} stopColor={GRADIENTS.signature[0]} />
            <Stop offset={1} stopColor={GRADIENTS.signature[1]} />
          </LinearGradient>
        </Defs>
        {SHAPES[edge].map(shape => (
          <Path key={shape} d={shape} fill={`url(#${id})`} opacity={0.12} />
        ))}
      </Svg>
    </View>
  );
}
