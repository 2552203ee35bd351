import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { COMMAND_ICONS, type Command } from './commands';

const FAR_ENOUGH = 96;

interface SwipeableRowProps {
  enabled: boolean;
  toLeft: Command | undefined;
  toRight: Command | undefined;
  onCommand: (command: Command) => void;
  children: ReactNode;
}

/** Letting go far enough to one side runs that side's command. */
export function SwipeableRow({
  enabled,
  toLeft,
  toRight,
  onCommand,
  children,
}: SwipeableRowProps): ReactElement {
  const { t } = useTranslation();
  const shift = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const [side, setSide] = useState<'left' | 'right' | null>(null);
  const [armed, setArmed] = useState(false);
  const commandAt = (distance: number): Command | undefined => (distance < 0 ? toLeft : toRight);

  const swipe = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-10, 10])
    .onUpdate(({ translationX }) => {
      shift.set(commandAt(translationX) ? translationX : 0);
      setSide(translationX < 0 ? 'left' : 'right');
      setArmed(Math.abs(translationX) >= FAR_ENOUGH);
    })
    .onEnd(({ translationX }, finished) => {
      const command = commandAt(translationX);
      shift.set(withTiming(0, { duration: 160 }));
      setSide(null);
      if (finished && command && Math.abs(translationX) >= FAR_ENOUGH) onCommand(command);
    });

  const shown = side && (side === 'left' ? toLeft : toRight);
  const ground = side === 'left' ? 'bg-success' : 'bg-primary';
  const direction = side === 'left' ? 'flex-row-reverse' : 'flex-row';
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {shown && (
          <View
            className={`absolute inset-0 items-center gap-2 rounded-2xl px-5 ${direction} ${armed ? ground : 'bg-quiet'}`}
          >
            <Icon name={COMMAND_ICONS[shown]} size={24} color="white" />
            <AppText variant="label" color="white">
              {t(`inbox.action.${shown}`)}
            </AppText>
          </View>
        )}
        <Animated.View style={follow}>{children}</Animated.View>
        {/* Takes the release of a mouse, which would otherwise also click the row. */}
        {side && <View className="absolute inset-0" />}
      </View>
    </GestureDetector>
  );
}
