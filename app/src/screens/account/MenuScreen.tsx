import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AreaRowCards } from '../../components/account/AreaRowCards';
import { WhoCard } from '../../components/account/WhoCard';
import { ListScreen } from '../../components/common/ListScreen';
import { useAccount } from '../../hooks/useAccount';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useAccount();
  return (
    <ListScreen title={t('account.menu')}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4 pt-1">
        <WhoCard detail={business.name} />
        <AreaRowCards list="menuRows" />
      </ScrollView>
    </ListScreen>
  );
}
