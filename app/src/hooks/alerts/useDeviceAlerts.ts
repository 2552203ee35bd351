import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { pushDevice } from '../../services/alerts/pushDevice';
import { registerDevice, type DeviceStanding } from '../../services/alerts/registerDevice';
import { queryClient, refreshQueries } from '../../services/query/queryClient';
import { ownAlertsQuery } from './useOwnAlerts';

const KEY = ['device-alerts'];

export const checkDeviceAgain = (): void => void refreshQueries(KEY);

interface DeviceAlerts {
  /** Undefined until it is known. */
  standing: DeviceStanding | undefined;
  /** The step that a button can take, where there is one. */
  remedy: { label: string; onPress: () => void } | undefined;
}

/** Whether this device gets alerts. Finding out also registers it. */
export function useDeviceAlerts(): DeviceAlerts {
  const { t } = useTranslation();
  const { data: standing } = useQuery({
    // The server words each alert in the language that the device registered in.
    queryKey: [...KEY, useLanguage()],
    queryFn: async () => registerDevice(await queryClient.fetchQuery(ownAlertsQuery)),
    staleTime: Infinity,
  });
  const remedies: Partial<Record<DeviceStanding, DeviceAlerts['remedy']>> = {
    notAsked: {
      label: t('alerts.turnOn'),
      onPress: () => void pushDevice.askPermission().finally(checkDeviceAgain),
    },
    denied: { label: t('alerts.openSettings'), onPress: () => void openSettings() },
    failed: { label: t('common.retry'), onPress: checkDeviceAgain },
  };
  return { standing, remedy: standing && remedies[standing] };
}
