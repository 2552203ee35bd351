import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHangUp, usePressKey } from '../../hooks/calls/useCallActions';
import { useOtherParty, useProgress } from '../../hooks/calls/useCallWords';
import { useHandset } from '../../hooks/calls/useHandset';
import { useAccount } from '../../hooks/useAccount';
import { openScreen, openThread } from '../../navigation/navigate';
import { setMuted, showCall } from '../../services/calls/handset';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { CallButton } from './CallButton';
import { Keypad } from './Keypad';

function foldAwayThen(go: () => void): () => void {
  return () => {
    showCall(false);
    go();
  };
}

function PracticeNotice(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAccount().user.role === 'admin';
  const onPress = foldAwayThen(() => openScreen('PracticePhone'));
  return (
    <Notice
      tone="tint"
      text={t('calls.practiceHint')}
      action={isAdmin ? { label: t('calls.practicePhone'), onPress } : undefined}
    />
  );
}

/** The in-call screen. Closing it folds the call away, so that the thread can be read meanwhile. */
export function CallSheet({ call }: { call: LoggedCall }): ReactElement {
  const { t } = useTranslation();
  const { name, number } = useOtherParty(call);
  const progress = useProgress(call);
  const { muted, call: heldHere } = useHandset();
  const hangUp = useHangUp(call.id);
  const press = usePressKey(call.id);
  const [pressed, setPressed] = useState<string | null>(null);
  const showsKeypad = pressed !== null;

  const controls = (
    <View className="flex-row justify-evenly">
      <CallButton
        role="switch"
        aria-checked={muted}
        look={muted ? 'on' : 'plain'}
        icon={muted ? 'microphone-off' : 'microphone'}
        label={t('calls.mute')}
        disabled={!heldHere}
        onPress={() => setMuted(!muted)}
      />
      <CallButton
        aria-expanded={showsKeypad}
        look={showsKeypad ? 'on' : 'plain'}
        icon="dialpad"
        label={t('calls.keypad')}
        onPress={() => setPressed(showsKeypad ? null : '')}
      />
      <CallButton
        icon="message-text-outline"
        label={t('calls.thread')}
        onPress={foldAwayThen(() => openThread({ threadId: call.threadId }))}
      />
      <CallButton
        look="end"
        icon="phone-hangup"
        label={t('calls.hangUp')}
        onPress={() => hangUp.mutate()}
      />
    </View>
  );

  return (
    <Sheet
      visible
      padded
      title={t('calls.onCall')}
      onClose={() => showCall(false)}
      footer={controls}
    >
      <View className="items-center gap-1">
        {!showsKeypad && <Avatar name={call.phone ? name : ''} size={88} />}
        <AppText variant="title" className="pt-2 text-center" numberOfLines={2}>
          {pressed?.slice(-16) || name}
        </AppText>
        {number && !showsKeypad ? <AppText color="secondary">{number}</AppText> : null}
        <AppText role="timer" variant="strong" color={call.answeredAt ? 'success' : 'secondary'}>
          {progress}
        </AppText>
      </View>
      {showsKeypad && (
        <Keypad
          onPress={key => {
            setPressed(pressed + key);
            press.mutate(key);
          }}
        />
      )}
      {call.practice && !showsKeypad && <PracticeNotice />}
      {!call.practice && !heldHere && <Notice text={t('calls.elsewhere')} />}
    </Sheet>
  );
}
