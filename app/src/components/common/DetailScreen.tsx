import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const COLUMN = 'w-full max-w-2xl self-center';

interface DetailScreenProps extends ScreenHeaderProps {
  /** Stays under the header: a search field, chips. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  /** False when the children are a list, which brings its own scrolling and gutters. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of a screen that was opened from another. */
export function DetailScreen({
  toolbar,
  footer,
  scroll = true,
  children,
  ...header
}: DetailScreenProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: footer ? 0 : bottom }}>
      <ScreenHeader onBack={() => navigation.goBack()} {...header} />
      {toolbar && <View className={`${COLUMN} gap-2 px-4 pt-3`}>{toolbar}</View>}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? 112 : 32}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={`${COLUMN} grow gap-4 p-4`}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={`${COLUMN} flex-1 ${toolbar ? 'pt-2' : 'pt-4'}`}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="border-t border-line bg-white" style={{ paddingBottom: bottom }}>
            <View className={`${COLUMN} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
