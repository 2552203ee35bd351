import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { Pill } from '../../components/common/Pill';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { usePlan } from '../../hooks/account/usePlan';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.plan.title')}>
      <QueryView query={usePlan()}>
        {({ active }) => (
          <RowCard>
            <Row
              icon="shield-check-outline"
              label={t('settings.plan.name')}
              hint={t('settings.plan.includes')}
              trailing={
                <Pill
                  tone={active ? 'success' : 'warning'}
                  label={t(active ? 'settings.plan.active' : 'settings.plan.ended')}
                />
              }
            />
          </RowCard>
        )}
      </QueryView>
    </DetailScreen>
  );
}
