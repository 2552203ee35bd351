import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThread } from '../../hooks/thread/useThread';
import { useServerEvent } from '../../hooks/useServerEvent';
import { openTab } from '../../navigation/navigate';
import type { ThreadParams } from '../../navigation/routes';
import { EmptyState } from '../common/EmptyState';
import { Awaiting } from '../common/QueryView';
import { ScreenHeader } from '../common/ScreenHeader';
import { MatchNotice } from '../contacts/merge/MatchNotice';
import { LeadPrompt } from '../inbox/LeadPrompt';
import { Composer } from './composer/Composer';
import { ThreadHeader } from './ThreadHeader';
import { Timeline } from './timeline/Timeline';

/** One person's timeline between its header and its composer. Give it `key={threadId}`. */
export function ThreadPane({
  threadId,
  messageId,
  compose,
  onBack,
}: ThreadParams & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const query = useThread(threadId);
  const isGone = query.error?.status === 404;
  const thread = isGone ? undefined : query.data;

  useServerEvent('thread:removed', ({ id, mergedInto }) => {
    if (id === threadId && mergedInto)
      navigation.dispatch(CommonActions.setParams({ threadId: mergedInto }));
  });

  if (!thread) {
    const toInbox = { label: t('shell.toInbox'), onPress: () => openTab('Inbox') };
    return (
      <View className="flex-1 bg-white">
        <ScreenHeader title={t('thread.title')} onBack={onBack} />
        {isGone ? (
          <EmptyState
            icon="message-off-outline"
            tone="neutral"
            title={t('thread.gone')}
            hint={t('thread.goneHint')}
            action={toInbox}
          />
        ) : (
          <Awaiting query={query} />
        )}
      </View>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-white" style={{ paddingBottom: bottom }}>
        <ThreadHeader thread={thread} onBack={onBack} />
        <LeadPrompt contact={thread.contact} />
        <MatchNotice contact={thread.contact} className="px-4 pt-2 desk:px-5" />
        <Timeline
          key={messageId}
          thread={thread}
          isCurrent={query.isFetchedAfterMount}
          messageId={messageId}
        />
        <Composer thread={thread} compose={compose} />
      </View>
    </KeyboardAvoidingView>
  );
}
