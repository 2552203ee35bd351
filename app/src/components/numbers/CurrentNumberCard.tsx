import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectNumber } from '../../hooks/numbers/useBusinessNumber';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { openScreen } from '../../navigation/navigate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CopyButton } from '../common/Copy';
import { IconDisc } from '../common/IconDisc';
import { Pill } from '../common/Pill';

function PracticeOffer(): ReactElement {
  const { t } = useTranslation();
  const connect = useConnectNumber();
  return (
    <Card className="items-center gap-2 p-6">
      <IconDisc icon="phone-plus-outline" size={56} />
      <AppText variant="heading" level={2} className="text-center">
        {t('lines.offerTitle')}
      </AppText>
      <AppText color="secondary" className="max-w-md pb-2 text-center">
        {t('lines.offerHint')}
      </AppText>
      <Button
        label={t('lines.takePractice')}
        busy={connect.isPending}
        disabled={!useOnline()}
        onPress={() => connect.mutate({ practice: true })}
      />
    </Card>
  );
}

export function CurrentNumberCard(): ReactElement {
  const { t } = useTranslation();
  const { businessNumber, country, line } = useAccount().business;
  if (!businessNumber) return <PracticeOffer />;

  const isPractice = line === 'practice';
  const shown = formatPhone(businessNumber, country);
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row">
        <Pill
          tone={isPractice ? 'warning' : 'tint'}
          label={t(isPractice ? 'lines.practiceNumber' : 'lines.realNumber')}
        />
      </View>
      <View className="flex-row items-center justify-between">
        <AppText variant="display" selectable className="shrink">
          {shown}
        </AppText>
        <CopyButton text={shown} label={t('lines.copy')} />
      </View>
      <AppText variant="small" color="secondary">
        {t(isPractice ? 'lines.practiceHint' : 'lines.realHint')}
      </AppText>
      {isPractice && (
        <Button
          className="mt-2"
          label={t('lines.openPracticePhone')}
          onPress={() => openScreen('PracticePhone')}
        />
      )}
    </Card>
  );
}
