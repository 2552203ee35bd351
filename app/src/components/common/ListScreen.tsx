import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';

interface ListScreenProps {
  title: string;
  /** Square buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays under the title: a search field, chips, notices. */
  toolbar?: ReactNode;
  /** Takes a desk's whole width, as a board does. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** The frame of a tab. Its children bring their own scrolling and gutters. */
export function ListScreen({
  title,
  actions,
  toolbar,
  fullWidth = false,
  children,
}: ListScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 items-center bg-page" style={{ paddingTop: top }}>
      <View className={`w-full flex-1 ${fullWidth ? '' : 'max-w-3xl'}`}>
        <View className="min-h-[68px] flex-row items-center gap-2 px-4 pb-2.5 pt-3.5">
          <AppText variant="display" level={1} numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {actions}
        </View>
        {toolbar && <View className="gap-2 px-4 pb-2">{toolbar}</View>}
        {children}
      </View>
    </View>
  );
}
