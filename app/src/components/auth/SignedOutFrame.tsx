import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Rise } from '../common/Rise';
import { Waves } from './Waves';

interface SignedOutFrameProps {
  title: string;
  hint?: string;
  /** In place of the brand mark. */
  emblem?: ReactNode;
  children: ReactNode;
}

export function SignedOutFrame({
  title,
  hint,
  emblem = <BrandMark size={72} />,
  children,
}: SignedOutFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-white">
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Waves edge="top" />
        <Waves edge="bottom" />
        <View
          className="w-full max-w-md grow justify-center self-center px-6"
          style={{ paddingTop: Math.max(top, 104), paddingBottom: Math.max(bottom, 96) }}
        >
          <Rise>
            <View className="items-center gap-1.5 pb-7">
              {emblem}
              <AppText variant="display" level={1} className="pt-4 text-center">
                {title}
              </AppText>
              <AppText color="secondary" className="text-center">
                {hint}
              </AppText>
            </View>
            <View className="gap-4">{children}</View>
          </Rise>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
