import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { stiffness: 500, damping: 30, mass: 0.6 };
const PRESSED_SCALE = { button: 0.95, card: 0.98, row: 1 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  feel?: keyof typeof PRESSED_SCALE;
  style?: ViewStyle;
  children?: ReactNode;
  onPress?: () => void;
}

// NativeWind reads `className` only on React Native's own components, so it is handed inwards.
function ClassedPressable(props: PressableProps & { ref?: Ref<View> }): ReactElement {
  return <Pressable {...props} />;
}
const SpringPressable = Animated.createAnimatedComponent(ClassedPressable);

/** Browsers press a button with the space bar, but not a checkbox, switch or radio drawn by hand. */
function spaceBarProps({ role, disabled, onPress }: TouchableProps): object {
  if (!role || role === 'button' || role === 'link' || disabled) return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
}

/** Everything that can be pressed is one of these. */
export function Touchable({
  feel = 'button',
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressable
}: TouchableProps): ReactElement {
  const depth = useSharedValue(0);
  const shrink = 1 - PRESSED_SCALE[feel];
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.2,
    transform: [{ scale: 1 - depth.get() * shrink }],
  }));

  return (
    <SpringPressable
      role="button"
      {...spaceBarProps({ ...pressable, onPress })}
      {...pressable}
      style={[style, pressed]}
      onPress={() => onPress?.()}
      onPressIn={event => {
        depth.set(withSpring(1, SPRING));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        depth.set(withSpring(0, SPRING));
        onPressOut?.(event);
      }}
    />
  );
}
