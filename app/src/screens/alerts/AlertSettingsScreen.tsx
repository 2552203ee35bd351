import type { AgencyAlerts } from '@home-care-crm/core/alerts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PreferencesCard } from '../../components/alerts/PreferencesCard';
import { Avatar } from '../../components/common/Avatar';
import { RowCard, Section } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { useAgencyAlerts, useChangeAgencyAlerts } from '../../hooks/alerts/useAgencyAlerts';
import { openScreen } from '../../navigation/navigate';

function StaffReach({ staff }: Pick<AgencyAlerts, 'staff'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard>
      {staff.map(({ id, displayName, devices, preferences }) => (
        <Row
          key={id}
          leading={<Avatar name={displayName} size={36} tone="tint" />}
          label={displayName}
          hint={t(`alerts.scope.${preferences.messages}`)}
          trailing={
            devices > 0 ? (
              <Pill tone="success" label={t('alerts.devices', { count: devices })} />
            ) : (
              <Pill tone="warning" icon="bell-off-outline" label={t('alerts.noDevice')} />
            )
          }
        />
      ))}
    </RowCard>
  );
}

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const alerts = useAgencyAlerts();
  const change = useChangeAgencyAlerts();
  const unsaved = change.isPending ? change.variables : null;

  return (
    <DetailScreen title={t('alerts.agencyTitle')}>
      <QueryView query={alerts}>
        {({ defaults, staff, isAnyoneAlerted }) => (
          <>
            {!isAnyoneAlerted && (
              <Notice
                tone="warning"
                text={t('alerts.nobodyAlerted')}
                action={{ label: t('alerts.setUpMine'), onPress: () => openScreen('MyAccount') }}
              />
            )}
            <Section title={t('alerts.defaults')} hint={t('alerts.defaultsHint')}>
              <PreferencesCard preferences={{ ...defaults, ...unsaved }} onChange={change.mutate} />
            </Section>
            <Section title={t('alerts.reach')} hint={t('alerts.reachHint')}>
              <StaffReach staff={staff} />
            </Section>
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
