import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { InboxPane } from '../../components/inbox/InboxPane';
import { ContactColumn } from '../../components/thread/ContactColumn';
import { ThreadPane } from '../../components/thread/ThreadPane';
import { useLayout } from '../../hooks/useLayout';
import { openThread } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';

export function InboxScreen({ route, navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const { isDesk, isWide } = useLayout();
  const isFocused = useIsFocused();
  const { threadId, messageId, compose } = route.params ?? {};

  // A desk's address opened on a phone, or a window made narrow: the thread gets its own screen.
  useEffect(() => {
    if (isDesk || !threadId || !isFocused) return;
    // On a cold start the navigators above this screen are ready only after this effect.
    const timer = setTimeout(() => {
      navigation.setParams({ threadId: undefined, messageId: undefined, compose: undefined });
      openThread({ threadId, messageId, compose });
    });
    return () => clearTimeout(timer);
  }, [isDesk, isFocused, threadId, messageId, compose, navigation]);

  return (
    <View className="flex-1 flex-row">
      <View className={isDesk ? 'w-[376px] border-r border-line' : 'flex-1'}>
        <InboxPane openId={isDesk ? threadId : undefined} />
      </View>
      {isDesk && (
        <View className="flex-1 bg-white">
          {threadId ? (
            <ThreadPane
              key={threadId}
              threadId={threadId}
              messageId={messageId}
              compose={compose}
            />
          ) : (
            <EmptyState
              icon="forum-outline"
              title={t('inbox.empty.pane')}
              hint={t('inbox.empty.paneHint')}
            />
          )}
        </View>
      )}
      {isWide && threadId && <ContactColumn threadId={threadId} />}
    </View>
  );
}
