import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnswerCall } from '../../hooks/calls/useCallActions';
import { useOtherParty } from '../../hooks/calls/useCallWords';
import { SHADOWS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Rise } from '../common/Rise';

interface IncomingCallCardProps {
  call: LoggedCall;
  /** False while this person is on another call. */
  canAnswer: boolean;
  /** Quiets it here only: it still rings for colleagues. */
  onIgnore: () => void;
}

export function IncomingCallCard({
  call,
  canAnswer,
  onIgnore,
}: IncomingCallCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, number } = useOtherParty(call);
  const answer = useAnswerCall();
  const title = t(call.practice ? 'calls.incomingPractice' : 'calls.incoming');
  return (
    <Rise style={{ width: '100%', maxWidth: 380 }}>
      <Card role="alert" className="gap-3 border border-line p-4" style={SHADOWS.floating}>
        <View className="flex-row items-center gap-3">
          <Avatar name={call.phone ? name : ''} badge={{ name: 'phone', color: 'success' }} />
          <View className="flex-1">
            <AppText variant="subheading" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="small" color="secondary">
              {number ? `${title} · ${number}` : title}
            </AppText>
          </View>
        </View>
        <View className="flex-row gap-2">
          <Button
            variant="quiet"
            size="medium"
            className="flex-1"
            label={t('calls.ignore')}
            onPress={onIgnore}
          />
          <Button
            size="medium"
            className="flex-1"
            icon="phone"
            label={t('calls.answer')}
            busy={answer.isPending}
            disabled={!canAnswer && !answer.isPending}
            onPress={() => answer.mutate(call)}
          />
        </View>
      </Card>
    </Rise>
  );
}
