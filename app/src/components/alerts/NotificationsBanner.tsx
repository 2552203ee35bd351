import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBannerDismissal } from '../../hooks/alerts/useBannerDismissal';
import { useDeviceAlerts } from '../../hooks/alerts/useDeviceAlerts';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

/** Says in the inbox when this device gets no alerts. */
export function NotificationsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { standing, remedy } = useDeviceAlerts();
  const { isDismissed, dismiss } = useBannerDismissal(standing);
  const [showsSteps, setShowsSteps] = useState(false);
  if (!standing || standing === 'on' || isDismissed) return null;

  const summary = t(`alerts.standing.${standing}`);
  return (
    <>
      <Notice
        tone={standing === 'notAsked' ? 'tint' : 'warning'}
        icon="bell-off-outline"
        text={summary}
        action={remedy ?? { label: t('alerts.howToFix'), onPress: () => setShowsSteps(true) }}
        onDismiss={dismiss}
      />
      <Sheet padded visible={showsSteps} title={summary} onClose={() => setShowsSteps(false)}>
        <AppText>{t(`alerts.steps.${standing}`)}</AppText>
      </Sheet>
    </>
  );
}
