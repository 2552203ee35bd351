import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaRowCards } from '../../components/account/AreaRowCards';
import { DetailScreen } from '../../components/common/DetailScreen';
import { useAccount } from '../../hooks/useAccount';

export function SettingsHomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.title')} subtitle={useAccount().business.name}>
      <AreaRowCards list="settingsRows" />
    </DetailScreen>
  );
}
