import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOtherParty } from '../../hooks/calls/useCallWords';
import { usePlaceCall } from '../../hooks/calls/usePlaceCall';
import { useOnline } from '../../hooks/useOnline';
import { formatDuration, formatRecent } from '../../i18n/formats';
import { openThread } from '../../navigation/navigate';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const KINDS = {
  in: { name: 'phone-incoming', color: 'secondary' },
  out: { name: 'phone-outgoing', color: 'secondary' },
  unanswered: { name: 'phone-outgoing', color: 'secondary' },
  missed: { name: 'phone-missed', color: 'danger' },
  voicemail: { name: 'voicemail', color: 'danger' },
  ringing: { name: 'phone-ring', color: 'success' },
  live: { name: 'phone-in-talk', color: 'success' },
} as const;

function kindOf({ direction, outcome, endedAt }: LoggedCall): keyof typeof KINDS {
  if (endedAt === null) return outcome ? 'live' : 'ringing';
  if (outcome === 'voicemail') return outcome;
  if (outcome === 'missed') return direction === 'in' ? 'missed' : 'unanswered';
  return direction;
}

export function CallLogRow({ call }: { call: LoggedCall }): ReactElement {
  const { t } = useTranslation();
  const { name } = useOtherParty(call);
  const isOnline = useOnline();
  const placeCall = usePlaceCall();
  const { phone, threadId } = call;
  const kind = kindOf(call);
  const isMissed = kind === 'missed' || kind === 'voicemail';
  const isOver = call.endedAt !== null;
  const length = isOver && call.outcome !== 'missed' && formatDuration(call.durationSec);
  const summary = [t(`calls.kind.${kind}`), length, call.userName].filter(Boolean).join(' · ');

  return (
    <Card>
      <View className="flex-row items-center">
        <Touchable
          feel="card"
          className="flex-1 flex-row items-center gap-3 rounded-2xl p-3"
          onPress={() => openThread({ threadId })}
        >
          <Avatar name={phone ? name : ''} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row items-center gap-2">
              <AppText variant="strong" numberOfLines={1} className="flex-1">
                {name}
              </AppText>
              <AppText variant="caption" color="quiet">
                {formatRecent(call.startedAt)}
              </AppText>
            </View>
            <View className="flex-row items-center gap-1">
              <Icon {...KINDS[kind]} size={16} />
              <AppText
                variant="small"
                color={KINDS[kind].color}
                numberOfLines={1}
                className="shrink"
              >
                {summary}
              </AppText>
            </View>
          </View>
        </Touchable>
        {phone && !isMissed && isOver && (
          <IconButton
            variant="tint"
            icon="phone-outline"
            className="mr-3"
            label={t('calls.callName', { name })}
            disabled={!isOnline}
            onPress={() => placeCall({ phone })}
          />
        )}
      </View>
      {phone && isMissed && (
        <View className="-mt-2 flex-row flex-wrap gap-x-2 pb-1.5 pl-[68px] pr-3">
          <Button
            variant="tint"
            icon="phone-outline"
            label={t('calls.callBack')}
            aria-label={t('calls.callBackName', { name })}
            disabled={!isOnline}
            onPress={() => placeCall({ phone })}
          />
          <Button
            variant="tint"
            icon="message-text-outline"
            label={t('calls.textBack')}
            aria-label={t('calls.textBackName', { name })}
            onPress={() => openThread({ threadId, compose: 'sms' })}
          />
        </View>
      )}
    </Card>
  );
}
