import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Holds a route's place until its area supplies the screen. */
export function UnbuiltScreen(): ReactElement {
  return <View className="flex-1 bg-page" />;
}
