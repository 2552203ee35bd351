import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { COLORS, type ColorName } from '../../theme/tokens';

const WEIGHTS = { medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { size: 'text-3xl tracking-tight', weight: 'bold' },
  title: { size: 'text-2xl tracking-tight', weight: 'bold' },
  heading: { size: 'text-xl tracking-tight', weight: 'bold' },
  subheading: { size: 'text-lg', weight: 'semibold' },
  strong: { size: 'text-base leading-[1.375rem]', weight: 'semibold' },
  body: { size: 'text-base leading-[1.375rem]', weight: 'medium' },
  label: { size: 'text-sm', weight: 'semibold' },
  small: { size: 'text-sm', weight: 'medium' },
  caption: { size: 'text-xs', weight: 'medium' },
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: keyof typeof WEIGHTS;
  /** Makes it a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  weight = VARIANTS[variant].weight,
  level,
  className = '',
  style,
  ...text
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      role={level && 'heading'}
      aria-level={level}
      className={`${VARIANTS[variant].size} ${WEIGHTS[weight]} ${className}`}
      style={[{ color: COLORS[color] }, style]}
      {...text}
    />
  );
}
