import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GRADIENTS } from '../../theme/tokens';

cssInterop(LinearGradient, { className: 'style' });

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface GradientProps extends ViewProps {
  kind?: keyof typeof GRADIENTS;
}

export function Gradient({ kind = 'solid', ...view }: GradientProps): ReactElement {
  return <LinearGradient colors={GRADIENTS[kind]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...view} />;
}

interface GradientOutlineProps extends ViewProps {
  radius?: number;
}

/** A white box inside a 2 px gradient line. `className` styles the inside. */
export function GradientOutline({
  radius = 16,
  className = '',
  style,
  ...view
}: GradientOutlineProps): ReactElement {
  return (
    <Gradient kind="signature" style={[{ borderRadius: radius, padding: 2 }, style]}>
      <View className={`bg-white ${className}`} style={{ borderRadius: radius - 2 }} {...view} />
    </Gradient>
  );
}
