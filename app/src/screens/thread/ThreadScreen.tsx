import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContactPanel } from '../../components/contacts/ContactPanel';
import { ThreadPane } from '../../components/thread/ThreadPane';
import { useThread } from '../../hooks/thread/useThread';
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
  const contactId = useThread(params.threadId).data?.contactId;

  // At a desk, a thread that lies straight over the inbox belongs beside its list.
  useEffect(() => {
    const stack = navigation.getState();
    if (isDesk && isFocused && stack.index === 1 && tabBeneath(stack) === 'Inbox')
      openTab('Inbox', params);
  }, [isDesk, isFocused, navigation, params]);

  return (
    <View className="flex-1 flex-row bg-white">
      <View className="flex-1">
        <ThreadPane key={params.threadId} {...params} onBack={goBack} />
      </View>
      {isWide && contactId && (
        <View className="w-[296px] border-l border-line">
          <ContactPanel key={contactId} contactId={contactId} />
        </View>
      )}
    </View>
  );
}
