import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../theme/tokens';

/** `isDesk` has room for two panes, `isWide` for three. */
export function useLayout(): { isDesk: boolean; isWide: boolean } {
  const { width } = useWindowDimensions();
  return { isDesk: width >= BREAKPOINTS.desk, isWide: width >= BREAKPOINTS.wide };
}
