import type { Call } from '@home-care-crm/core/calls/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceCall } from '../../../hooks/calls/usePlaceCall';
import { focusComposer } from '../../../hooks/thread/composerFocus';
import { useOnline } from '../../../hooks/useOnline';
import { formatDuration, formatTime } from '../../../i18n/formats';
import { MessageFiles } from '../../attachments/MessageFiles';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ItemCard } from './ItemCard';
import type { ItemProps } from './itemProps';

const LOOKS = {
  missed: { icon: 'phone-missed', tone: 'danger' },
  voicemail: { icon: 'voicemail', tone: 'danger' },
  incoming: { icon: 'phone-incoming', tone: 'success' },
  outgoing: { icon: 'phone-outgoing', tone: 'success' },
  unanswered: { icon: 'phone-outgoing', tone: 'neutral' },
  ringing: { icon: 'phone-ring', tone: 'info' },
} as const;

function kindOf({ direction, outcome }: Call): keyof typeof LOOKS {
  if (outcome === null) return 'ringing';
  if (direction === 'out') return outcome === 'answered' ? 'outgoing' : 'unanswered';
  return outcome === 'answered' ? 'incoming' : outcome;
}

export function CallCard({ call, message }: ItemProps & { call: Call }): ReactElement {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const online = useOnline();
  const kind = kindOf(call);
  const wasMissed = LOOKS[kind].tone === 'danger';
  const { phone } = message;
  const facts = [
    formatTime(message.createdAt),
    call.durationSec > 0 && formatDuration(call.durationSec),
    message.authorName,
  ];
  return (
    <ItemCard {...LOOKS[kind]}>
      <View className="gap-x-3 gap-y-1 desk:flex-row desk:flex-wrap desk:items-center desk:justify-between">
        <View className="shrink flex-row flex-wrap items-center justify-between gap-x-3 desk:flex-col desk:items-start">
          <AppText variant="label" color={wasMissed ? 'danger' : 'ink'}>
            {t(`thread.call.${kind}`)}
          </AppText>
          <AppText variant="caption" color="quiet">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {wasMissed && phone && (
          <View className="-my-1 shrink flex-row flex-wrap gap-x-2">
            <Button
              variant="tint"
              icon="phone-outline"
              label={t('thread.call.callBack')}
              disabled={!online}
              onPress={() => placeCall({ phone })}
            />
            <Button
              variant="tint"
              icon="message-text-outline"
              label={t('thread.call.textBack')}
              onPress={() => focusComposer({ channel: 'sms', identityId: message.identityId })}
            />
          </View>
        )}
      </View>
      {message.attachments.length > 0 && <MessageFiles attachments={message.attachments} />}
    </ItemCard>
  );
}
