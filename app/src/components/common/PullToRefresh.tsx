import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { COLORS } from '../../theme/tokens';

/** A list's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  return <RefreshControl tintColor={COLORS.primary} colors={[COLORS.primary]} {...props} />;
}
