import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ownAlertsQuery, useChangeOwnAlerts } from '../../hooks/alerts/useOwnAlerts';
import { Button } from '../common/Button';
import { Section } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { PreferencesCard } from './PreferencesCard';
import { ThisDeviceCard } from './ThisDeviceCard';

/** A person's own alert choices, on their account page. */
export function AlertsSection(): ReactElement {
  const { t } = useTranslation();
  const alerts = useQuery(ownAlertsQuery);
  const change = useChangeOwnAlerts();
  const unsaved = change.isPending ? change.variables : null;
  const reset = alerts.data?.followsAgency === false && (
    <Button variant="link" label={t('alerts.followAgency')} onPress={() => change.mutate(null)} />
  );

  return (
    <Section title={t('alerts.title')} action={reset}>
      <QueryView query={alerts}>
        {({ preferences }) => (
          <>
            <ThisDeviceCard />
            <PreferencesCard
              preferences={{ ...preferences, ...unsaved }}
              onChange={change.mutate}
            />
          </>
        )}
      </QueryView>
    </Section>
  );
}
