import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { COLORS, SHADOWS, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Gradient, GradientOutline } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  primary: 'white',
  outline: 'primary',
  tint: 'tint',
  danger: 'white',
  link: 'primary',
  quiet: 'secondary',
} satisfies Record<string, ColorName>;
type Variant = keyof typeof INK;

const SIZES = {
  large: { box: 'min-h-[52px] px-6', inner: 'min-h-12 px-[22px]' },
  medium: { box: 'min-h-11 px-5', inner: 'min-h-10 px-[18px]' },
  small: { box: 'min-h-8 px-3', inner: 'min-h-7 px-2.5' },
};
type Size = keyof typeof SIZES;

const CONTENT = 'flex-row items-center justify-center gap-1.5 py-1';
const GROUNDS = { tint: 'bg-tint-soft', danger: 'bg-danger', quiet: 'bg-fill' };

interface FaceProps {
  variant: Variant;
  size: Size;
  children: ReactNode;
}

function Face({ variant, size, children }: FaceProps): ReactElement {
  const box = `${CONTENT} rounded-full ${SIZES[size].box}`;
  switch (variant) {
    case 'primary':
      return (
        <Gradient className={box} style={SHADOWS.button}>
          {children}
        </Gradient>
      );
    case 'outline':
      return (
        <GradientOutline radius={26} className={`${CONTENT} ${SIZES[size].inner}`}>
          {children}
        </GradientOutline>
      );
    case 'link':
      return <View className={CONTENT}>{children}</View>;
    default:
      return <View className={`${box} ${GROUNDS[variant]}`}>{children}</View>;
  }
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  /** A small one is drawn 32 high inside a 44 pt target. */
  size?: Size;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = variant === 'link' || variant === 'tint' ? 'small' : 'large',
  icon,
  busy = false,
  disabled,
  className = '',
  ...touchable
}: ButtonProps): ReactElement {
  const face = disabled && variant !== 'link' ? 'quiet' : variant;
  const ink = disabled ? 'quiet' : INK[face];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-11 min-w-11 justify-center rounded-full ${className}`}
      {...touchable}
    >
      <Face variant={face} size={size}>
        {busy && <ActivityIndicator aria-hidden size="small" color={COLORS[ink]} />}
        {icon && !busy && <Icon name={icon} size={size === 'small' ? 16 : 18} color={ink} />}
        <AppText
          variant={size === 'small' ? 'label' : 'strong'}
          color={ink}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </Face>
    </Touchable>
  );
}
