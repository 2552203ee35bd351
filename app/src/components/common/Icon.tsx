import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { COLORS, type ColorName } from '../../theme/tokens';
import { MaterialDesignIcons } from './iconSet';

/** Write a name whole and in quotes: the web build keeps only the icons that it finds so. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or words beside it carry the meaning. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={COLORS[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
