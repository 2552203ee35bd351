import type { TestAlertResult } from '@home-care-crm/core/alerts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceAlerts } from '../../hooks/alerts/useDeviceAlerts';
import { useTestAlert } from '../../hooks/alerts/useOwnAlerts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { toast } from '../common/Toasts';

export function ThisDeviceCard(): ReactElement {
  const { t } = useTranslation();
  const { standing = 'checking', remedy } = useDeviceAlerts();
  const test = useTestAlert();
  const report = ({ devices, accepted }: TestAlertResult): void => {
    if (devices === 0) toast(t('alerts.testNoDevice'), { tone: 'warning' });
    else if (accepted < devices) {
      toast(t('alerts.testRefused', { accepted, devices }), { tone: 'warning' });
    } else toast(t('alerts.testSent', { count: accepted }));
  };

  return (
    <Card>
      <Row
        icon={standing === 'on' ? 'bell-check-outline' : 'bell-off-outline'}
        tone={standing === 'on' ? 'success' : 'warning'}
        label={t(`alerts.standing.${standing}`)}
        hint={t(`alerts.steps.${standing}`)}
      />
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        {remedy && <Button size="medium" {...remedy} />}
        <Button
          size="medium"
          variant="tint"
          label={t('alerts.sendTest')}
          busy={test.isPending}
          onPress={() => test.mutate(undefined, { onSuccess: report })}
        />
      </View>
    </Card>
  );
}
