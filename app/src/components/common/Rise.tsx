import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface RiseProps {
  distance?: number;
  style?: ViewStyle;
  children?: ReactNode;
}

/** An entrance: its children fade in and rise. */
export function Rise({ distance = 12, style, children }: RiseProps): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: 220, easing: Easing.out(Easing.cubic) }));
  }, [shown]);
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * distance }],
  }));
  return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
}
