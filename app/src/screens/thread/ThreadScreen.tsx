import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContactColumn } from '../../components/thread/ContactColumn';
import { ThreadPane } from '../../components/thread/ThreadPane';
import { useLayout } from '../../hooks/useLayout';
import { goBack, openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';
import { tabBeneath } from '../../navigation/tabs';

export function ThreadScreen({
  route: { params },
  navigation,
}: ScreenProps<'Thread'>): ReactElement {
  const { isDesk, isWide } = useLayout();
  const isFocused = useIsFocused();

  // At a desk, a thread that lies straight over the inbox belongs beside its list.
  useEffect(() => {
    const stack = navigation.getState();
    if (!isDesk || !isFocused || stack.index !== 1 || tabBeneath(stack) !== 'Inbox') return;
    // On a cold start the navigator is still mounting, and would drop a move made now.
    const timer = setTimeout(() => openTab('Inbox', params));
    return () => clearTimeout(timer);
  }, [isDesk, isFocused, navigation, params]);

  return (
    <View className="flex-1 flex-row bg-white">
      <View className="flex-1">
        <ThreadPane key={params.threadId} {...params} onBack={goBack} />
      </View>
      {isWide && <ContactColumn threadId={params.threadId} />}
    </View>
  );
}
