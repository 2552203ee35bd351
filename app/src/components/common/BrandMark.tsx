import type { ReactElement } from 'react';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

export function BrandMark({ size = 44 }: { size?: number }): ReactElement {
  return (
    <Gradient
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name="home-heart" size={Math.round(size * 0.62)} color="white" />
    </Gradient>
  );
}
