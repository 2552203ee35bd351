import {
  ALERT_SWITCHES,
  MESSAGE_SCOPES,
  type AlertPreferences,
  type AlertSwitch,
} from '@home-care-crm/core/alerts/preferences';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { RowCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { SelectSheet } from '../common/Select';
import { SwitchRow } from '../common/Toggles';

const ICONS: Record<AlertSwitch, IconName> = {
  missedCall: 'phone-missed-outline',
  ringingCall: 'phone-ring-outline',
  mention: 'at',
  failedReply: 'message-alert-outline',
};

interface PreferencesCardProps {
  preferences: AlertPreferences;
  onChange: (change: Partial<AlertPreferences>) => void;
}

export function PreferencesCard({ preferences, onChange }: PreferencesCardProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const disabled = !useOnline();
  return (
    <>
      <RowCard>
        <Row
          icon="message-text-outline"
          label={t('alerts.messages')}
          hint={t(`alerts.scope.${preferences.messages}`)}
          disabled={disabled}
          onPress={() => setChoosing(true)}
        />
        {ALERT_SWITCHES.map(name => (
          <SwitchRow
            key={name}
            icon={ICONS[name]}
            label={t(`alerts.switch.${name}`)}
            checked={preferences[name]}
            disabled={disabled}
            onChange={checked => onChange({ [name]: checked })}
          />
        ))}
      </RowCard>
      <SelectSheet
        visible={choosing}
        title={t('alerts.messages')}
        choices={MESSAGE_SCOPES.map(value => ({ value, label: t(`alerts.scope.${value}`) }))}
        value={preferences.messages}
        onChange={messages => onChange({ messages })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
