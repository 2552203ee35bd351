import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS, type ColorName } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  round: { face: 'rounded-full bg-fill hover:bg-line', ink: 'secondary' },
  tint: { face: 'rounded-full bg-tint-soft', ink: 'tint' },
  gradient: { face: 'rounded-full', ink: 'white' },
  bare: { face: 'rounded-full hover:bg-fill', ink: 'secondary' },
  /** With no ground even under the mouse, for a bar that is slimmer than its targets. */
  glyph: { face: 'rounded-full web:hover:!opacity-60', ink: 'secondary' },
  square: { face: 'rounded-xl bg-white hover:bg-fill', ink: 'secondary' },
  accent: { face: 'rounded-xl bg-accent hover:bg-tint', ink: 'white' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What screen readers say. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** A dot in the corner, such as for a filter that is on. Say so in the label too. */
  marked?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'round',
  color = VARIANTS[variant].ink,
  marked = false,
  className = '',
  ...touchable
}: IconButtonProps): ReactElement {
  const { disabled } = touchable;
  const isSquare = variant === 'square' || variant === 'accent';
  const isFilled = variant === 'gradient' || variant === 'accent';
  const face = disabled && isFilled ? VARIANTS[isSquare ? 'square' : 'round'] : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center ${face.face} ${className}`}
      style={isSquare ? SHADOWS.card : undefined}
      // Under a mouse, the browser shows the label as a tooltip.
      onHoverIn={({ currentTarget }) => Object.assign(currentTarget, { title: label })}
      {...touchable}
    >
      {variant === 'gradient' && !disabled && (
        <Gradient className="absolute inset-0 rounded-full" />
      )}
      <Icon name={icon} size={22} color={disabled ? 'edge' : color} />
      {marked && <View className="absolute right-1.5 top-1.5 h-2 w-2 rounded-full bg-primary" />}
    </Touchable>
  );
}
