import type { Call } from '@home-care-crm/core/calls/types';
import type { Message } from '@home-care-crm/core/conversations/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, formatRecent } from '../../i18n/formats';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Stars } from '../common/Stars';
import { LinkedText } from '../thread/timeline/LinkedText';

function CallLine({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  // The agency's inbound call is this phone's outgoing one.
  const placed = call.direction === 'in';
  const outcome = t(`practice.outcome.${call.outcome ?? 'ringing'}`);
  return (
    <Row
      icon={placed ? 'phone-outgoing' : 'phone-incoming'}
      tone={call.outcome === 'answered' ? 'success' : 'neutral'}
      label={t(placed ? 'practice.youCalled' : 'practice.theyCalled')}
      hint={call.durationSec > 0 ? `${outcome} · ${formatDuration(call.durationSec)}` : outcome}
      value={formatRecent(call.startedAt)}
    />
  );
}

/** A message from the contact's side: their own at the right, the agency's at the left. */
export function Bubble({ message }: { message: Message }): ReactElement {
  const { call, review, body } = message;
  if (call) return <CallLine call={call} />;
  const own = message.direction === 'in';
  const ownFace = review ? 'rounded-br bg-note' : 'rounded-br bg-primary';
  return (
    <View className={`gap-0.5 px-3 pt-2 ${own ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-[85%] gap-1 rounded-2xl px-3.5 py-2 ${own ? ownFace : 'rounded-bl bg-fill'}`}
      >
        {review && (
          <View className="self-start pt-1">
            <Stars rating={review.rating} size={16} />
          </View>
        )}
        {own && body !== '' && <AppText color={review ? 'ink' : 'white'}>{body}</AppText>}
        {!own && <LinkedText text={body} />}
      </View>
      <AppText variant="caption" color="quiet" className="px-1">
        {formatRecent(message.createdAt)}
      </AppText>
    </View>
  );
}
