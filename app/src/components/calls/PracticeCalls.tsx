import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePracticeCallAction } from '../../hooks/calls/useCallActions';
import { useLiveCalls } from '../../hooks/calls/useCalls';
import { useOtherParty, useProgress } from '../../hooks/calls/useCallWords';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CallButton } from './CallButton';

function PracticeCall({ call }: { call: LoggedCall }): ReactElement {
  const { t } = useTranslation();
  const agency = useAccount().business.name;
  const { name } = useOtherParty(call);
  const progress = useProgress(call);
  const act = usePracticeCallAction(call.id);
  const canAnswer = call.direction === 'out' && call.outcome === null;
  const title = t(`calls.between.${call.direction}`, { agency, name });
  return (
    <Card role="group" aria-label={title} className="flex-row items-center p-3 pl-4">
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" color="secondary">
          {progress}
        </AppText>
      </View>
      <CallButton
        look="end"
        icon="phone-hangup"
        label={t(canAnswer ? 'calls.decline' : 'calls.hangUp')}
        onPress={() => act.mutate('hang-up')}
      />
      {canAnswer && (
        <CallButton
          look="start"
          icon="phone"
          label={t('calls.answer')}
          onPress={() => act.mutate('answer')}
        />
      )}
    </Card>
  );
}

/** Practice calls as the contact's phone shows them. */
export function PracticeCalls(): ReactElement[] {
  return useLiveCalls()
    .filter(call => call.practice)
    .map(call => <PracticeCall key={call.id} call={call} />);
}
